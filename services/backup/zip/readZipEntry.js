import { UnzipInflate, UnzipPassThrough } from "fflate";
import { AppError } from "../../../domain/errors";
import { LOCAL_HEADER_SIGNATURE, readRange, readView } from "./readZipDirectory";

const LOCAL_HEADER_BYTES = 30;

const DECODERS = {
  [UnzipPassThrough.compression]: { Decoder: UnzipPassThrough, chunkBytes: 1024 * 1024 },
  // Deflate expands at most 1,032 times, so an entry that understates its size is caught within 34 MB.
  [UnzipInflate.compression]: { Decoder: UnzipInflate, chunkBytes: 32 * 1024 },
};

async function findDataOffset(file, { headerOffset }) {
  const header = await readView(file, headerOffset, LOCAL_HEADER_BYTES);
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw new AppError("backup/damaged", `No local header at offset ${headerOffset}`);
  }
  return headerOffset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
}

/**
 * Streams one entry of readZipDirectory through its decoder. The caller must bound entry.sizeBytes.
 * Returns null when the data does not decode to exactly entry.sizeBytes.
 * Rejects with backup/unsupported-zip for encryption or a method other than store and deflate.
 */
export async function readZipEntry(file, entry) {
  const { compressionMethod, compressedBytes, isEncrypted, sizeBytes } = entry;
  if (isEncrypted || !DECODERS[compressionMethod]) {
    const message = `Unsupported entry: compressionMethod ${compressionMethod}, isEncrypted ${isEncrypted}`;
    throw new AppError("backup/unsupported-zip", message);
  }
  const { Decoder, chunkBytes } = DECODERS[compressionMethod];
  const dataOffset = await findDataOffset(file, entry);

  const output = new Uint8Array(sizeBytes);
  let decodedBytes = 0;
  let isCorrupt = false;
  const decoder = new Decoder();
  decoder.ondata = (error, chunk) => {
    isCorrupt ||= Boolean(error) || decodedBytes + chunk.length > sizeBytes;
    if (isCorrupt) return;
    output.set(chunk, decodedBytes);
    decodedBytes += chunk.length;
  };

  for (let offset = 0; offset < compressedBytes && !isCorrupt; offset += chunkBytes) {
    const length = Math.min(chunkBytes, compressedBytes - offset);
    decoder.push(await readRange(file, dataOffset + offset, length), offset + length === compressedBytes);
  }
  return isCorrupt || decodedBytes !== sizeBytes ? null : output;
}
