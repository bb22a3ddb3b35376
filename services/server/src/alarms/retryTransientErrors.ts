import pg from 'pg';
import { DatabaseUnavailableError } from '../database/database';
import { sleep } from '../runtime/clock';
import type { CoreServices } from '../serverContext';

const RETRY_INTERVAL_MS = 1000;
// SQLSTATE classes: data exception, constraint violation, invalid statement.
const PERMANENT_SQLSTATE = /^(22|23|42)/;

function isTransientError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return !PERMANENT_SQLSTATE.test(error.code ?? '');
  return error instanceof DatabaseUnavailableError;
}

/** Repeats `operation` until PostgreSQL accepts it, it fails permanently, or the server stops. */
export async function retryTransientErrors<Result>(
  { clock, tasks }: CoreServices,
  operation: () => Promise<Result>,
): Promise<Result> {
  while (true) {
    try {
      return await operation();
    } catch (error) {
      if (!isTransientError(error) || tasks.signal.aborted) throw error;
      await sleep(clock, RETRY_INTERVAL_MS, tasks.signal);
    }
  }
}
