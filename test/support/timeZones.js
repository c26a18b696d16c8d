// A file that imports this needs the docblock "@jest-environment ./test/support/timeZoneEnvironment.js".

export const TIME_ZONES = ["UTC", "America/Los_Angeles", "Pacific/Auckland"];

/** Applies until the end of the current test. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
