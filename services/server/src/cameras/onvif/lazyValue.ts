/** Loads on first use. Concurrent callers share one load, and a failed load is not cached. */
export interface LazyValue<T> {
  get(): Promise<T>;
  /** With `staleValue`, resets only if that result of `get` is still the cached one. */
  reset(staleValue?: Promise<T>): void;
}

export function createLazyValue<T>(loadValue: () => Promise<T>): LazyValue<T> {
  let cachedValue: Promise<T> | undefined;

  function reset(staleValue = cachedValue) {
    if (cachedValue === staleValue) cachedValue = undefined;
  }

  function startLoad() {
    // V8 substrings reference their source. The clone lets the XML reply be garbage-collected.
    const value = loadValue().then((result) => structuredClone(result));
    value.catch(() => reset(value));
    return value;
  }

  return { get: () => (cachedValue ??= startLoad()), reset };
}
