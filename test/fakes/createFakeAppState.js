import { createEmitter } from "../../services/emitter";

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe,

    setActive(nextIsActive) {
      isActive = nextIsActive;
      emit(isActive);
    },
  };
}
