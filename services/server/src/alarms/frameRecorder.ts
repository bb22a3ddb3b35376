import { Mutex } from 'async-mutex';
import { isConstraintViolation } from '../database/database';
import type { Camera } from '../devices/camera';
import { savePhoto } from '../media/photoStore';
import { sleep } from '../runtime/clock';
import type { CoreServices } from '../serverContext';
import { publishAlarmUpdate } from './alarmPublisher';
import { findAlarm, finishCapture } from './alarmQueries';
import type { AlarmSpool, SpoolEntry } from './alarmSpool';
import { retryTransientErrors } from './retryTransientErrors';

const FRAME_COUNT = 5;
const FRAME_INTERVAL_MS = 1000;

export function createFrameRecorder(services: CoreServices, spool: AlarmSpool) {
  const { clock, database, logger, tasks } = services;

  /** Returns null if it fails: an alarm stands without its frames, also when the disk is full. */
  async function takeFrame(camera: Camera, alarmId: string): Promise<SpoolEntry | null> {
    const frame: SpoolEntry = { kind: 'frame', alarmId, at: new Date(clock.now()) };
    const jpeg = await camera.ignoreCameraError('take alarm frame', () =>
      camera.driver.takeSnapshot(camera.tasks.signal),
    );
    if (!jpeg) return null;
    try {
      await spool.writeEntry(frame, jpeg);
      return frame;
    } catch (error) {
      logger.warn({ err: error, alarmId }, 'Spooling an alarm frame failed');
      return null;
    }
  }

  /** Idempotent, because an earlier attempt may have committed before it was interrupted. */
  async function insertFrame(frame: SpoolEntry): Promise<void> {
    const { alarmId, at: takenAt } = frame;
    const alarm = await findAlarm(database, alarmId);
    if (!alarm || alarm.frames.some((other) => Date.parse(other.takenAt) === takenAt.getTime()))
      return;
    const jpeg = await spool.readEntry(frame);
    await savePhoto(services, { deviceId: alarm.deviceId, alarmId, takenAt, jpeg });
    await publishAlarmUpdate(services, alarmId);
  }

  async function saveFrame(frame: SpoolEntry): Promise<void> {
    try {
      await retryTransientErrors(services, () => insertFrame(frame));
    } catch (error) {
      // The frame stays in the spool for the next start.
      if (tasks.signal.aborted) return;
      const wasAlarmDeleted = isConstraintViolation(error, 'photos_alarm_id_fkey');
      if (!wasAlarmDeleted)
        logger.warn({ err: error, alarmId: frame.alarmId }, 'Saving an alarm frame failed');
    }
    await spool.deleteEntry(frame);
  }

  /** Takes the snapshots on schedule. Their writes queue behind `alarmInsert`, which may be delayed. */
  async function recordFrames(
    camera: Camera,
    alarmId: string,
    alarmInsert: Promise<void>,
  ): Promise<void> {
    const { signal } = camera.tasks;
    const writeMutex = new Mutex();
    void writeMutex.runExclusive(() => Promise.allSettled([alarmInsert]));

    const startedAtMs = clock.now();
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
      const delayMs = startedAtMs + frameIndex * FRAME_INTERVAL_MS - clock.now();
      if (delayMs > 0) await sleep(clock, delayMs, signal);
      if (signal.aborted) break;
      const frame = await takeFrame(camera, alarmId);
      if (frame)
        tasks.runTask('save alarm frame', () => writeMutex.runExclusive(() => saveFrame(frame)));
    }

    await writeMutex.runExclusive(() =>
      retryTransientErrors(services, async () => {
        await finishCapture(database, alarmId);
        await publishAlarmUpdate(services, alarmId);
      }),
    );
  }

  return { recordFrames, saveFrame };
}
