import { EventEmitter, once } from 'node:events';
import { sleep, type Clock } from '../runtime/clock';
import type { TaskGroup } from '../runtime/taskGroup';

/** Caps the rate at 15 fps. */
const MIN_INTERVAL_MS = 66;
const FAILURE_INTERVAL_MS = 500;
/** A still that arrived longer ago than this is never served. */
const MAX_STILL_AGE_MS = 500;
/** The loop ends this long after the last request, as happens once every viewer has video. */
const DEMAND_TIMEOUT_MS = 1000;

export interface Still {
  jpeg: Buffer;
  sequence: number;
  receivedAtMs: number;
}

/** Takes one camera's snapshots, one at a time, for all of its viewers. */
export function createSnapshotLoop(
  takeSnapshot: (signal: AbortSignal) => Promise<Buffer>,
  tasks: TaskGroup,
  clock: Clock,
) {
  const results = new EventEmitter<{ still: [Still]; error: [unknown] }>().setMaxListeners(0);
  let controller: AbortController | null = null;
  let latestStill: Still | null = null;
  let sequence = 0;
  let requestedAtMs = 0;

  const hasPendingRequests = () => results.listenerCount('still') > 0;
  const hasDemand = () => hasPendingRequests() || clock.now() - requestedAtMs < DEMAND_TIMEOUT_MS;

  /** Returns the least interval from the start of this snapshot to the next. */
  async function captureStill(signal: AbortSignal): Promise<number> {
    try {
      const jpeg = await takeSnapshot(signal);
      signal.throwIfAborted();
      latestStill = { jpeg, sequence: ++sequence, receivedAtMs: clock.now() };
      if (hasPendingRequests()) requestedAtMs = clock.now();
      results.emit('still', latestStill);
      return MIN_INTERVAL_MS;
    } catch (error) {
      if (signal.aborted) return 0;
      latestStill = null;
      if (hasPendingRequests()) results.emit('error', error);
      return FAILURE_INTERVAL_MS;
    }
  }

  async function runLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      if (!hasDemand()) return void stop();
      const startMs = clock.now();
      const remainingMs = startMs + (await captureStill(signal)) - clock.now();
      if (remainingMs > 0) await sleep(clock, Math.min(remainingMs, FAILURE_INTERVAL_MS), signal);
    }
  }

  function start(): void {
    requestedAtMs = clock.now();
    if (controller) return;
    controller = new AbortController();
    const { signal } = controller;
    tasks.runTask('take stills', () => runLoop(signal));
  }

  /** Returns the last still, or null if the loop was not running. */
  function stop(): Still | null {
    const lastStill = latestStill;
    controller?.abort();
    controller = null;
    latestStill = null;
    return lastStill;
  }

  /** Returns the newest fresh still after `afterSequence`. Rejects if the awaited snapshot fails. */
  async function getStill(afterSequence: number, signal: AbortSignal): Promise<Still> {
    start();
    if (
      latestStill &&
      latestStill.sequence > afterSequence &&
      clock.now() - latestStill.receivedAtMs <= MAX_STILL_AGE_MS
    ) {
      return latestStill;
    }
    // `once` does not carry the emitter's event types.
    const [still] = (await once(results, 'still', { signal })) as [Still];
    return still;
  }

  return { start, stop, getStill };
}
