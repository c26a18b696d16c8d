import { createListenerSet } from "./createListenerSet";

export function createFakeAppState() {
  const { subscribe, notifyListeners } = createListenerSet();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe,

    setActive(nextIsActive) {
      isActive = nextIsActive;
      notifyListeners(isActive);
    },
  };
}
