import { createEmitter } from "../services/emitter";

const DEFAULT_SETTINGS = {
  isOffline: false,
  isContactsDenied: false,
  isCameraDenied: false,
  isNotificationsDenied: false,
  isStorageFailing: false,
  mediaDelayMs: 0,
  clockOffsetMs: 0,
};

/** Holds the device conditions that the dev entry simulates. They last until the next reload. */
export function createDevSettings(initialValues) {
  const { subscribe, emit } = createEmitter();
  let values = { ...DEFAULT_SETTINGS, ...initialValues };
  return {
    subscribe,
    getValues: () => values,
    updateValues(changes) {
      values = { ...values, ...changes };
      emit(changes);
    },
  };
}
