/**
 * Caches the latest result of compute for each first argument, which must be an immutable object.
 * The result is reused while the remaining arguments are identical.
 */
export function memoizeByObject(compute) {
  const cache = new WeakMap();
  return (key, ...args) => {
    const entry = cache.get(key);
    if (entry?.args.length === args.length && entry.args.every((arg, index) => arg === args[index])) {
      return entry.result;
    }
    const result = compute(key, ...args);
    cache.set(key, { args, result });
    return result;
  };
}
