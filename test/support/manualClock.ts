import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock } from '@tiltwatch/server/runtime/clock';

interface ManualClock extends Clock {
  /** Fires due timers in order, and lets pending promise callbacks run between them. */
  advance(durationMs: number): Promise<void>;
  getTimerCount(): number;
}

export function createManualClock(startMs = Date.now()): ManualClock {
  let nowMs = startMs;
  const timers = new Set<{ dueMs: number; callback: () => void }>();

  function findDueTimer(endMs: number) {
    return [...timers].filter((timer) => timer.dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  return {
    now: () => nowMs,
    getTimerCount: () => timers.size,
    setTimeout(callback, delayMs) {
      const timer = { dueMs: nowMs + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return { cancel: () => timers.delete(timer) };
    },
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await flushPromises();
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueMs;
        timer.callback();
        await flushPromises();
      }
      nowMs = endMs;
    },
  };
}
