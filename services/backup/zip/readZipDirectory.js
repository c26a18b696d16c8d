// Entries are located through the central directory (PKWARE APPNOTE 4.3.12 to 4.3.16). A front-to-back reader has to
// find the end of an entry that has a data descriptor by scanning for a signature, which JPEG data can also contain.
import { strFromU8 } from "fflate";
import { MAX_FILE_BYTES } from "../../../domain/backup/format";
import { AppError } from "../../../domain/errors";

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const MAX_COMMENT_BYTES = 0xffff;

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_SENTINEL = 0xffffffff;
/** In the order in which the ZIP64 extra field stores them. */
const ZIP64_FIELD_NAMES = ["sizeBytes", "compressedBytes", "headerOffset"];

const getUint64 = (view, offset) => view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

/** Reads exactly length bytes. Rejects with backup/damaged when the range is outside file. */
export async function readRange(file, offset, length) {
  if (offset + length > file.sizeBytes) {
    throw new AppError("backup/damaged", `Range ${offset}+${length} exceeds file size ${file.sizeBytes}`);
  }
  return file.read(offset, length);
}

export async function readView(file, offset, length) {
  const bytes = await readRange(file, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function startsWithLocalHeader(file) {
  return file.sizeBytes >= 4 && (await readView(file, 0, 4)).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
}

/** The tail of a truncated archive is image data, where the signature alone can occur by chance. */
function isEndRecord(tail, offset) {
  if (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) return false;
  const isSingleDisk = [0, ZIP64_SENTINEL].includes(tail.getUint32(offset + 4, true));
  return isSingleDisk && offset + END_RECORD_BYTES + tail.getUint16(offset + 20, true) <= tail.byteLength;
}

async function locateDirectory(file) {
  const tailBytes = Math.min(file.sizeBytes, ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.sizeBytes - tailBytes, tailBytes);
  let endOffset = tailBytes - END_RECORD_BYTES;
  while (endOffset >= 0 && !isEndRecord(tail, endOffset)) endOffset -= 1;
  if (endOffset < 0) {
    const code = (await startsWithLocalHeader(file)) ? "backup/truncated" : "backup/not-zip";
    throw new AppError(code, "End of central directory record not found");
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const endRecord = await readView(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_BYTES);
    return { sizeBytes: getUint64(endRecord, 40), offset: getUint64(endRecord, 48) };
  }
  return { sizeBytes: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };
}

/** Returns the 64-bit value of each field of entry that holds ZIP64_SENTINEL. */
function parseZip64Fields(entry, view, extraOffset, extraEndOffset) {
  let offset = extraOffset;
  while (offset + 4 <= extraEndOffset && view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  const fieldNames = ZIP64_FIELD_NAMES.filter((fieldName) => entry[fieldName] === ZIP64_SENTINEL);
  if (offset + 4 + 8 * fieldNames.length > extraEndOffset) return {};
  return Object.fromEntries(fieldNames.map((name, index) => [name, getUint64(view, offset + 4 + 8 * index)]));
}

function parseDirectoryHeader(view, offset) {
  const nameOffset = offset + DIRECTORY_HEADER_BYTES;
  if (nameOffset > view.byteLength || view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE) {
    throw new AppError("backup/damaged", `No central directory header at offset ${offset}`);
  }
  const nameBytes = view.getUint16(offset + 28, true);
  const extraOffset = nameOffset + nameBytes;
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const nextOffset = commentOffset + view.getUint16(offset + 32, true);
  if (nextOffset > view.byteLength) {
    throw new AppError("backup/damaged", `Header at offset ${offset} overruns the central directory`);
  }

  const entry = {
    name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameBytes), true),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    compressionMethod: view.getUint16(offset + 10, true),
    compressedBytes: view.getUint32(offset + 20, true),
    sizeBytes: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  return { entry: { ...entry, ...parseZip64Fields(entry, view, extraOffset, commentOffset) }, nextOffset };
}

/**
 * Returns the entries of the zip archive in file, without reading their data. Names are decoded as Latin-1, which
 * accepts a directory name in any encoding; the names of a backup's own files are ASCII.
 * Rejects with backup/not-zip, backup/truncated or backup/damaged.
 */
export async function readZipDirectory(file) {
  const { offset, sizeBytes } = await locateDirectory(file);
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError("backup/damaged", `Central directory size ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
  const view = await readView(file, offset, sizeBytes);
  const entries = [];
  let headerOffset = 0;
  while (headerOffset < sizeBytes) {
    const { entry, nextOffset } = parseDirectoryHeader(view, headerOffset);
    entries.push(entry);
    headerOffset = nextOffset;
  }
  return entries;
}
