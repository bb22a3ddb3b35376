import { randomUUID } from 'node:crypto';
import type { AlarmType } from '@tiltwatch/contracts';
import { Mutex } from 'async-mutex';
import { isConstraintViolation, type Queryable } from '../database/database';
import type { Camera } from '../devices/camera';
import type { CoreServices } from '../serverContext';
import { notifyRegisteredSessions } from './alarmPublisher';
import { insertAlarm, type NewAlarm } from './alarmQueries';
import { openAlarmSpool, type AlarmSpool, type SpoolEntry } from './alarmSpool';
import { convertToAlarm } from './convertToAlarm';
import { createFrameRecorder } from './frameRecorder';
import { retryTransientErrors } from './retryTransientErrors';

/** Apps learn of these alarms when their feeds open, as of any that they missed. */
async function insertLeftoverAlarms(database: Queryable, spool: AlarmSpool): Promise<void> {
  for (const entry of spool.listLeftoverEntries('alarm')) {
    // Only `storeAlarm` writes these entries.
    const alarm = JSON.parse(String(await spool.readEntry(entry))) as NewAlarm;
    try {
      await insertAlarm(database, { ...alarm, occurredAt: entry.at, capturing: false });
    } catch (error) {
      const wasDeviceErased = isConstraintViolation(error, 'alarms_device_id_fkey');
      if (!wasDeviceErased) throw error;
    }
    await spool.deleteEntry(entry);
  }
}

/** Also stores the alarms and frames that an earlier server process left in the spool. */
export async function startAlarmRecorder(services: CoreServices) {
  const { clock, database, events, settings, tasks } = services;
  const spool = await openAlarmSpool(settings.dataDirectory);
  const frameRecorder = createFrameRecorder(services, spool);
  await insertLeftoverAlarms(database, spool);
  tasks.runTask('save leftover alarm frames', async () => {
    for (const frame of spool.listLeftoverEntries('frame')) {
      if (!tasks.signal.aborted) await frameRecorder.saveFrame(frame);
    }
  });

  // An acknowledgement is cumulative, so notifications must be sent in the order of their inserts.
  const mutex = new Mutex();

  async function storeAndPublish(newAlarm: NewAlarm, deviceName: string): Promise<void> {
    await retryTransientErrors(services, () => insertAlarm(database, newAlarm));
    const { shouldNotify, ...fields } = newAlarm;
    const alarm = convertToAlarm({ ...fields, deviceName, frames: [], read: false });
    events.emit('feed.publish', { deviceId: alarm.deviceId }, { type: 'alarm.created', alarm });
    if (shouldNotify)
      await retryTransientErrors(services, () => notifyRegisteredSessions(services, alarm));
  }

  /** The insert does not wait for the spool, so that a slow or full disk delays no notification. */
  async function storeAlarm(newAlarm: NewAlarm, camera: Camera): Promise<void> {
    const entry: SpoolEntry = { kind: 'alarm', alarmId: newAlarm.id, at: newAlarm.occurredAt };
    const spoolWrite = spool
      .writeEntry(entry, JSON.stringify(newAlarm))
      .catch((error: unknown) => camera.logger.warn({ err: error }, 'Spooling an alarm failed'));
    await mutex
      .runExclusive(() => storeAndPublish(newAlarm, camera.record.name))
      .finally(() => spoolWrite);
    await spool.deleteEntry(entry);
  }

  /** Resolves once the alarm and its frames are stored. */
  async function recordAlarm(camera: Camera, type: AlarmType): Promise<void> {
    const newAlarm: NewAlarm = {
      id: randomUUID(),
      deviceId: camera.id,
      type,
      occurredAt: new Date(clock.now()),
      capturing: camera.hasSnapshots,
      shouldNotify: type === 'sensor' || camera.isWithinWorkingHours(),
    };
    const alarmInsert = storeAlarm(newAlarm, camera);
    if (newAlarm.capturing) await frameRecorder.recordFrames(camera, newAlarm.id, alarmInsert);
    await alarmInsert;
  }

  return { recordAlarm };
}

export type AlarmRecorder = Awaited<ReturnType<typeof startAlarmRecorder>>;
