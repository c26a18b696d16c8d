/** In-memory MediaStore that can be slow or throw. `images` is the underlying Map of id to bytes. */
export function createFakeMediaStore() {
  const images = new Map();
  const callsUntilFailure = new Map();
  let delayMs = 0;

  async function simulateCall(methodName) {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const remainingCallCount = (callsUntilFailure.get(methodName) ?? Infinity) - 1;
    callsUntilFailure.set(methodName, remainingCallCount);
    if (remainingCallCount === 0) throw new Error(`Simulated MediaStore ${methodName} failure`);
  }

  return {
    async put(id, bytes) {
      await simulateCall("put");
      images.set(id, bytes);
    },
    async get(id) {
      await simulateCall("get");
      return images.get(id) ?? null;
    },
    async remove(id) {
      await simulateCall("remove");
      images.delete(id);
    },
    async listIds() {
      await simulateCall("listIds");
      return [...images.keys()];
    },
    async getUri(id) {
      await simulateCall("getUri");
      return images.has(id) ? `file:///documents/images/${id}.jpg` : null;
    },

    images,
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    failNextCall(methodName) {
      callsUntilFailure.set(methodName, 1);
    },
    /** Rejects the `callNumber`th call of `methodName` from now; 1 is the next call. */
    failNthCall(methodName, callNumber) {
      callsUntilFailure.set(methodName, callNumber);
    },
  };
}
