import { erasePurgedData } from "../../domain/records/erasure";
import {
  EMPTY_PARTITION,
  getParentRecord,
  getPartitionId,
  groupByPartition,
  putRecords,
  trackDeletion,
} from "../../domain/records/partition";
import { restorePartition } from "../../domain/records/partitionRestore";
import { markPartitionDirty, mergeIntoPartition, updateDirtyFlags } from "../../domain/records/partitionSync";
import { RECORD_TYPES } from "../../domain/records/schema";
import { beginTransaction } from "../../domain/records/transaction";
import { omitMalformedRecords } from "../../domain/records/verification";
import { createEmitter } from "../emitter";
import { createSerialQueue } from "../serialQueue";
import { yieldToEventLoop } from "../yieldToEventLoop";
import { createPartitionStorage } from "./partitionStorage";
import { createRecordQueries } from "./recordQueries";

const VERIFIED_RECORDS_PER_YIELD = 200;

/**
 * Loads all records and returns the store. Writes run one at a time, and a change becomes visible only after it is
 * stored. Listeners receive { source }: "edit", "pull", "restore", "repair" or "syncState". A "pull" also has
 * previousPartitions, the partitions that it replaced.
 */
export async function loadRecordStore({ adapters, log }) {
  const partitionStorage = createPartitionStorage({ adapters, log });
  const partitions = await partitionStorage.loadPartitions();
  const emitter = createEmitter();
  const enqueueWrite = createSerialQueue();
  const loadedPartitionIds = [...partitions.keys()];
  let verification = null;
  let revision = 0;
  let lastEditTimestampMs = Math.max(0, ...[...partitions.values()].map((partition) => partition.lastEditTimestampMs));

  const getPartition = (partitionId) => partitions.get(partitionId) ?? EMPTY_PARTITION;

  function setPartition(partitionId, partition) {
    partitions.set(partitionId, partition);
    revision += 1;
  }

  /** The timestamp exceeds every one that this device has seen, whatever its clock says. */
  function createEditContext() {
    const now = adapters.clock.getNow();
    lastEditTimestampMs = Math.max(now.getTime(), lastEditTimestampMs + 1);
    return { now, timestampMs: lastEditTimestampMs, createId: adapters.crypto.createId };
  }

  async function savePartition(partitionId, changedPartition, { isSizeLimited = false } = {}) {
    const partition = trackDeletion(changedPartition, adapters.clock.getNow());
    await partitionStorage.writePartition(partitionId, partition, isSizeLimited ? getPartition(partitionId) : null);
    setPartition(partitionId, partition);
    lastEditTimestampMs = Math.max(lastEditTimestampMs, partition.lastEditTimestampMs);
  }

  /** Queues each partition separately, so that an edit waits for one partition at most. */
  async function transformPartitions(source, partitionIds, transformPartition) {
    const previousPartitions = [];
    try {
      for (const partitionId of partitionIds) {
        await enqueueWrite(async () => {
          const previousPartition = getPartition(partitionId);
          const partition = transformPartition(previousPartition, partitionId);
          if (partition === previousPartition) return;
          await savePartition(partitionId, partition);
          previousPartitions.push(previousPartition);
        });
      }
    } finally {
      if (previousPartitions.length > 0) emitter.emit({ source, previousPartitions });
    }
  }

  async function verifyPartition(partitionId) {
    const partition = getPartition(partitionId);
    const repairedPartition = omitMalformedRecords(partition, partitionId);
    if (repairedPartition === partition) return;
    await partitionStorage.quarantineValue(partitionId, JSON.stringify(partition), repairedPartition);
    setPartition(partitionId, repairedPartition);
    emitter.emit({ source: "repair" });
  }

  async function verifyLoadedPartitions() {
    let recordCount = 0;
    for (const partitionId of loadedPartitionIds) {
      if (recordCount >= VERIFIED_RECORDS_PER_YIELD) {
        recordCount = 0;
        await yieldToEventLoop();
      }
      await enqueueWrite(() => verifyPartition(partitionId));
      recordCount += Object.keys(getPartition(partitionId).versions).length;
    }
  }

  function applyCloudRecords(source, cloudRecords, applyToPartition) {
    const recordsByPartitionId = groupByPartition(cloudRecords);
    return transformPartitions(source, recordsByPartitionId.keys(), (partition, partitionId) =>
      applyToPartition(partition, recordsByPartitionId.get(partitionId)),
    );
  }

  return {
    ...createRecordQueries(partitions, () => revision),
    getLoadProblems: partitionStorage.getLoadProblems,
    subscribe: emitter.subscribe,

    /**
     * Checks every loaded record against its schema, once per launch, and quarantines the malformed ones. Loading
     * omits this check for speed, so await it before records leave the device or justify removing an image.
     */
    verifyRecords() {
      verification ??= verifyLoadedPartitions();
      return verification;
    },

    /** Runs the synchronous applyEdits(transaction), stores its edits atomically, and resolves with its result. */
    edit: (applyEdits) =>
      enqueueWrite(async () => {
        const { transaction, getOutcome } = beginTransaction(getPartition, createEditContext());
        const result = applyEdits(transaction);
        const { partitionId, changedRecords, addsContent } = getOutcome();
        if (changedRecords.length === 0) return result;
        const partition = erasePurgedData(putRecords(getPartition(partitionId), changedRecords));
        await savePartition(partitionId, partition, { isSizeLimited: addsContent });
        emitter.emit({ source: "edit" });
        return result;
      }),

    /** Returns whether a newer release stored the partition of a record, which mergeRemoteRecords must then not get. */
    hasNewerPartition: ({ recordType, record }) => partitionStorage.hasNewerFormat(getPartitionId(recordType, record)),
    mergeRemoteRecords: (cloudRecords) => applyCloudRecords("pull", cloudRecords, mergeIntoPartition),
    /**
     * Call it only after a complete pull. skippedRecords has a key for the id of each cloud record that the pull could
     * not merge; such a parent may have been recovered, so its partition is left alone.
     */
    erasePurgedData: (skippedRecords) =>
      transformPartitions("syncState", partitions.keys(), (partition) =>
        Object.hasOwn(skippedRecords, getParentRecord(partition)?.id) ? partition : erasePurgedData(partition),
      ),
    /** Clears the dirty flag of each of uploadedRecords that has not changed since it was listed. */
    markSynced: (uploadedRecords) => applyCloudRecords("syncState", uploadedRecords, updateDirtyFlags),
    markAllDirty: () => transformPartitions("syncState", partitions.keys(), markPartitionDirty),

    /**
     * Replaces all records with tables, valid plain records by record type. Stores all of the change or none.
     * A partition that this device has never seen is stamped with exportedAt, the instant of the backup, so that it
     * does not overwrite later edits in a cloud that the device has yet to join or reach.
     */
    replaceAll: (tables, exportedAt) =>
      enqueueWrite(async () => {
        const editContext = createEditContext();
        const exportedAtMs = exportedAt ? Math.max(Date.parse(exportedAt), 1) : Infinity;
        const backdatedContext = { ...editContext, timestampMs: Math.min(exportedAtMs, editContext.timestampMs) };
        const entriesByPartitionId = groupByPartition(
          RECORD_TYPES.flatMap((recordType) => (tables[recordType] ?? []).map((record) => ({ recordType, record }))),
        );
        const partitionIds = new Set([...partitions.keys(), ...entriesByPartitionId.keys()]);
        const restoredPartitions = await partitionStorage.replacePartitions(partitionIds, (partitionId) => {
          const entries = entriesByPartitionId.get(partitionId) ?? [];
          const context = partitions.has(partitionId) ? editContext : backdatedContext;
          return trackDeletion(restorePartition(getPartition(partitionId), entries, context), editContext.now);
        });
        restoredPartitions.forEach((partition, partitionId) => setPartition(partitionId, partition));
        emitter.emit({ source: "restore" });
      }),
  };
}
