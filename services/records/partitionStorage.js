import { AppError } from "../../domain/errors";
import { tryParseJson } from "../../domain/json";
import { isPartition, STORAGE_FORMAT_VERSION } from "../../domain/records/partition";

const GENERATION_KEY = "shirttail/storageGeneration";
const RECORDS_PREFIX = "shirttail/records/";
const QUARANTINE_PREFIX = "shirttail/quarantine/";
const FIRST_GENERATION = 1;
/** Android's AsyncStorage accepts a larger value but cannot read it back. */
const MAX_READABLE_BYTES = 2_000_000;

const getKeyPrefix = (generation) => `${RECORDS_PREFIX}${generation}/`;
const getKeyGeneration = (key) => Number.parseInt(key.slice(RECORDS_PREFIX.length), 10);

function serializePartition(partition, maxByteCount = MAX_READABLE_BYTES) {
  const text = JSON.stringify(partition);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > maxByteCount) {
    throw new AppError("storage/partition-too-large", `Partition has ${byteCount} bytes; expected <= ${maxByteCount}`);
  }
  return text;
}

/** Reads and writes partitions, one storage key each, under the prefix of the current storageGeneration. */
export function createPartitionStorage({ adapters: { storage, crypto }, log }) {
  const unreadableIds = new Set();
  const loadProblems = { corruptCount: 0, quarantinedCount: 0, newerFormatCount: 0 };
  let generation = FIRST_GENERATION;

  async function writeValue(key, value) {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      log.error("Storage write failed", { characterCount: value.length, error });
      throw new AppError("storage/write-failed", `Failed to write key ${key}`, { cause: error });
    }
  }

  function assertWritable(partitionId) {
    if (unreadableIds.has(partitionId)) {
      throw new AppError("storage/newer-format", `Partition ${partitionId} is unreadable and must not be overwritten`);
    }
  }

  async function quarantineValue(partitionId, text) {
    loadProblems.corruptCount += 1;
    loadProblems.quarantinedCount += 1;
    log.error("Stored partition is corrupt", { characterCount: text.length });
    try {
      await storage.setItem(`${QUARANTINE_PREFIX}${crypto.createId()}/${partitionId}`, text);
      await storage.multiRemove([getKeyPrefix(generation) + partitionId]);
    } catch (error) {
      log.error("Quarantine failed", { error });
      unreadableIds.add(partitionId);
    }
  }

  async function removeGenerations(isObsolete) {
    const keys = await storage.getAllKeys();
    const obsoleteKeys = keys.filter((key) => key.startsWith(RECORDS_PREFIX) && isObsolete(getKeyGeneration(key)));
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
  }

  /** A failure only leaves unused keys, which the next launch removes. */
  function removeEarlierGenerations() {
    return removeGenerations((keyGeneration) => keyGeneration < generation).catch((error) =>
      log.warn("Removing earlier storage generations failed", { error }),
    );
  }

  return {
    getLoadProblems: () => loadProblems,

    /** Returns a Map of the readable partitions by id. Quarantines corrupt values, and leaves newer ones as they are. */
    async loadPartitions() {
      generation = Number((await storage.getItem(GENERATION_KEY)) ?? FIRST_GENERATION);
      if (!(generation >= FIRST_GENERATION)) {
        throw new AppError("storage/invalid-generation", `Invalid storageGeneration ${generation}`);
      }
      const keyPrefix = getKeyPrefix(generation);
      const keys = await storage.getAllKeys();
      loadProblems.quarantinedCount = keys.filter((key) => key.startsWith(QUARANTINE_PREFIX)).length;

      const partitions = new Map();
      for (const [key, text] of await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)))) {
        const partitionId = key.slice(keyPrefix.length);
        const value = tryParseJson(text);
        if (isPartition(value)) {
          partitions.set(partitionId, value);
        } else if (value?.formatVersion > STORAGE_FORMAT_VERSION) {
          loadProblems.newerFormatCount += 1;
          unreadableIds.add(partitionId);
        } else {
          await quarantineValue(partitionId, text ?? "");
        }
      }
      if (generation > FIRST_GENERATION) await removeEarlierGenerations();
      return partitions;
    },

    /** Rejects without writing when the serialized partition is larger than maxByteCount. */
    async writePartition(partitionId, partition, maxByteCount) {
      assertWritable(partitionId);
      await writeValue(getKeyPrefix(generation) + partitionId, serializePartition(partition, maxByteCount));
    },

    /**
     * Writes buildPartition(partitionId) for each of partitionIds as the next generation, then switches to it with one
     * atomic write. Returns a Map of the new partitions by id.
     */
    async replacePartitions(partitionIds, buildPartition) {
      const partitions = new Map();
      unreadableIds.forEach(assertWritable);
      const nextGeneration = generation + 1;
      const removeUnfinishedGeneration = () => removeGenerations((keyGeneration) => keyGeneration > generation);
      await removeUnfinishedGeneration();
      try {
        for (const partitionId of partitionIds) {
          const partition = buildPartition(partitionId);
          partitions.set(partitionId, partition);
          await writeValue(getKeyPrefix(nextGeneration) + partitionId, serializePartition(partition));
        }
        await writeValue(GENERATION_KEY, String(nextGeneration));
      } catch (error) {
        await Promise.allSettled([removeUnfinishedGeneration()]);
        throw error;
      }
      generation = nextGeneration;
      await removeEarlierGenerations();
      return partitions;
    },
  };
}
