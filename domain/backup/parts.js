import { sumSizeBytes } from "./entries";
import { MAX_ARCHIVE_BYTES } from "./format";

/** Leaves room for the manifest, and for the metadata that a computer adds when it zips the archive again. */
const MAX_PART_BYTES = MAX_ARCHIVE_BYTES - 50_000_000;
/** jszip does not write ZIP64, without which an archive holds at most 65,535 entries. */
const MAX_PART_FILE_COUNT = 60_000;

/**
 * Returns the image files of each archive of a backup; there is always at least one. Every archive also holds all of
 * recordFiles, so each stays within the limits of a restore and can be restored alone.
 */
export function splitIntoParts(recordFiles, imageFiles) {
  const availableBytes = MAX_PART_BYTES - sumSizeBytes(recordFiles);
  const availableFileCount = MAX_PART_FILE_COUNT - recordFiles.length;
  const parts = [[]];
  let partBytes = 0;
  for (const imageFile of imageFiles) {
    if (partBytes + imageFile.sizeBytes > availableBytes || parts.at(-1).length === availableFileCount) {
      parts.push([]);
      partBytes = 0;
    }
    parts.at(-1).push(imageFile);
    partBytes += imageFile.sizeBytes;
  }
  return parts;
}
