import { AppError } from "../errors";
import { INSTANT, isObject, isString } from "../records/fieldTypes";
import { RECORD_TYPES } from "../records/schema";
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, parseFileName } from "./format";

const SHA256_PATTERN = /^[0-9a-f]{64}$/;

const isCount = (value) => Number.isInteger(value) && value >= 0;
const isPositiveInteger = (value) => Number.isInteger(value) && value > 0;

function isFileDescriptor(file) {
  return isObject(file) && isString(file.name) && isCount(file.sizeBytes) && SHA256_PATTERN.test(file.sha256);
}

const FIELD_VALIDATORS = {
  formatVersion: isPositiveInteger,
  createdAt: INSTANT.isValid,
  partNumber: isPositiveInteger,
  partCount: isPositiveInteger,
  recordCounts: isObject,
  imageCount: isCount,
  omittedImageCount: isCount,
  files: (files) => Array.isArray(files) && files.every(isFileDescriptor),
};

function countRecords(tables) {
  return Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType, tables[recordType].length]));
}

/** details is { appVersion, createdAt, partNumber, partCount, omittedImageCount }. */
export function createManifest({ tables, recordFiles, imageFiles, ...details }) {
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    ...details,
    recordCounts: countRecords(tables),
    imageCount: imageFiles.length,
    files: [...recordFiles, ...imageFiles].map(({ name, sizeBytes, sha256 }) => ({ name, sizeBytes, sha256 })),
  };
}

function parseManifestJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code = text.includes(BACKUP_FORMAT) ? "backup/damaged" : "backup/other-app";
    throw new AppError(code, "Manifest is not valid JSON", { cause });
  }
}

/** Throws backup/other-app, backup/newer-format or backup/damaged. */
export function parseManifest(text) {
  const manifest = parseManifestJson(text);
  if (manifest?.format !== BACKUP_FORMAT) {
    throw new AppError("backup/other-app", `Manifest format is not ${BACKUP_FORMAT}`);
  }
  const { formatVersion } = manifest;
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `Unsupported backup formatVersion ${formatVersion}; expected <= ${BACKUP_FORMAT_VERSION}`;
    throw new AppError("backup/newer-format", message);
  }
  for (const [fieldName, isValid] of Object.entries(FIELD_VALIDATORS)) {
    if (!isValid(manifest[fieldName])) throw new AppError("backup/damaged", `Invalid manifest field ${fieldName}`);
  }
  return manifest;
}

/**
 * Returns manifest.files as { recordFiles, imageFiles }, each with its recordType or imageId. recordFiles is in the
 * order of RECORD_TYPES, so parents precede their children. Throws backup/damaged.
 */
export function classifyFiles(manifest) {
  const files = manifest.files.map(({ name, sizeBytes, sha256 }) => ({
    name,
    sizeBytes,
    sha256,
    ...parseFileName(name),
  }));
  const recordFiles = RECORD_TYPES.flatMap((recordType) => files.filter((file) => file.recordType === recordType));
  const imageFiles = files.filter((file) => file.imageId);

  const knownNames = new Set([...recordFiles, ...imageFiles].map((file) => file.name));
  if (knownNames.size !== files.length) {
    throw new AppError("backup/damaged", "Manifest lists an unknown or duplicate file name");
  }
  if (imageFiles.length !== manifest.imageCount) {
    throw new AppError("backup/damaged", `Manifest lists ${imageFiles.length} images; expected ${manifest.imageCount}`);
  }
  return { recordFiles, imageFiles };
}

/** Throws backup/damaged unless tables has the record counts that manifest states. */
export function assertRecordCounts(manifest, tables) {
  for (const [recordType, recordCount] of Object.entries(countRecords(tables))) {
    const expectedCount = manifest.recordCounts[recordType] ?? 0;
    if (recordCount !== expectedCount) {
      throw new AppError("backup/damaged", `Found ${recordCount} ${recordType} records; expected ${expectedCount}`);
    }
  }
}
