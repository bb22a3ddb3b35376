import { coalesceCalls } from '../runtime/coalesceCalls';
import type { CoreServices } from '../serverContext';

const SYNC_INTERVAL_MS = 2000;

/**
 * Repeats `operation`, and logs an outage once instead of at every run. Returns the function that
 * runs it at once, which never rejects.
 */
export function startSyncLoop(
  { tasks, logger }: CoreServices,
  taskName: string,
  operation: () => Promise<void>,
): () => Promise<void> {
  let isFailing = false;
  const runOperation = coalesceCalls(async () => {
    try {
      await operation();
      if (isFailing) logger.info({ task: taskName }, 'Background task recovered');
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.warn({ task: taskName, err: error }, 'Background task is failing');
      isFailing = true;
    }
  });
  tasks.repeatTask(taskName, SYNC_INTERVAL_MS, runOperation);
  return runOperation;
}
