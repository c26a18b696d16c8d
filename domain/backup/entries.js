// Rules for the entries of a zip archive, each { name, sizeBytes }. None of them needs an entry's data.
import { AppError } from "../errors";
import { MANIFEST_FILE_NAME, MAX_ARCHIVE_BYTES, MAX_FILE_BYTES } from "./format";

/** Windows PowerShell 5 writes backslashes. */
const PATH_SEPARATOR = /[/\\]/;
const ABSOLUTE_PATH_PATTERN = /^([/\\]|[a-z]:)/i;
/** Files that macOS and Windows add to a directory, or to an archive of it. */
const METADATA_FILE_PATTERN = /^(\._.*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;

const getBaseName = (entry) => entry.name.split(PATH_SEPARATOR).pop();

function isContentEntry(entry) {
  const baseName = getBaseName(entry);
  return baseName !== "" && !METADATA_FILE_PATTERN.test(baseName) && !entry.name.startsWith("__MACOSX/");
}

function isOutsideArchive({ name }) {
  return ABSOLUTE_PATH_PATTERN.test(name) || name.split(PATH_SEPARATOR).includes("..");
}

export function sumSizeBytes(files) {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

/** The manifest can be inside a directory, which a computer adds when it zips an unpacked backup. */
export function findManifestEntry(entries) {
  const manifestEntry = entries.find((entry) => isContentEntry(entry) && getBaseName(entry) === MANIFEST_FILE_NAME);
  if (!manifestEntry) throw new AppError("backup/other-app", `Archive has no ${MANIFEST_FILE_NAME}`);
  return manifestEntry;
}

/** Throws backup/too-large or backup/file-too-large. */
export function assertSizeLimits(entries) {
  const totalBytes = sumSizeBytes(entries);
  if (totalBytes > MAX_ARCHIVE_BYTES) {
    throw new AppError("backup/too-large", `Unpacked size ${totalBytes} exceeds ${MAX_ARCHIVE_BYTES}`);
  }
  if (entries.some((entry) => entry.sizeBytes > MAX_FILE_BYTES)) {
    throw new AppError("backup/file-too-large", `An entry's sizeBytes exceeds ${MAX_FILE_BYTES}`);
  }
}

/**
 * Returns a Map of file name to entry, without directories and operating system metadata.
 * Throws backup/unsafe-path unless every file is in the directory of manifestEntry, and backup/damaged for a duplicate.
 */
export function indexEntries(entries, manifestEntry) {
  const directoryPath = manifestEntry.name.slice(0, -MANIFEST_FILE_NAME.length);
  const contentEntries = entries.filter(isContentEntry);
  const isInOtherDirectory = (entry) => entry.name !== directoryPath + getBaseName(entry);
  if (entries.some(isOutsideArchive) || contentEntries.some(isInOtherDirectory)) {
    throw new AppError("backup/unsafe-path", "An entry name contains a path");
  }

  const entriesByName = new Map(contentEntries.map((entry) => [getBaseName(entry), entry]));
  if (entriesByName.size !== contentEntries.length) throw new AppError("backup/damaged", "Duplicate entry name");
  return entriesByName;
}
