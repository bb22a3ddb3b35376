/**
 * Runs `operation` one call at a time. Callers that arrive during a run share the next one, so each
 * caller awaits a run that started after its call.
 */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return operation();
  }

  return () => {
    if (!isRunQueued) lastRun = lastRun.then(startRun, startRun);
    isRunQueued = true;
    return lastRun;
  };
}
