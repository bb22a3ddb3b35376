import { DatabaseUnavailableError } from '../database/database';
import { sleep } from '../runtime/clock';
import type { CoreServices } from '../serverContext';

const RETRY_INTERVAL_MS = 1000;

/** Repeats `operation` until PostgreSQL answers or the server stops. Any other error is rethrown. */
export async function retryWhileUnavailable<Result>(
  { clock, tasks }: CoreServices,
  operation: () => Promise<Result>,
): Promise<Result> {
  while (true) {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof DatabaseUnavailableError) || tasks.signal.aborted) throw error;
      await sleep(clock, RETRY_INTERVAL_MS, tasks.signal);
    }
  }
}
