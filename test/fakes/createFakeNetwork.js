import { createEmitter } from "../../services/emitter";

export function createFakeNetwork() {
  const { subscribe, emit } = createEmitter();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe,

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emit(isOnline);
    },
  };
}
