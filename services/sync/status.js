export const INITIAL_STATUS = {
  isSyncing: false,
  // null, or { direction: "download" | "upload", completedCount, totalCount (upload only) }.
  progress: null,
  // null, "notConfigured", "offline", "unavailable", "refused" or "storageFailed". A problem stays set
  // during a retry, so that its banner does not flicker.
  problem: null,
  lastError: null,
  // The end of the last successful run of this launch.
  lastSyncedAt: null,
  newerCount: 0,
  unreadableCount: 0,
  // null until the identity has loaded.
  isKeyLinked: null,
  // The problem whose banner the user has closed during this launch.
  dismissedProblem: null,
};
