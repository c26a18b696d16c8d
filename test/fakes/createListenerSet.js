/** Returns a set of listeners; `subscribe` returns the unsubscribe function. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: (value) => [...listeners].forEach((listener) => listener(value)),
    countListeners: () => listeners.size,
  };
}
