import { hasErrorCode } from './requestError';

// A phone opens few connections to one host, and a queued request's timeout is already running.
const BATCH_SIZE = 4;

/** Attempts every deletion, and returns the error of each ID that is still on the server. */
export async function deleteInBatches(
  ids: string[],
  sendDeletion: (id: string) => Promise<void>,
): Promise<Map<string, unknown>> {
  const errorsById = new Map<string, unknown>();

  async function attemptDeletion(id: string): Promise<void> {
    try {
      await sendDeletion(id);
    } catch (error) {
      // Another user deleted it, or the reply to an earlier attempt was lost.
      if (!hasErrorCode(error, 'not_found')) errorsById.set(id, error);
    }
  }

  for (let startIndex = 0; startIndex < ids.length; startIndex += BATCH_SIZE) {
    await Promise.all(ids.slice(startIndex, startIndex + BATCH_SIZE).map(attemptDeletion));
  }
  return errorsById;
}
