import { millisecondsInMinute } from "date-fns/constants";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { formatCount, joinDetails } from "../text";

const LOCAL_ONLY_DETAIL = "Records are saved on this device";

const PROBLEM_LABELS = {
  notConfigured: {
    tone: "neutral",
    title: "Cloud unavailable",
    advice: "Sync is not set up in this copy of Shirttail",
  },
  offline: { tone: "neutral", title: "Offline" },
  unavailable: { tone: "warning", title: "Cloud unavailable" },
  refused: { tone: "error", title: "Sync refused", advice: "Close and reopen Shirttail to try again" },
  storageFailed: { tone: "error", title: "Can’t save synced records", advice: "Free up space on this device" },
};

function describeProgress(progress) {
  if (progress === null) return "Checking for changes";
  if (progress.direction === "download") return `${formatCount(progress.completedCount, "record")} received`;
  return `${progress.completedCount} of ${formatCount(progress.totalCount, "change")} sent`;
}

function describeLastSync(lastSyncedAt, now) {
  if (now - new Date(lastSyncedAt) < millisecondsInMinute) return "Synced just now";
  return `Synced ${formatDistanceStrict(lastSyncedAt, now, { roundingMethod: "floor" })} ago`;
}

/** Returns { tone, icon, title, detail } for the sync service's status and the number of dirty records. */
export function describeSyncStatus(status, dirtyCount, now) {
  const { isSyncing, progress, problem, lastSyncedAt, newerCount, unreadableCount } = status;
  const waitingText = dirtyCount > 0 && `${formatCount(dirtyCount, "change")} waiting`;

  if (isSyncing || (problem === null && lastSyncedAt === null)) {
    return { tone: "primary", icon: "sync-outline", title: "Syncing…", detail: describeProgress(progress) };
  }
  if (problem) {
    const { tone, title, advice } = PROBLEM_LABELS[problem];
    // Without a cloud, nothing is waiting to be sent.
    const detail = joinDetails(problem !== "notConfigured" && waitingText, advice) || LOCAL_ONLY_DETAIL;
    return { tone, icon: "cloud-offline-outline", title, detail };
  }
  if (newerCount > 0) {
    const detail = joinDetails(waitingText, `${formatCount(newerCount, "record")} came from a newer version`);
    return { tone: "warning", icon: "arrow-up-circle-outline", title: "Update Shirttail", detail };
  }
  if (waitingText) {
    const detail = describeLastSync(lastSyncedAt, now);
    return { tone: "primary", icon: "cloud-upload-outline", title: waitingText, detail };
  }
  if (unreadableCount > 0) {
    const title = `${formatCount(unreadableCount, "cloud record")} can’t be read`;
    return { tone: "warning", icon: "alert-circle-outline", title, detail: "Everything else is synced" };
  }
  const detail = describeLastSync(lastSyncedAt, now);
  return { tone: "success", icon: "cloud-done-outline", title: "Up to date", detail };
}
