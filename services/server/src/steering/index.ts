import type { SteeringSettings } from '@tiltwatch/contracts';
import type { ServerContext } from '../serverContext';
import { getNameKeepingDeviceIds, listAllPresets } from './presetQueries';
import { addPresetRoutes } from './presetRoutes';
import { getAllSteeringSettings, getAllTours, type TourRecord } from './steeringQueries';
import { addSteeringRoutes } from './steeringRoutes';
import { createSteeringWorker } from './steeringWorker';

const DEFAULT_SETTINGS: SteeringSettings = {
  reversePan: false,
  reverseTilt: false,
  idleAction: 'stay',
  idleMinutes: 5,
};
const STOPPED_TOUR: TourRecord = { running: false, currentPresetId: null, lastStop: null };

export async function startSteering(context: ServerContext): Promise<void> {
  const { database, cameras, events, tasks } = context;
  // Only this server writes these tables, so one read at start-up is enough.
  const [presets, tours, settings, nameKeepingIds] = await Promise.all([
    listAllPresets(database),
    getAllTours(database),
    getAllSteeringSettings(database),
    getNameKeepingDeviceIds(database),
  ]);

  const getWorker = cameras.startWorkers((camera) =>
    createSteeringWorker(context, camera, {
      presets: presets.filter(({ deviceId }) => deviceId === camera.id),
      tour: tours.get(camera.id) ?? STOPPED_TOUR,
      settings: settings.get(camera.id) ?? DEFAULT_SETTINGS,
      keepsPresetNames: nameKeepingIds.has(camera.id),
    }),
  );
  events.on('feed.steeringFollowed', (sessionId, deviceId) => {
    tasks.runTask('publish steering state', async () =>
      getWorker(deviceId).publishState(sessionId),
    );
  });
  addSteeringRoutes(context, getWorker);
  addPresetRoutes(context, getWorker);
}
