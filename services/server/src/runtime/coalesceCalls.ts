import pLimit from 'p-limit';

/**
 * Runs `operation` one call at a time. Callers that arrive during a run share the next one, so each
 * caller awaits a run that started after its call.
 */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
  const runExclusively = pLimit(1);
  let queuedRun: Promise<void> | null = null;

  return () => {
    queuedRun ??= runExclusively(() => {
      queuedRun = null;
      return operation();
    });
    return queuedRun;
  };
}
