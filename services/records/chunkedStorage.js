import { tryParseJson } from "../../domain/json";

/** Android's AsyncStorage accepts a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;
/** A UTF-16 code unit takes at most 3 bytes of UTF-8. */
const CHUNK_LENGTH = Math.floor(MAX_VALUE_BYTES / 3);
const CHUNK_KEY_SEPARATOR = "#";

export const countBytes = (text) => new TextEncoder().encode(text).length;

const isChunkKey = (key) => key.includes(CHUNK_KEY_SEPARATOR);

/** Never splits a surrogate pair, because native storage cannot hold half of one. */
function splitIntoChunks(text) {
  if (text.length <= CHUNK_LENGTH) return [text];
  const length = text.codePointAt(CHUNK_LENGTH - 1) > 0xffff ? CHUNK_LENGTH - 1 : CHUNK_LENGTH;
  return [text.slice(0, length), ...splitIntoChunks(text.slice(length))];
}

/**
 * Stores the JSON text of objects of any size. A text over MAX_VALUE_BYTES goes to new chunk keys, and then its own key
 * receives the JSON array of those keys, so that the last write replaces the value atomically.
 */
export function createChunkedStorage({ adapters: { storage, crypto }, log }) {
  const storedChunkKeys = new Set();

  /** A failure only leaves unused keys, which the next launch removes. */
  async function removeChunks(isUnused) {
    const unusedKeys = [...storedChunkKeys].filter(isUnused);
    if (unusedKeys.length === 0) return;
    unusedKeys.forEach((chunkKey) => storedChunkKeys.delete(chunkKey));
    await storage.multiRemove(unusedKeys).catch((error) => log.warn("Removing unused chunks failed", { error }));
  }

  return {
    /** Resolves with [key, text] for each of keys that is not a chunk key. keys must include their chunk keys. */
    async readValues(keys) {
      const valuesByKey = new Map(await storage.multiGet(keys));
      const usedChunkKeys = [];
      const entries = keys
        .filter((key) => !isChunkKey(key))
        .map((key) => {
          const value = valuesByKey.get(key) ?? "";
          const chunkKeys = value.startsWith("[") && tryParseJson(value);
          if (!chunkKeys) return [key, value];
          usedChunkKeys.push(...chunkKeys);
          return [key, chunkKeys.map((chunkKey) => valuesByKey.get(chunkKey)).join("")];
        });
      keys.filter(isChunkKey).forEach((chunkKey) => storedChunkKeys.add(chunkKey));
      await removeChunks((chunkKey) => !usedChunkKeys.includes(chunkKey));
      return entries;
    },

    async writeValue(key, text) {
      const chunks = text.length > CHUNK_LENGTH && countBytes(text) > MAX_VALUE_BYTES ? splitIntoChunks(text) : [];
      const chunkKeyPrefix = key + CHUNK_KEY_SEPARATOR;
      const chunkKeys = chunks.map(() => chunkKeyPrefix + crypto.createId());
      for (const [index, chunkKey] of chunkKeys.entries()) {
        storedChunkKeys.add(chunkKey);
        await storage.setItem(chunkKey, chunks[index]);
      }
      await storage.setItem(key, chunks.length > 0 ? JSON.stringify(chunkKeys) : text);
      await removeChunks((chunkKey) => chunkKey.startsWith(chunkKeyPrefix) && !chunkKeys.includes(chunkKey));
    },
  };
}
