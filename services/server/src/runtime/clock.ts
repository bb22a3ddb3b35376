export interface Timer {
  cancel(): void;
}

/** The source of time for every duration rule, so that tests can advance it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): Timer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const handle = setTimeout(callback, delayMs);
    return { cancel: () => clearTimeout(handle) };
  },
};

/** Resolves after `delayMs`, or as soon as `signal` aborts. It never rejects. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const finishSleep = () => {
      timer.cancel();
      signal?.removeEventListener('abort', finishSleep);
      resolve();
    };
    const timer = clock.setTimeout(finishSleep, delayMs);
    signal?.addEventListener('abort', finishSleep);
  });
}

/** Exponential back-off: `initialMs` after the first failure, doubling up to `maxMs`. */
export function getBackoffMs(failureCount: number, initialMs: number, maxMs: number): number {
  return Math.min(initialMs * 2 ** Math.max(failureCount - 1, 0), maxMs);
}

/** Shortens an interval by up to 40%, so that hundreds of cameras do not stay in step. */
export function applyJitter(intervalMs: number): number {
  return Math.round(intervalMs * (1 - 0.4 * Math.random()));
}
