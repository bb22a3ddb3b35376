import { setMaxListeners } from 'node:events';
import { getBackoffMs, sleep, type Clock } from './clock';
import type { Logger } from './logger';

const INITIAL_RETRY_MS = 250;
const MAX_RETRY_MS = 5000;

type Task = () => Promise<unknown>;

/** Owns background work: a failure is logged instead of ending the process, and `close` waits for it. */
export interface TaskGroup {
  /** Aborts when the group closes. */
  readonly signal: AbortSignal;
  runTask(name: string, task: Task): void;
  /** Runs `task` again with back-off until it succeeds. */
  retryTask(name: string, task: Task): void;
  /** Runs `task` now, and again `intervalMs` after each run ends. */
  repeatTask(name: string, intervalMs: number | (() => number), task: Task): void;
  close(): Promise<void>;
}

export function createTaskGroup(clock: Clock, logger: Logger): TaskGroup {
  const controller = new AbortController();
  const { signal } = controller;
  setMaxListeners(0, signal);
  const runningTasks = new Set<Promise<unknown>>();

  /** Returns whether `task` succeeded. */
  async function attemptTask(name: string, task: Task): Promise<boolean> {
    try {
      await task();
      return true;
    } catch (error) {
      if (!signal.aborted) logger.error({ err: error, task: name }, 'Background task failed');
      return false;
    }
  }

  function runTask(name: string, task: Task): void {
    if (signal.aborted) return;
    const promise = attemptTask(name, task).finally(() => runningTasks.delete(promise));
    runningTasks.add(promise);
  }

  return {
    signal,
    runTask,
    retryTask(name, task) {
      runTask(name, async () => {
        for (let attempt = 1; !signal.aborted && !(await attemptTask(name, task)); attempt += 1) {
          await sleep(clock, getBackoffMs(attempt, INITIAL_RETRY_MS, MAX_RETRY_MS), signal);
        }
      });
    },
    repeatTask(name, intervalMs, task) {
      runTask(name, async () => {
        while (!signal.aborted) {
          await attemptTask(name, task);
          await sleep(clock, typeof intervalMs === 'number' ? intervalMs : intervalMs(), signal);
        }
      });
    },
    async close() {
      controller.abort();
      await Promise.all(runningTasks);
    },
  };
}
