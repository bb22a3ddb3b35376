import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { listDeviceRecords } from '../devices/deviceQueries';
import type { CoreServices } from '../serverContext';
import { publishPhotosChanged } from './photoStore';
import { deleteSegmentsBefore } from './recordings/segmentFiles';
import { deleteExpiredAlarms, deleteExpiredFrames } from './retentionQueries';

const BATCH_SIZE = 1000;

async function deleteExpiredRows(
  services: CoreServices,
  deviceId: string,
  before: Date,
): Promise<void> {
  const { database, tasks } = services;
  const batch = { deviceId, before, limit: BATCH_SIZE };
  while (!tasks.signal.aborted) {
    const alarmCount = await deleteExpiredAlarms(database, batch);
    const frameCount = await deleteExpiredFrames(database, batch);
    if (alarmCount > 0) publishPhotosChanged(services, deviceId);
    if (alarmCount < BATCH_SIZE && frameCount < BATCH_SIZE) return;
  }
}

/** Deletes alarms, time-lapse frames and recordings by age. A user's snapshot never expires. */
export function startRetention(services: CoreServices): void {
  const { clock, database, logger, settings, tasks } = services;
  const { retentionDays } = settings;
  if (retentionDays === null) return;

  tasks.repeatTask('delete expired media', millisecondsInHour, async () => {
    const before = new Date(clock.now() - retentionDays * millisecondsInDay);
    for (const { id: deviceId } of await listDeviceRecords(database)) {
      if (tasks.signal.aborted) return;
      await deleteExpiredRows(services, deviceId, before);
      await deleteSegmentsBefore(settings, deviceId, before).catch((error: unknown) =>
        logger.error({ err: error, deviceId }, 'Deleting expired recordings failed'),
      );
    }
  });
}
