import { AppError } from "../../domain/errors";
import { yieldToEventLoop } from "../yieldToEventLoop";

/**
 * Returns completeStep(), which a long operation awaits after each of its totalCount steps. It calls
 * onProgress({ phase, completedCount, totalCount }), lets the UI run, and rejects with backup/cancelled once signal
 * is aborted. signal and onProgress are optional.
 */
export function startPhase(phase, totalCount, { signal, onProgress }) {
  let completedCount = 0;
  onProgress?.({ phase, completedCount, totalCount });

  return async function completeStep() {
    completedCount += 1;
    onProgress?.({ phase, completedCount, totalCount });
    await yieldToEventLoop();
    assertNotCancelled(signal);
  };
}

export function assertNotCancelled(signal) {
  if (signal?.aborted) throw new AppError("backup/cancelled", "signal was aborted");
}

/** Never resolves when signal is undefined. */
export function waitUntilAborted(signal) {
  return new Promise((resolve) => signal?.addEventListener("abort", resolve));
}
