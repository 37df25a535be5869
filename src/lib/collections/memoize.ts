/** Caches one result per key object, for as long as the key is reachable. */
export function memoizeByIdentity<Key extends object, Result extends object | string>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, Result>();
  return (key) => {
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}

/** Caches the result for the most recent arguments. */
export function memoizeLatest<Args extends readonly unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let latest: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (
      latest?.args.length !== args.length ||
      latest.args.some((arg, index) => arg !== args[index])
    ) {
      latest = { args, result: compute(...args) };
    }
    return latest.result;
  };
}
