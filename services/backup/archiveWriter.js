import { strToU8 } from "fflate";
import { assertSizeLimits } from "../../domain/backup/entries";
import { getImageFileName, getRecordsFileName, MANIFEST_FILE_NAME, RECORDS_PER_FILE } from "../../domain/backup/format";
import { createManifest } from "../../domain/backup/manifest";
import { splitIntoParts } from "../../domain/backup/parts";
import { createRecordValidator } from "../../domain/backup/recordValidator";
import { splitIntoBatches } from "../../domain/collections";
import { AppError } from "../../domain/errors";
import { listReferencedImageIds } from "../../domain/photos/imageIds";
import { RECORD_TYPES } from "../../domain/records/schema";
import { calculateSha256 } from "./calculateSha256";
import { startPhase } from "./progress";
import { writeZip } from "./zip/writeZip";

function listRecordBatches(tables) {
  return RECORD_TYPES.flatMap((recordType) =>
    splitIntoBatches(tables[recordType], RECORDS_PER_FILE).map((records, index) => ({
      recordType,
      name: getRecordsFileName(recordType, index + 1),
      records,
    })),
  );
}

/**
 * Writes backups in two passes, each of which holds one file in memory at a time. planBackup measures and hashes every
 * file, because the manifest and the split into parts depend on all of them; writePart then reads each file again.
 */
export function createArchiveWriter({ adapters, media, log }) {
  async function describeFile(name, readBytes) {
    const bytes = await readBytes();
    return { name, sizeBytes: bytes.length, sha256: await calculateSha256(adapters, bytes), readBytes };
  }

  async function readImage(imageId) {
    const bytes = await media.getImageBytes(imageId);
    if (!bytes) throw new AppError("backup/image-removed", `Image ${imageId} is no longer stored`);
    return bytes;
  }

  /** Returns null for an unreadable image, so that one bad file does not prevent every backup. */
  async function describeImage(imageId) {
    try {
      return { imageId, ...(await describeFile(getImageFileName(imageId), () => readImage(imageId))) };
    } catch (error) {
      log.warn("Unreadable image omitted from backup", { imageId, error });
      return null;
    }
  }

  return {
    /** Returns { createdAt, tables, recordFiles, parts, omittedImageIds }; parts holds each archive's image files. */
    async planBackup(tables, options) {
      const createdAt = adapters.clock.getNow().toISOString();
      const batches = listRecordBatches(tables);
      const imageIds = listReferencedImageIds(tables);
      const storedImageIds = new Set(await media.listStoredImageIds());
      const completeStep = startPhase("preparing", batches.length + imageIds.length, options);

      // The same checks as a restore, so that the app never writes a backup that it would refuse.
      const validateRecords = createRecordValidator();
      const recordFiles = [];
      for (const { recordType, name, records } of batches) {
        validateRecords(recordType, records);
        recordFiles.push(await describeFile(name, () => strToU8(JSON.stringify(records))));
        await completeStep();
      }

      const imageFiles = [];
      const omittedImageIds = [];
      for (const imageId of imageIds) {
        const imageFile = storedImageIds.has(imageId) ? await describeImage(imageId) : null;
        if (imageFile) imageFiles.push(imageFile);
        else omittedImageIds.push(imageId);
        await completeStep();
      }
      return { createdAt, tables, recordFiles, parts: splitIntoParts(recordFiles, imageFiles), omittedImageIds };
    },

    /** Writes archive partNumber of plan, counted from 1, to outputFile. */
    async writePart({ plan, partNumber, outputFile }, options) {
      const { createdAt, tables, recordFiles, parts, omittedImageIds } = plan;
      const imageFiles = parts[partNumber - 1];
      const manifest = createManifest({
        appVersion: adapters.appInfo.version,
        createdAt,
        partNumber,
        partCount: parts.length,
        omittedImageCount: omittedImageIds.length,
        tables,
        recordFiles,
        imageFiles,
      });
      const manifestBytes = strToU8(JSON.stringify(manifest, null, 2));
      const manifestFile = {
        name: MANIFEST_FILE_NAME,
        sizeBytes: manifestBytes.length,
        readBytes: () => manifestBytes,
      };
      const files = [manifestFile, ...recordFiles, ...imageFiles];
      assertSizeLimits(files);

      const completeStep = startPhase("writing", files.length, options);
      const entries = files.map((file) => ({ name: file.name, readBytes: () => completeStep().then(file.readBytes) }));
      await writeZip({ entries, modifiedAt: new Date(createdAt), outputFile });
    },
  };
}
