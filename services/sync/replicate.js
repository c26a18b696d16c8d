import { AppError } from "../../domain/errors";
import { pullRecords } from "./pull";
import { pushRecords } from "./push";

const MAX_CONFLICT_RETRY_COUNT = 5;

/**
 * Pulls, then pushes. context is { adapters, cloud, store, checkpoints, session, log, onProgress }.
 * Rejects with "permission-denied" only when the rules refused the session's own user.
 */
export async function replicateRecords(context) {
  const { cloud, store, checkpoints, session } = context;
  await checkpoints.prepareCheckpoint(session.userId);
  try {
    for (let retryCount = 0; retryCount <= MAX_CONFLICT_RETRY_COUNT; retryCount += 1) {
      await pullRecords(context);
      await store.erasePurgedData(checkpoints.getCheckpoint().skippedRecords);
      const isPushed = await pushRecords(context);
      if (isPushed) return;
    }
  } catch (error) {
    if (error.code === "permission-denied" && (await cloud.getUserId()) !== session.userId) {
      throw new AppError("sync/session-changed", "The signed-in user changed during the sync", { cause: error });
    }
    throw error;
  }
  throw new AppError("sync/conflict", `The head moved during each of ${MAX_CONFLICT_RETRY_COUNT} push retries`);
}
