/** Returns a Map from getKey(element) to the elements with that key, in order. Hermes has no Map.groupBy. */
export function groupBy(elements, getKey) {
  const groupsByKey = new Map();
  for (const element of elements) {
    const key = getKey(element);
    if (!groupsByKey.has(key)) groupsByKey.set(key, []);
    groupsByKey.get(key).push(element);
  }
  return groupsByKey;
}

/** Returns consecutive slices of batchSize elements. The last one can be shorter. */
export function splitIntoBatches(elements, batchSize) {
  const batches = [];
  for (let index = 0; index < elements.length; index += batchSize) {
    batches.push(elements.slice(index, index + batchSize));
  }
  return batches;
}
