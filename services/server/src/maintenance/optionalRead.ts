import type { Camera } from '../devices/camera';
import { sleep, type Clock } from '../runtime/clock';

const MAX_READ_WAIT_MS = 1500;

/** Waits up to `MAX_READ_WAIT_MS` for `read`, which then continues in the background. Never rejects. */
export function waitForOptionalRead(
  clock: Clock,
  camera: Camera,
  read: () => Promise<unknown>,
): Promise<void> {
  const completion = new AbortController();
  camera.tasks.runTask('read from camera', () =>
    camera.ignoreCameraError('read from camera', read).finally(() => completion.abort()),
  );
  return sleep(clock, MAX_READ_WAIT_MS, completion.signal);
}
