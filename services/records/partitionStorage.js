import { MAX_PARTITION_BYTES } from "../../constants/limits";
import { AppError } from "../../domain/errors";
import { tryParseJson } from "../../domain/json";
import { getParentPurgedAtMs } from "../../domain/records/erasure";
import { isPartition, STORAGE_FORMAT_VERSION } from "../../domain/records/partition";
import { countBytes, createChunkedStorage } from "./chunkedStorage";

const GENERATION_KEY = "shirttail/storageGeneration";
const RECORDS_PREFIX = "shirttail/records/";
const QUARANTINE_PREFIX = "shirttail/quarantine/";
const FIRST_GENERATION = 1;

const getKeyPrefix = (generation) => `${RECORDS_PREFIX}${generation}/`;
const getKeyGeneration = (key) => Number.parseInt(key.slice(RECORDS_PREFIX.length), 10);

/** A merge, an undelete or a restore can exceed the limit, so an edit that does not add to the excess is allowed. */
function assertSizeLimit(text, previousPartition) {
  const byteCount = countBytes(text);
  if (byteCount > MAX_PARTITION_BYTES && byteCount > countBytes(JSON.stringify(previousPartition))) {
    const message = `Partition has ${byteCount} bytes; expected <= ${MAX_PARTITION_BYTES}`;
    throw new AppError("storage/partition-too-large", message);
  }
}

/** Reads and writes partitions, one storage key each, under the prefix of the current storageGeneration. */
export function createPartitionStorage({ adapters, log }) {
  const { storage, crypto } = adapters;
  const chunkedStorage = createChunkedStorage({ adapters, log });
  /** The error code for a write to each partition whose stored value must not be overwritten. */
  const errorCodesByPartitionId = new Map();
  const loadProblems = { isEmpty: false, quarantinedCount: 0, newerFormatCount: 0 };
  const quarantineKeys = [];
  let generation = FIRST_GENERATION;

  async function writeValue(key, value) {
    try {
      await chunkedStorage.writeValue(key, value);
    } catch (error) {
      log.error("Storage write failed", { characterCount: value.length, error });
      throw new AppError("storage/write-failed", `Failed to write key ${key}`, { cause: error });
    }
  }

  function assertWritable(partitionId) {
    const errorCode = errorCodesByPartitionId.get(partitionId);
    if (errorCode) throw new AppError(errorCode, `Partition ${partitionId} is unreadable and must not be overwritten`);
  }

  /** Copies text to a quarantine key, then stores repairedPartition in its place, or nothing. Never rejects. */
  async function quarantineValue(partitionId, text, repairedPartition) {
    const key = getKeyPrefix(generation) + partitionId;
    const quarantineKey = `${QUARANTINE_PREFIX}${crypto.createId()}/${partitionId}`;
    loadProblems.quarantinedCount += 1;
    log.error("Stored partition is corrupt", { characterCount: text.length });
    try {
      await storage.setItem(quarantineKey, text);
      quarantineKeys.push(quarantineKey);
      await (repairedPartition ? writeValue(key, JSON.stringify(repairedPartition)) : storage.multiRemove([key]));
    } catch (error) {
      log.error("Quarantine failed", { error });
      errorCodesByPartitionId.set(partitionId, "storage/write-failed");
    }
  }

  /** Keeps the keys, because sync and image cleanup rely on a quarantinedCount that never decreases. */
  async function clearQuarantinedValues(partitionId) {
    for (const key of quarantineKeys) {
      if (key.endsWith(`/${partitionId}`)) await writeValue(key, "");
    }
  }

  const isOtherGenerationKey = (key) => key.startsWith(RECORDS_PREFIX) && getKeyGeneration(key) !== generation;

  async function removeOtherGenerations() {
    const obsoleteKeys = (await storage.getAllKeys()).filter(isOtherGenerationKey);
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
  }

  /** A failure only leaves unused keys, which the next launch removes. */
  function tryRemoveOtherGenerations() {
    return removeOtherGenerations().catch((error) => log.warn("Removing other storage generations failed", { error }));
  }

  async function switchGeneration(nextGeneration) {
    try {
      await writeValue(GENERATION_KEY, String(nextGeneration));
    } catch (error) {
      // iOS keeps a small value in memory when its write fails, and stores it with the next write that succeeds.
      await Promise.allSettled([storage.setItem(GENERATION_KEY, String(generation))]);
      throw error;
    }
    generation = nextGeneration;
  }

  return {
    getLoadProblems: () => loadProblems,
    hasNewerFormat: (partitionId) => errorCodesByPartitionId.get(partitionId) === "storage/newer-format",
    quarantineValue,

    /** Returns a Map of the readable partitions by id. Quarantines corrupt values, and leaves newer ones as they are. */
    async loadPartitions() {
      generation = Number((await storage.getItem(GENERATION_KEY)) ?? FIRST_GENERATION);
      if (!(generation >= FIRST_GENERATION)) {
        throw new AppError("storage/invalid-generation", `Invalid storageGeneration ${generation}`);
      }
      const keyPrefix = getKeyPrefix(generation);
      const keys = await storage.getAllKeys();
      const partitionKeys = keys.filter((key) => key.startsWith(keyPrefix));
      quarantineKeys.push(...keys.filter((key) => key.startsWith(QUARANTINE_PREFIX)));
      loadProblems.quarantinedCount = quarantineKeys.length;
      loadProblems.isEmpty = partitionKeys.length === 0;

      const partitions = new Map();
      for (const [key, text] of await chunkedStorage.readValues(partitionKeys)) {
        const partitionId = key.slice(keyPrefix.length);
        const value = tryParseJson(text);
        if (isPartition(value)) {
          partitions.set(partitionId, value);
        } else if (value?.formatVersion > STORAGE_FORMAT_VERSION) {
          loadProblems.newerFormatCount += 1;
          errorCodesByPartitionId.set(partitionId, "storage/newer-format");
        } else {
          await quarantineValue(partitionId, text);
        }
      }
      // A generation without partitions may be the result of a wrong GENERATION_KEY, so the others are then kept.
      if (!loadProblems.isEmpty && keys.some(isOtherGenerationKey)) await tryRemoveOtherGenerations();
      return partitions;
    },

    /** When previousPartition is given, rejects without writing if partition has grown past MAX_PARTITION_BYTES. */
    async writePartition(partitionId, partition, previousPartition) {
      assertWritable(partitionId);
      const text = JSON.stringify(partition);
      if (previousPartition) assertSizeLimit(text, previousPartition);
      if (getParentPurgedAtMs(partition) > 0) await clearQuarantinedValues(partitionId);
      await writeValue(getKeyPrefix(generation) + partitionId, text);
    },

    /**
     * Writes buildPartition(partitionId) for each of partitionIds as the next generation, then switches to it with one
     * atomic write. Returns a Map of the new partitions by id.
     */
    async replacePartitions(partitionIds, buildPartition) {
      const partitions = new Map();
      for (const partitionId of errorCodesByPartitionId.keys()) assertWritable(partitionId);
      const nextGeneration = generation + 1;
      await removeOtherGenerations();
      try {
        for (const partitionId of partitionIds) {
          const partition = buildPartition(partitionId);
          partitions.set(partitionId, partition);
          await writeValue(getKeyPrefix(nextGeneration) + partitionId, JSON.stringify(partition));
        }
        await switchGeneration(nextGeneration);
      } finally {
        await tryRemoveOtherGenerations();
      }
      return partitions;
    },
  };
}
