// React Native provides this global, but its type declarations omit it.
declare const performance: { now(): number };

/** For durations: it does not jump when the phone's clock is set. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
