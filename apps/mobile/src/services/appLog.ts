/** Writes to the phone's system log, and nowhere else. Only the message: an error may hold headers. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.message : String(error)}`);
}

/** For work whose failure the user cannot act on. */
export function runInBackground(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(operation, error));
}
