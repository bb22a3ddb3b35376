import type { Camera } from '../devices/camera';
import type { CoreServices } from '../serverContext';
import { dequeueDeviceDeletions } from './deletionQueueQueries';
import { countPhotos } from './photoQueries';
import { countSegments, deleteAllSegments } from './recordings/segmentFiles';
import { countFrames } from './timelapseQueries';

interface DeviceMediaCounts {
  photoCount: number;
  timelapseFrameCount: number;
  /** Recordings on the server. Clips on the camera's own SD card are not counted or erased. */
  recordingCount: number;
}

export async function countDeviceMedia(
  { database, settings }: Pick<CoreServices, 'database' | 'settings'>,
  deviceId: string,
): Promise<DeviceMediaCounts> {
  return {
    photoCount: await countPhotos(database, deviceId),
    timelapseFrameCount: await countFrames(database, deviceId),
    recordingCount: await countSegments(settings, deviceId),
  };
}

/** Deletes a device's files. Call it after deleting its row, so that no row points at a missing file. */
export async function eraseDeviceMedia(
  { database, settings, images }: Pick<CoreServices, 'database' | 'settings' | 'images'>,
  deviceId: string,
): Promise<void> {
  await deleteAllSegments(settings, deviceId);
  await images.deleteDeviceImages(deviceId);
  await dequeueDeviceDeletions(database, deviceId);
}

/** Deletes the images that the tasks of an erased camera wrote after `eraseDeviceMedia` had run. */
export async function eraseLateImages(
  { database, images }: CoreServices,
  camera: Camera,
): Promise<void> {
  await camera.tasks.close();
  const deviceRow = await database.queryRow('SELECT FROM devices WHERE id = $1', [camera.id]);
  if (!deviceRow) await images.deleteDeviceImages(camera.id);
}
