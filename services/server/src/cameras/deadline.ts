import type { Clock } from '../runtime/clock';
import { CameraError } from './cameraError';
import { createTimeoutError } from './networkError';

interface Deadline {
  /** Named in the error message. */
  host: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Runs `task`, and rejects as soon as `timeoutMs` passes or `signal` aborts, even if `task` is
 * waiting for something that takes no signal.
 */
export function runWithDeadline<T>(
  clock: Clock,
  { host, timeoutMs, signal }: Deadline,
  task: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const forwardAbort = () =>
    controller.abort(new CameraError('unreachable', `The request to ${host} was cancelled.`));
  const timer = clock.setTimeout(
    () => controller.abort(createTimeoutError(host, timeoutMs)),
    timeoutMs,
  );
  signal?.addEventListener('abort', forwardAbort);

  return new Promise<T>((resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(controller.signal.reason));
    if (signal?.aborted) forwardAbort();
    else task(controller.signal).then(resolve, reject);
  }).finally(() => {
    timer.cancel();
    signal?.removeEventListener('abort', forwardAbort);
  });
}
