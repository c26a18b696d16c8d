import { countRecordsAddedSince, countVisibleRecords } from "../../domain/backup/summary";
import { AppError } from "../../domain/errors";
import { listReferencedImageIds } from "../../domain/photos/imageIds";
import { readArchive, validateArchive } from "./archiveReader";
import { calculateSha256 } from "./calculateSha256";
import { assertNotCancelled, startPhase, waitUntilAborted } from "./progress";

/**
 * Reads backups. options is { signal, onProgress }, as startPhase describes. archive is the result of pickArchive:
 * { uri, manifest, tables, imageFiles }.
 */
export function createBackupImporter({ adapters, store, media, sync, log, cacheFiles, history }) {
  const countAddedRecords = (archive) => countRecordsAddedSince(archive.tables, store.exportTables());

  async function listMissingImageFiles({ imageFiles }) {
    const storedImageIds = new Set(await media.listStoredImageIds());
    const referencedImageIds = new Set(listReferencedImageIds(store.exportTables()));
    return imageFiles.filter(({ imageId }) => referencedImageIds.has(imageId) && !storedImageIds.has(imageId));
  }

  /** The bytes under an image id never change, so a stored image that differs, or cannot be read, is damaged. */
  async function isStoredIntact({ imageId, sha256 }) {
    const bytes = await media.getImageBytes(imageId).catch(() => null);
    return bytes !== null && (await calculateSha256(adapters, bytes)) === sha256;
  }

  function importImages(uri, imageFiles, options) {
    return readArchive(adapters, uri, async ({ readVerifiedFile }) => {
      const completeStep = startPhase("importing", imageFiles.length, options);
      for (const imageFile of imageFiles) {
        const isIntact = await isStoredIntact(imageFile);
        if (!isIntact) await media.importImage(imageFile.imageId, await readVerifiedFile(imageFile));
        await completeStep();
      }
    });
  }

  /** Pulls, so that the restore also replaces the other devices' edits, but never more than the user agreed to. */
  async function pullBeforeRestore(archive, confirmedCounts, options) {
    startPhase("syncing", 0, options);
    // On a stalled connection syncNow takes until its timeout, and Cancel must not wait for that.
    await Promise.race([sync.syncNow(), waitUntilAborted(options.signal)]);
    assertNotCancelled(options.signal);
    const addedCounts = countAddedRecords(archive);
    if (Object.keys(addedCounts).some((name) => addedCounts[name] > confirmedCounts[name])) {
      throw new AppError("backup/records-added", "Sync pulled records that the confirmation did not count");
    }
  }

  return {
    /** Opens the file picker and validates the whole file. Resolves with null when the picker is cancelled. */
    async pickArchive(options = {}) {
      const { status, uri } = await adapters.documentPicker.pickFile();
      if (status !== "picked") return null;
      await cacheFiles.trackFile("picked", uri);
      try {
        return { uri, ...(await validateArchive(adapters, uri, options)) };
      } catch (error) {
        await cacheFiles.removeFile(uri);
        throw error;
      }
    },

    /** Removes the picker's copy of the file. Call it once for each archive, restored or not. */
    closeArchive: (archive) => cacheFiles.removeFile(archive.uri),

    /** Counts the students, endorsements, documents and events that restoring archive would remove. */
    countAddedRecords,

    /** Returns { recordCounts, missingImageCount }; the latter is what importMissingImages would add. */
    async summarizeArchive(archive) {
      return {
        missingImageCount: (await listMissingImageFiles(archive)).length,
        recordCounts: countVisibleRecords(archive.tables),
      };
    },

    /**
     * Images are imported first, and no old image is removed until store.replaceAll has switched to the new records
     * in one write. An interruption therefore leaves all of the old data or all of the new.
     * confirmedCounts is the result of countAddedRecords that the user agreed to.
     */
    async restoreArchive(archive, confirmedCounts, options = {}) {
      const { uri, manifest, tables, imageFiles } = archive;
      await store.verifyRecords();
      await media.runWithoutCleanup(async () => {
        await importImages(uri, imageFiles, options);
        await pullBeforeRestore(archive, confirmedCounts, options);
        startPhase("replacing", 0, options);
        await store.replaceAll(tables, manifest.createdAt);
      });
      await history.recordArchive({ imageFiles, createdAt: manifest.createdAt });
      log.info("Backup restored", { studentCount: tables.student.length, imageCount: imageFiles.length });
    },

    /** Imports the images that current records refer to and the device lacks, and returns their count. */
    async importMissingImages(archive, options = {}) {
      const missingImageFiles = await listMissingImageFiles(archive);
      await media.runWithoutCleanup(() => importImages(archive.uri, missingImageFiles, options));
      await history.recordArchive({ imageFiles: archive.imageFiles });
      log.info("Missing images imported", { imageCount: missingImageFiles.length });
      return missingImageFiles.length;
    },
  };
}
