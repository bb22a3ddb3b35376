import pLimit from 'p-limit';
import { isConstraintViolation } from '../database/database';
import type { Camera } from '../devices/camera';
import { savePhoto } from '../media/photoStore';
import { sleep } from '../runtime/clock';
import type { CoreServices } from '../serverContext';
import { publishAlarmUpdate } from './alarmPublisher';
import { finishCapture } from './alarmQueries';
import { retryTransientErrors } from './retryTransientErrors';

const FRAME_COUNT = 5;
const FRAME_INTERVAL_MS = 1000;
/** Bounds the frames of all cameras that wait in memory while PostgreSQL is unavailable. */
const MAX_BUFFERED_BYTES = 128 * 1024 * 1024;

interface Frame {
  jpeg: Buffer;
  takenAt: Date;
}

export function createFrameRecorder(services: CoreServices) {
  const { clock, database } = services;
  let bufferedBytes = 0;

  /** Returns null if the snapshot fails or the buffer is full. */
  async function takeFrame(camera: Camera): Promise<Frame | null> {
    const takenAt = new Date(clock.now());
    const jpeg = await camera.ignoreCameraError('take alarm frame', () =>
      camera.driver.takeSnapshot(camera.tasks.signal),
    );
    if (!jpeg || bufferedBytes + jpeg.length > MAX_BUFFERED_BYTES) return null;
    bufferedBytes += jpeg.length;
    return { jpeg, takenAt };
  }

  /** Never rejects: an alarm stands without its frames, also when the disk is full. */
  async function saveFrame(camera: Camera, alarmId: string, frame: Frame): Promise<void> {
    try {
      await retryTransientErrors(services, () =>
        savePhoto(services, { deviceId: camera.id, alarmId, ...frame }),
      );
      await publishAlarmUpdate(services, alarmId);
    } catch (error) {
      const wasAlarmDeleted = isConstraintViolation(error, 'photos_alarm_id_fkey');
      if (!wasAlarmDeleted)
        camera.logger.warn({ err: error, alarmId }, 'Saving an alarm frame failed');
    } finally {
      bufferedBytes -= frame.jpeg.length;
    }
  }

  /** Takes the snapshots on schedule. Their writes queue behind `alarmInsert`, which may be delayed. */
  async function recordFrames(
    camera: Camera,
    alarmId: string,
    alarmInsert: Promise<void>,
  ): Promise<void> {
    const { signal } = camera.tasks;
    const enqueueWrite = pLimit(1);
    void enqueueWrite(() => Promise.allSettled([alarmInsert]));

    const startedAtMs = clock.now();
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
      const delayMs = startedAtMs + frameIndex * FRAME_INTERVAL_MS - clock.now();
      if (delayMs > 0) await sleep(clock, delayMs, signal);
      if (signal.aborted) break;
      const frame = await takeFrame(camera);
      if (frame) void enqueueWrite(() => saveFrame(camera, alarmId, frame));
    }

    await enqueueWrite(() =>
      retryTransientErrors(services, async () => {
        await finishCapture(database, alarmId);
        await publishAlarmUpdate(services, alarmId);
      }),
    );
  }

  return { recordFrames };
}
