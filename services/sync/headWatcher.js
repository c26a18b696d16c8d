/** Keeps at most one subscription to a head, and calls onHead(head) with each value. */
export function createHeadWatcher({ cloud, log, onHead }) {
  let watchedUserId = null;
  let unsubscribe = null;

  function stopWatching() {
    unsubscribe?.();
    unsubscribe = null;
    watchedUserId = null;
  }

  function handleError(error) {
    log.warn("Head subscription failed", { error });
    stopWatching();
  }

  /** Does nothing when the head of userId is already watched. */
  function watchHead(userId) {
    if (userId === watchedUserId) return;
    stopWatching();
    watchedUserId = userId;
    unsubscribe = cloud.subscribeToHead(userId, onHead, handleError);
  }

  return { watchHead, stopWatching };
}
