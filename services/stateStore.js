import { dequal } from "dequal";
import { createEmitter } from "./emitter";

/** getState() returns the same object until setState(changes) alters a value, as useSyncExternalStore requires. */
export function createStateStore(initialState) {
  const emitter = createEmitter();
  let state = initialState;
  return {
    subscribe: emitter.subscribe,
    getState: () => state,
    setState(changes) {
      const nextState = { ...state, ...changes };
      if (dequal(nextState, state)) return;
      state = nextState;
      emitter.emit();
    },
  };
}
