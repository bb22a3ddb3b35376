import { randomUUID } from 'node:crypto';
import type { AlarmType } from '@tiltwatch/contracts';
import pLimit from 'p-limit';
import type { Camera } from '../devices/camera';
import type { CoreServices } from '../serverContext';
import { notifyRegisteredSessions } from './alarmPublisher';
import { insertAlarm, type NewAlarm } from './alarmQueries';
import { convertToAlarm } from './convertToAlarm';
import { createFrameRecorder } from './frameRecorder';
import { retryTransientErrors } from './retryTransientErrors';

export function createAlarmRecorder(services: CoreServices) {
  const { clock, database, events } = services;
  const frameRecorder = createFrameRecorder(services);
  // An acknowledgement is cumulative, so notifications must be sent in the order of their inserts.
  const runExclusively = pLimit(1);

  async function storeAndPublish(newAlarm: NewAlarm, deviceName: string): Promise<void> {
    await retryTransientErrors(services, () => insertAlarm(database, newAlarm));
    const { shouldNotify, ...fields } = newAlarm;
    const alarm = convertToAlarm({ ...fields, deviceName, frames: [], read: false });
    events.emit('feed.publish', { deviceId: alarm.deviceId }, { type: 'alarm.created', alarm });
    if (shouldNotify)
      await retryTransientErrors(services, () => notifyRegisteredSessions(services, alarm));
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
    const alarmInsert = runExclusively(() => storeAndPublish(newAlarm, camera.record.name));
    if (newAlarm.capturing) await frameRecorder.recordFrames(camera, newAlarm.id, alarmInsert);
    await alarmInsert;
  }

  return { recordAlarm };
}

export type AlarmRecorder = ReturnType<typeof createAlarmRecorder>;
