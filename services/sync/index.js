import { parseSyncKey } from "../../domain/sync/syncKey";
import { createStateStore } from "../stateStore";
import { createCheckpointStore } from "./checkpoint";
import { createHeadWatcher } from "./headWatcher";
import { createIdentityManager } from "./identity";
import { runSync } from "./runSync";
import { createScheduler } from "./scheduler";
import { INITIAL_STATUS } from "./status";
import { addTimeouts } from "./timeouts";

const LOCAL_ONLY_METHODS = {
  start: () => () => {},
  syncNow: async () => false,
  getSyncKey: async () => ({ status: "notConfigured" }),
  joinWithKey: async () => "notConfigured",
};

function countSkippedRecords({ skippedRecords }) {
  const statuses = Object.values(skippedRecords);
  const newerCount = statuses.filter((status) => status === "newer").length;
  return { newerCount, unreadableCount: statuses.length - newerCount };
}

function createCloudMethods({ adapters, store, log, getStatus, updateStatus }) {
  const { appState, network } = adapters;
  const cloud = addTimeouts(adapters.cloud);
  const context = { adapters, cloud, store, log, getStatus, updateStatus };
  const identityManager = createIdentityManager({
    ...context,
    onChange: ({ isLinked }) => updateStatus({ isKeyLinked: isLinked }),
  });
  const checkpoints = createCheckpointStore({
    ...context,
    onChange: (checkpoint) => updateStatus(countSkippedRecords(checkpoint)),
  });
  const headWatcher = createHeadWatcher({ ...context, onHead: handleHead });
  const scheduler = createScheduler(runSyncAndWatchHead);
  let isStarted = false;

  async function runSyncAndWatchHead() {
    const result = await runSync({ ...context, identityManager, checkpoints });
    if (result === "synced" && isStarted && appState.isActive()) {
      headWatcher.watchHead(checkpoints.getCheckpoint().userId);
    }
    return result;
  }

  function handleHead(head) {
    if (head !== checkpoints.getCheckpoint().cursor) scheduler.requestRun();
  }

  function handleStoreChange({ source }) {
    if (source === "edit" || source === "restore") scheduler.requestDebouncedRun();
  }

  function handleAppStateChange(isActive) {
    if (isActive) {
      scheduler.requestRun();
    } else {
      headWatcher.stopWatching();
      // The system suspends timers in the background, so a pending upload starts now.
      scheduler.flushDebouncedRun();
    }
  }

  return {
    start() {
      isStarted = true;
      const stopFunctions = [
        scheduler.enableRetries(),
        store.subscribe(handleStoreChange),
        appState.subscribe(handleAppStateChange),
        // A run without a connection makes no cloud call and reports "offline".
        network.subscribe(scheduler.requestRun),
        headWatcher.stopWatching,
      ];
      scheduler.requestRun();
      return () => {
        isStarted = false;
        stopFunctions.forEach((stop) => stop());
      };
    },

    /** Resolves with whether the device synced, and never rejects. Offline, it does not wait for a stalled run. */
    async syncNow() {
      const isStalledOffline = getStatus().isSyncing && !(await network.isOnline().catch(() => true));
      const run = scheduler.requestRun();
      return isStalledOffline ? false : run;
    },

    /** Resolves with { status: "ready", syncKey }, or with the status "offline" or "unavailable". */
    async getSyncKey() {
      try {
        await identityManager.loadIdentity();
        if (!getStatus().isKeyLinked && !(await network.isOnline())) return { status: "offline" };
        return { status: "ready", syncKey: await identityManager.getLinkedKey() };
      } catch (error) {
        log.warn("Linking the sync key failed", { error });
        return { status: "unavailable" };
      }
    },

    /**
     * Switches this device to the key in text, and starts the sync that merges its records with that key's.
     * Resolves with "joined", or without a change: "mistyped", "sameKey", "notFound", "offline" or "unavailable".
     */
    async joinWithKey(text) {
      const syncKey = parseSyncKey(text);
      if (syncKey === null) return "mistyped";
      try {
        if (!(await network.isOnline())) return "offline";
        const result = await identityManager.adoptKey(syncKey);
        if (result === "joined") scheduler.requestRun();
        return result;
      } catch (error) {
        log.warn("Joining with a sync key failed", { error });
        return "unavailable";
      }
    },
  };
}

export function createSyncService({ adapters, store, log }) {
  const {
    subscribe,
    getState: getStatus,
    setState: updateStatus,
  } = createStateStore({
    ...INITIAL_STATUS,
    problem: adapters.cloud ? null : "notConfigured",
  });
  return {
    ...(adapters.cloud ? createCloudMethods({ adapters, store, log, getStatus, updateStatus }) : LOCAL_ONLY_METHODS),
    subscribe,
    getStatus,
    dismissProblem: (problem) => updateStatus({ dismissedProblem: problem }),
  };
}
