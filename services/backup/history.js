import { countVisibleRecords, describeImages } from "../../domain/backup/summary";
import { findLatestDate } from "../../domain/dateOrder";
import { tryParseJson } from "../../domain/json";
import { listReferencedImageIds } from "../../domain/photos/imageIds";
import { createEmitter } from "../emitter";

/** A file rather than a preference, because imageIds grows with the photo count and is not needed at launch. */
const HISTORY_FILE_NAME = "backup-history.json";
const EMPTY_HISTORY = { lastBackupAt: null, imageIds: [] };

/** Remembers when this device's records were last in a backup, and which of its images are in one. */
export function createBackupHistory({ adapters: { files }, store, media, log }) {
  const emitter = createEmitter();

  async function readHistory() {
    return { ...EMPTY_HISTORY, ...tryParseJson(await files.readTextFile(HISTORY_FILE_NAME)) };
  }

  return {
    subscribe: emitter.subscribe,

    /**
     * createdAt is omitted when the archive's records are not this device's.
     * Never rejects: the archive exists either way, and a lost entry only understates what is backed up.
     */
    async recordArchive({ imageFiles, createdAt }) {
      try {
        const history = await readHistory();
        const savedImageIds = new Set([...history.imageIds, ...imageFiles.map((file) => file.imageId)]);
        const imageIds = (await media.listStoredImageIds()).filter((imageId) => savedImageIds.has(imageId));
        const lastBackupAt = findLatestDate([history.lastBackupAt, createdAt]);
        await files.writeTextFile(HISTORY_FILE_NAME, JSON.stringify({ lastBackupAt, imageIds }));
      } catch (error) {
        log.warn("Writing backup history failed", { error });
      }
      emitter.emit();
    },

    /**
     * Returns { lastBackupAt, recordCounts, imageCount, unsavedImageCount, absentImages }. absentImages describes the
     * images that records refer to and that are not stored on this device.
     */
    async getStatus() {
      const [history, storedImageIdList] = await Promise.all([readHistory(), media.listStoredImageIds()]);
      const storedImageIds = new Set(storedImageIdList);
      const savedImageIds = new Set(history.imageIds);
      const tables = store.exportTables();
      const referencedImageIds = listReferencedImageIds(tables);
      const presentImageIds = referencedImageIds.filter((imageId) => storedImageIds.has(imageId));
      const absentImageIds = referencedImageIds.filter((imageId) => !storedImageIds.has(imageId));
      return {
        lastBackupAt: history.lastBackupAt,
        recordCounts: countVisibleRecords(tables),
        imageCount: presentImageIds.length,
        unsavedImageCount: presentImageIds.filter((imageId) => !savedImageIds.has(imageId)).length,
        absentImages: describeImages(tables, absentImageIds),
      };
    },
  };
}
