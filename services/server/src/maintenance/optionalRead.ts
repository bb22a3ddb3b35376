import { isCameraError } from '../cameras/cameraError';
import type { Camera } from '../devices/camera';
import { sleep, type Clock } from '../runtime/clock';

const MAX_READ_WAIT_MS = 1500;

/** Returns null if `read` fails with a `CameraError`. */
export async function ignoreCameraError<Value>(
  camera: Camera,
  read: Promise<Value>,
): Promise<Value | null> {
  try {
    return await read;
  } catch (error) {
    if (!isCameraError(error)) throw error;
    camera.logger.debug({ kind: error.kind, reason: error.message }, 'Camera read failed');
    return null;
  }
}

/** Waits up to `MAX_READ_WAIT_MS` for `read`, which then continues in the background. Never rejects. */
export function waitForOptionalRead(
  clock: Clock,
  camera: Camera,
  read: () => Promise<unknown>,
): Promise<void> {
  const completion = new AbortController();
  camera.tasks.runTask('read from camera', () =>
    ignoreCameraError(camera, read()).finally(() => completion.abort()),
  );
  return sleep(clock, MAX_READ_WAIT_MS, completion.signal);
}
