// docs/data-formats.md describes the archive, and the rule for changing it.
import { RECORD_TYPES } from "../records/schema";

export const BACKUP_FORMAT = "shirttail-backup";
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = "manifest.json";

/** The unpacked size of one archive. */
export const MAX_ARCHIVE_BYTES = 2_000_000_000;
/** The unpacked size of one file, which is held in memory whole while it is hashed. */
export const MAX_FILE_BYTES = 64_000_000;
/** Bounds the time for which serializing or validating one records file blocks the UI. */
export const RECORDS_PER_FILE = 250;

const RECORDS_FILE_PATTERN = /^records-(\w+)-\d+\.json$/;
const IMAGE_FILE_PATTERN = /^image-([\w-]{1,200})\.jpg$/;

export function getRecordsFileName(recordType, fileNumber) {
  return `records-${recordType}-${fileNumber}.json`;
}

export function getImageFileName(imageId) {
  return `image-${imageId}.jpg`;
}

/** Returns { recordType } or { imageId }; null for any other fileName. */
export function parseFileName(fileName) {
  const [, recordType] = fileName.match(RECORDS_FILE_PATTERN) ?? [];
  if (RECORD_TYPES.includes(recordType)) return { recordType };
  const [, imageId] = fileName.match(IMAGE_FILE_PATTERN) ?? [];
  return imageId ? { imageId } : null;
}

/** Examples: "Shirttail-backup-2027-03-01.zip", "Shirttail-backup-2027-03-01-part-2-of-3.zip". */
export function getArchiveFileName(date, partNumber, partCount) {
  const partSuffix = partCount > 1 ? `-part-${partNumber}-of-${partCount}` : "";
  return `Shirttail-backup-${date}${partSuffix}.zip`;
}
