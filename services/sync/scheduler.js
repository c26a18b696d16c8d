import debounce from "lodash.debounce";

const EDIT_DEBOUNCE_MS = 5_000;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Decides when runSync is called, and never calls it concurrently.
 * runSync must not reject. It resolves with "synced", "failed" (retried with backoff) or "refused" (never run again).
 */
export function createScheduler(runSync) {
  let activeRun = null;
  let queuedRun = null;
  let retryTimer = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isRefused = false;
  let areRetriesEnabled = false;

  function scheduleRetry() {
    retryTimer = setTimeout(requestRun, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function executeRun() {
    clearTimeout(retryTimer);
    requestDebouncedRun.cancel();
    try {
      const result = await runSync();
      if (result === "synced") retryDelayMs = INITIAL_RETRY_DELAY_MS;
      if (result === "failed" && areRetriesEnabled) scheduleRetry();
      isRefused = result === "refused";
      return result === "synced";
    } finally {
      activeRun = null;
    }
  }

  /** Resolves with whether a run that began after this call synced. Requests during a run share one later run. */
  async function requestRun() {
    if (isRefused) return false;
    if (activeRun === null) {
      activeRun = executeRun();
      return activeRun;
    }
    queuedRun ??= activeRun.then(() => {
      queuedRun = null;
      return requestRun();
    });
    return queuedRun;
  }

  const requestDebouncedRun = debounce(requestRun, EDIT_DEBOUNCE_MS);

  /** Returns a function that disables retries and cancels the pending timers. */
  function enableRetries() {
    areRetriesEnabled = true;
    return () => {
      areRetriesEnabled = false;
      clearTimeout(retryTimer);
      requestDebouncedRun.cancel();
    };
  }

  return { enableRetries, requestRun, requestDebouncedRun, flushDebouncedRun: requestDebouncedRun.flush };
}
