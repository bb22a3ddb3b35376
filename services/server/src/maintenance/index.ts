import pLimit from 'p-limit';
import type { ServerContext } from '../serverContext';
import { createFirmwareCheck } from './firmwareCheck';
import { addJobRoutes } from './jobRoutes';
import { listLatestJobs } from './jobs/jobQueries';
import { JobWorker } from './jobs/jobWorker';
import { getLastKnownValues } from './lastKnownValueQueries';
import { addSettingsRoutes } from './settingsRoutes';
import { createSettingsWorker } from './settingsWorker';

/** A refresh opens about eight connections to its camera. More at once inflate the heap at start-up. */
const MAX_CONCURRENT_REFRESHES = 2;

export async function startMaintenance(context: ServerContext): Promise<void> {
  const { database, cameras } = context;
  const cameraSettings = await getLastKnownValues(database, 'settings');
  const firmwareVersions = await getLastKnownValues(database, 'firmware');
  const latestJobs = await listLatestJobs(database);

  const limitRefreshes = pLimit(MAX_CONCURRENT_REFRESHES);
  const getSettingsWorker = cameras.startWorkers((camera) =>
    createSettingsWorker(context, camera, cameraSettings.get(camera.id), limitRefreshes),
  );
  const getFirmwareCheck = cameras.startWorkers((camera) =>
    createFirmwareCheck(context, camera, firmwareVersions.get(camera.id)),
  );
  const getJobWorker = cameras.startWorkers((camera) => {
    const storedJobs = latestJobs.filter(({ deviceId }) => deviceId === camera.id);
    return new JobWorker(context, camera, storedJobs);
  });

  addSettingsRoutes(context, getSettingsWorker);
  addJobRoutes(context, getJobWorker, getFirmwareCheck);
}
