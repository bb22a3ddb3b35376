import type { Clock, Timer } from '@tiltwatch/server/runtime/clock';

/** Wraps `clock`, so that a closed hub leaves no timer that keeps the process alive. */
export function createCancelableClock(clock: Clock): Clock & { cancelTimers(): void } {
  const timers: Timer[] = [];
  return {
    now: () => clock.now(),
    setTimeout(callback, delayMs) {
      const timer = clock.setTimeout(callback, delayMs);
      timers.push(timer);
      return timer;
    },
    cancelTimers: () => timers.forEach((timer) => timer.cancel()),
  };
}
