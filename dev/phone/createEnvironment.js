import { createDeviceAdapters } from "../../adapters/createDeviceAdapters";
import { buildEmulatorOptions, getEmulatorHost } from "../emulatorOptions";

/** Returns the real device adapters, with the cloud adapter connected to the emulators. */
export function createEnvironment() {
  const emulatorHost = getEmulatorHost();
  return {
    adapters: createDeviceAdapters(emulatorHost ? buildEmulatorOptions(emulatorHost) : null),
    launchOptions: {},
    // Sample images are drawn on a canvas, which a phone lacks.
    drawSampleImage: null,
    tapNextReminder: null,
  };
}
