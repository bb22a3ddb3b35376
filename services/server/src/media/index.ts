import { endpoints } from '@tiltwatch/contracts';
import { getRecordingsDirectory } from '../live/pathDefaults';
import { createPrivateDirectory } from '../runtime/privateDirectory';
import type { ServerContext } from '../serverContext';
import { eraseLateImages } from './deviceMedia';
import { deleteQueuedImages } from './imageFiles';
import { addPhotoRoutes } from './photoRoutes';
import { openClipCache } from './recordings/clipCache';
import { addRecordingRoutes } from './recordings/recordingRoutes';
import { sdCardSource } from './recordings/sdCardSource';
import { createServerSource } from './recordings/serverSource';
import { startRetention } from './retention';
import { startStorageMonitor } from './storageMonitor';
import { startTimelapseCapture } from './timelapseCapture';
import { addTimelapseRoutes } from './timelapseRoutes';

const FILE_CLEANUP_INTERVAL_MS = 60_000;

export async function startMedia(context: ServerContext): Promise<void> {
  const { cameras, routes, settings, tasks } = context;
  const recordingsDirectory = getRecordingsDirectory(settings.dataDirectory);
  await createPrivateDirectory(recordingsDirectory);

  const storage = await startStorageMonitor(context, [settings.dataDirectory, recordingsDirectory]);
  routes.addRoute(endpoints.getStorageStatus, storage.getStatus);
  cameras.startWorkers((camera) => startTimelapseCapture(context, storage, camera));
  cameras.startWorkers((camera) => ({
    close: () => tasks.retryTask('erase late images', () => eraseLateImages(context, camera)),
  }));
  tasks.repeatTask('delete image files', FILE_CLEANUP_INTERVAL_MS, () =>
    deleteQueuedImages(context, null, tasks.signal),
  );
  startRetention(context);

  const sources = { sd: sdCardSource, server: createServerSource(settings) };
  addRecordingRoutes(context, sources, await openClipCache(context, sources));
  addPhotoRoutes(context);
  addTimelapseRoutes(context);
}
