import { MAX_PARTITION_BYTES } from "../../constants/limits";
import { EMPTY_PARTITION, groupByPartition, putRecords } from "../../domain/records/partition";
import { restorePartition } from "../../domain/records/partitionRestore";
import { markPartitionDirty, mergeIntoPartition, updateDirtyFlags } from "../../domain/records/partitionSync";
import { RECORD_TYPES } from "../../domain/records/schema";
import { beginTransaction } from "../../domain/records/transaction";
import { createEmitter } from "../emitter";
import { createSerialQueue } from "../serialQueue";
import { createPartitionStorage } from "./partitionStorage";
import { createRecordQueries } from "./recordQueries";

/**
 * Loads all records and returns the store. Writes run one at a time, and a change becomes visible only after it is
 * stored. Listeners receive { source }: "edit", "pull", "restore" or "syncState".
 */
export async function loadRecordStore({ adapters, log }) {
  const partitionStorage = createPartitionStorage({ adapters, log });
  const partitions = await partitionStorage.loadPartitions();
  const emitter = createEmitter();
  const enqueueWrite = createSerialQueue();
  let lastEditTimestampMs = Math.max(0, ...[...partitions.values()].map((partition) => partition.lastEditTimestampMs));

  const getPartition = (partitionId) => partitions.get(partitionId) ?? EMPTY_PARTITION;

  /** The timestamp exceeds every one that this device has seen, whatever its clock says. */
  function createEditContext() {
    const now = adapters.clock.getNow();
    lastEditTimestampMs = Math.max(now.getTime(), lastEditTimestampMs + 1);
    return { now, timestampMs: lastEditTimestampMs, createId: adapters.crypto.createId };
  }

  async function savePartition(partitionId, partition, maxByteCount) {
    await partitionStorage.writePartition(partitionId, partition, maxByteCount);
    partitions.set(partitionId, partition);
    lastEditTimestampMs = Math.max(lastEditTimestampMs, partition.lastEditTimestampMs);
  }

  /** Queues each partition separately, so that an edit waits for one partition at most. */
  async function transformPartitions(source, partitionIds, transformPartition) {
    let hasChanged = false;
    try {
      for (const partitionId of partitionIds) {
        await enqueueWrite(async () => {
          const partition = transformPartition(getPartition(partitionId), partitionId);
          if (partition === getPartition(partitionId)) return;
          await savePartition(partitionId, partition);
          hasChanged = true;
        });
      }
    } finally {
      if (hasChanged) emitter.emit({ source });
    }
  }

  function applyCloudRecords(source, cloudRecords, applyToPartition) {
    const recordsByPartitionId = groupByPartition(cloudRecords);
    return transformPartitions(source, recordsByPartitionId.keys(), (partition, partitionId) =>
      applyToPartition(partition, recordsByPartitionId.get(partitionId)),
    );
  }

  return {
    ...createRecordQueries(partitions),
    getLoadProblems: partitionStorage.getLoadProblems,
    subscribe: emitter.subscribe,

    /** Runs the synchronous applyEdits(transaction), stores its edits atomically, and resolves with its result. */
    edit: (applyEdits) =>
      enqueueWrite(async () => {
        const { transaction, getOutcome } = beginTransaction(getPartition, createEditContext());
        const result = applyEdits(transaction);
        const { partitionId, changedRecords, addsContent } = getOutcome();
        if (changedRecords.length === 0) return result;
        const partition = putRecords(getPartition(partitionId), changedRecords);
        await savePartition(partitionId, partition, addsContent ? MAX_PARTITION_BYTES : undefined);
        emitter.emit({ source: "edit" });
        return result;
      }),

    mergeRemoteRecords: (cloudRecords) => applyCloudRecords("pull", cloudRecords, mergeIntoPartition),
    /** Clears the dirty flag of each of uploadedRecords that has not changed since it was listed. */
    markSynced: (uploadedRecords) => applyCloudRecords("syncState", uploadedRecords, updateDirtyFlags),
    markAllDirty: () => transformPartitions("syncState", partitions.keys(), markPartitionDirty),

    /** Replaces all records with tables, valid plain records by record type. Stores all of the change or none. */
    replaceAll: (tables) =>
      enqueueWrite(async () => {
        const editContext = createEditContext();
        const entriesByPartitionId = groupByPartition(
          RECORD_TYPES.flatMap((recordType) => (tables[recordType] ?? []).map((record) => ({ recordType, record }))),
        );
        const partitionIds = new Set([...partitions.keys(), ...entriesByPartitionId.keys()]);
        const restoredPartitions = await partitionStorage.replacePartitions(partitionIds, (partitionId) =>
          restorePartition(getPartition(partitionId), entriesByPartitionId.get(partitionId) ?? [], editContext),
        );
        restoredPartitions.forEach((partition, partitionId) => partitions.set(partitionId, partition));
        emitter.emit({ source: "restore" });
      }),
  };
}
