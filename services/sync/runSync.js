import { replicateRecords } from "./replicate";

const SLOW_SIGN_IN_MS = 8_000;
const PROBLEMS_BY_ERROR_CODE = {
  "permission-denied": "refused",
  "storage/write-failed": "storageFailed",
};

/** Reports the cloud as unavailable while a sign-in is slow, but not during a normal one. */
function openSession({ identityManager, updateStatus }) {
  const timer = setTimeout(() => updateStatus({ problem: "unavailable" }), SLOW_SIGN_IN_MS);
  return identityManager.openSession().finally(() => clearTimeout(timer));
}

/** Runs one sync and keeps the status current. Resolves with "synced", "failed" or "refused", and never rejects. */
export async function runSync(context) {
  const { adapters, store, identityManager, log, getStatus, updateStatus } = context;
  const finishRun = (changes) => updateStatus({ isSyncing: false, progress: null, ...changes });
  try {
    await identityManager.loadIdentity();
    if (!(await adapters.network.isOnline())) {
      finishRun({ problem: "offline" });
      return "failed";
    }
    const { problem } = getStatus();
    updateStatus({ isSyncing: true, problem: problem === "offline" ? null : problem });
    const session = await openSession(context);
    await store.verifyRecords();
    await replicateRecords({ ...context, session, onProgress: (progress) => updateStatus({ progress }) });
    finishRun({ problem: null, lastError: null, lastSyncedAt: adapters.clock.getNow().toISOString() });
    return "synced";
  } catch (error) {
    log.warn("Sync failed", { error });
    const problem = PROBLEMS_BY_ERROR_CODE[error.code] ?? "unavailable";
    finishRun({ problem, lastError: error.code ?? "unknown" });
    return problem === "refused" ? "refused" : "failed";
  }
}
