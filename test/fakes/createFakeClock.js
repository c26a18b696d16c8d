/** A clock that stands still until `setNow` or `advanceTime` is called. */
export function createFakeClock(initialNow) {
  let nowMs = new Date(initialNow).getTime();
  return {
    getNow: () => new Date(nowMs),

    setNow(now) {
      nowMs = new Date(now).getTime();
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
