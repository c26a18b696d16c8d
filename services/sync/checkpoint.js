// The checkpoint records how much of the cloud this device holds:
//   userId            the uid that the other fields describe
//   cursor            the greatest updatedAt that has been pulled or pushed
//   skippedRecords    "newer" or "unreadable" by record id, for each document up to the cursor that was not merged
//   readerVersion     the release that skipped them
//   quarantinedCount  the number of corrupt partitions that the cursor accounts for
import { tryParseJson } from "../../domain/json";
import { isObject } from "../../domain/records/fieldTypes";
import { PAYLOAD_FORMAT_VERSION } from "../../domain/sync/payload";

const CHECKPOINT_STORAGE_KEY = "shirttail/syncCheckpoint";
const INITIAL_POSITION = { cursor: 0, skippedRecords: {} };

const isCheckpoint = (value) => Number.isInteger(value?.cursor) && isObject(value.skippedRecords);

/** Calls onChange(checkpoint) when the checkpoint is loaded or saved. */
export function createCheckpointStore({ adapters: { storage, appInfo }, store, log, onChange }) {
  const readerVersion = `${appInfo.version}/${PAYLOAD_FORMAT_VERSION}`;
  let checkpoint = null;

  /** A missing or corrupt checkpoint has no userId, which causes a full reconciliation. */
  async function loadCheckpoint() {
    const storedValue = tryParseJson(await storage.getItem(CHECKPOINT_STORAGE_KEY));
    checkpoint = isCheckpoint(storedValue) ? storedValue : { ...INITIAL_POSITION, userId: null };
    onChange(checkpoint);
  }

  async function updateCheckpoint(changes) {
    const nextCheckpoint = { ...checkpoint, ...changes };
    await storage.setItem(CHECKPOINT_STORAGE_KEY, JSON.stringify(nextCheckpoint));
    checkpoint = nextCheckpoint;
    onChange(checkpoint);
  }

  /** Marks the records before it saves the checkpoint, so that an interrupted reset is repeated. */
  async function resetCheckpoint(userId) {
    await store.markAllDirty();
    await updateCheckpoint({ ...INITIAL_POSITION, userId });
    log.info("Sync checkpoint reset", { dirtyCount: store.countDirtyRecords() });
  }

  /** Makes the checkpoint valid for userId, for this release, and for the partitions that the store loaded. */
  async function prepareCheckpoint(userId) {
    if (!checkpoint) await loadCheckpoint();
    if (checkpoint.userId !== userId) await resetCheckpoint(userId);

    // quarantinedCount never decreases, so it still differs if the app exits before its first sync.
    const { quarantinedCount } = store.getLoadProblems();
    if (checkpoint.quarantinedCount !== quarantinedCount) {
      await updateCheckpoint({ ...INITIAL_POSITION, quarantinedCount });
    }

    if (checkpoint.readerVersion !== readerVersion) {
      const hasSkippedRecords = Object.keys(checkpoint.skippedRecords).length > 0;
      await updateCheckpoint({ ...(hasSkippedRecords && INITIAL_POSITION), readerVersion });
    }
  }

  return { getCheckpoint: () => checkpoint, prepareCheckpoint, resetCheckpoint, updateCheckpoint };
}
