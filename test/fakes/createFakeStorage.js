/** In-memory key-value storage. `values` is the underlying Map, which a test can read or corrupt. */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const failingWriteNumbers = new Set();
  let areWritesFailing = false;
  let areReadsFailing = false;
  let writeCount = 0;
  let writtenByteCount = 0;

  function readValue(key) {
    if (areReadsFailing) throw new Error("Simulated storage read failure");
    return values.get(key) ?? null;
  }

  return {
    getItem: async (key) => readValue(key),
    async setItem(key, value) {
      if (typeof value !== "string") throw new TypeError(`value must be a string; received ${typeof value}`);
      writeCount += 1;
      if (areWritesFailing || failingWriteNumbers.has(writeCount)) throw new Error("Simulated storage write failure");
      writtenByteCount += Buffer.byteLength(value);
      values.set(key, value);
    },
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],

    values,
    failNextWrite() {
      failingWriteNumbers.add(writeCount + 1);
    },
    /** Rejects the `writeNumber`th setItem call from now; 1 is the next call. */
    failNthWrite(writeNumber) {
      failingWriteNumbers.add(writeCount + writeNumber);
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    getWriteCount: () => writeCount,
    getWrittenByteCount: () => writtenByteCount,
  };
}
