import * as fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import {
  buildImageBytes,
  createArchiveBytes,
  createSeededDevice,
  pickArchiveBytes,
  readDeviceData,
  replaceEntries,
  replaceManifestFields,
  replaceRecords,
} from "../../support/backupDevices";

const TEXT_BYTES = strToU8("text");
const IMAGE_NAME = "image-medical.jpg";
const DIRECTORY_HEADER_BYTES = 46;
const DIRECTORY_FIELDS = {
  flags: { offset: 8, length: 2 },
  compressionMethod: { offset: 10, length: 2 },
  compressedBytes: { offset: 20, length: 4 },
  sizeBytes: { offset: 24, length: 4 },
  headerOffset: { offset: 42, length: 4 },
};

function setDirectoryField(archiveBytes, entryName, fieldName, value) {
  const buffer = Buffer.from(archiveBytes);
  const { offset, length } = DIRECTORY_FIELDS[fieldName];
  buffer.writeUIntLE(value, buffer.lastIndexOf(entryName) - DIRECTORY_HEADER_BYTES + offset, length);
  return buffer;
}

function flipByte(archiveBytes, offset, mask = 1) {
  const buffer = Buffer.from(archiveBytes);
  buffer[offset] ^= mask;
  return buffer;
}

const corruptText = (archiveBytes, text) => flipByte(archiveBytes, Buffer.from(archiveBytes).indexOf(text));
const addEntry = (name) => (archiveBytes) => replaceEntries(archiveBytes, { [name]: TEXT_BYTES });
const changeManifest = (changes) => (archiveBytes) => replaceManifestFields(archiveBytes, changes);
const changeImageEntry = (fieldName, value) => (bytes) => setDirectoryField(bytes, IMAGE_NAME, fieldName, value);
const changeRecord = (recordType, changes) => (archiveBytes) =>
  replaceRecords(archiveBytes, recordType, ([record]) => [{ ...record, ...changes }]);

function prefixEntryNames(archiveBytes, prefix) {
  const entries = Object.entries(unzipSync(archiveBytes));
  return zipSync(Object.fromEntries(entries.map(([name, bytes]) => [prefix + name, bytes])));
}

function understateImageSize(archiveBytes) {
  const inflatedBytes = replaceEntries(archiveBytes, { [IMAGE_NAME]: new Uint8Array(5_000_000) });
  return setDirectoryField(inflatedBytes, IMAGE_NAME, "sizeBytes", buildImageBytes("medical").length);
}

/** Found from the central directory and the manifest alone. */
const STRUCTURE_CASES = [
  ["an empty file", "not-zip", () => new Uint8Array(0)],
  ["a PDF", "not-zip", () => strToU8("%PDF-1.7 ".repeat(20_000))],
  ["an archive without its last byte", "truncated", (bytes) => bytes.slice(0, -1)],
  ["the first half of an archive", "truncated", (bytes) => bytes.slice(0, bytes.length / 2)],
  ["an empty zip", "other-app", () => zipSync({})],
  ["a zip without a manifest", "other-app", () => zipSync({ "word/document.xml": TEXT_BYTES })],
  ["another app's manifest", "other-app", () => zipSync({ "manifest.json": strToU8('{"formatVersion":7}') })],
  ["a newer format", "newer-format", changeManifest({ formatVersion: 2, files: "changed" })],
  ["a manifest that is not JSON", "damaged", (bytes) => corruptText(bytes, '"createdAt"')],
  ["a manifest without a date", "damaged", changeManifest({ createdAt: null })],
  ["a manifest with a wrong image count", "damaged", changeManifest({ imageCount: 5 })],
  ["an entry in a parent directory", "unsafe-path", addEntry("../image-other.jpg")],
  ["an entry with a backslash path", "unsafe-path", addEntry("..\\image-other.jpg")],
  ["an entry with an absolute path", "unsafe-path", addEntry("/images/image-other.jpg")],
  ["an entry in a subdirectory", "unsafe-path", addEntry("images/image-other.jpg")],
  ["a backup inside a parent directory", "unsafe-path", (bytes) => prefixEntryNames(bytes, "../")],
  ["over 2 GB unpacked", "too-large", changeImageEntry("sizeBytes", 2_000_000_001)],
  ["one entry too large for memory", "file-too-large", changeImageEntry("sizeBytes", 500_000_000)],
  ["a missing image", "missing-file", (bytes) => replaceEntries(bytes, { [IMAGE_NAME]: null })],
  ["an image of another size", "damaged-image", (bytes) => replaceEntries(bytes, { [IMAGE_NAME]: TEXT_BYTES })],
  ["an encrypted archive", "unsupported-zip", (bytes) => setDirectoryField(bytes, "manifest.json", "flags", 1)],
];

const CONTENT_CASES = [
  ["an image with a flipped bit", "damaged-image", (bytes) => corruptText(bytes, "pixels of medical")],
  ["an image that inflates past its declared size", "damaged-image", understateImageSize],
  ["an image shorter than its declared size", "damaged-image", changeImageEntry("compressedBytes", 5)],
  ["an entry that runs past the end of the file", "damaged", changeImageEntry("compressedBytes", 900_000)],
  ["an entry at a wrong offset", "damaged", changeImageEntry("headerOffset", 7)],
  ["an LZMA entry", "unsupported-zip", changeImageEntry("compressionMethod", 14)],
  ["records with a flipped bit", "damaged", (bytes) => corruptText(bytes, "Prefers mornings")],
  ["a manifest with wrong record counts", "damaged", changeManifest({ recordCounts: { student: 2 } })],
  ["a date that does not exist", "invalid-record", changeRecord("endorsement", { expiresAt: "2027-02-30" })],
  ["an unknown field", "invalid-record", changeRecord("student", { nickname: "May" })],
  ["an image id with a path", "invalid-record", changeRecord("document", { imageId: "../medical" })],
  ["an event without its student", "invalid-record", changeRecord("event", { studentId: "student-2" })],
  ["an item without its template", "invalid-record", changeRecord("templateItem", { templateId: "template-2" })],
  ["an id used by two record types", "invalid-record", changeRecord("event", { id: "student-1" })],
  ["the id __proto__", "invalid-record", changeRecord("event", { id: "__proto__" })],
  ["progress with an id that is not derived", "invalid-record", changeRecord("itemProgress", { id: "progress-1" })],
  ["a second instructor id", "invalid-record", changeRecord("instructor", { id: "instructor-2" })],
  ["a deleted student without deletedAt", "invalid-record", changeRecord("student", { deleted: true })],
  ["a student over the partition limit", "invalid-record", changeRecord("student", { notes: "李".repeat(500_001) })],
  ["a record that is null", "invalid-record", (bytes) => replaceRecords(bytes, "event", () => [null])],
];

let validBytes;

beforeAll(async () => {
  validBytes = await createArchiveBytes(await createSeededDevice());
});

test.each([...STRUCTURE_CASES, ...CONTENT_CASES])(
  "rejects %s as backup/%s and changes nothing",
  async (_, errorName, corruptArchive) => {
    const device = await createSeededDevice();
    const expectedData = readDeviceData(device);
    await expect(pickArchiveBytes(device, corruptArchive(validBytes))).rejects.toMatchObject({
      code: `backup/${errorName}`,
    });
    expect(readDeviceData(device)).toEqual(expectedData);
    expect(device.adapters.files.listUris()).toEqual([]);
  },
);

test.each(STRUCTURE_CASES)("rejects %s before it reads any record or image", async (_, errorName, corruptArchive) => {
  const onProgress = jest.fn();
  await expect(
    pickArchiveBytes(await createSeededDevice(), corruptArchive(validBytes), { onProgress }),
  ).rejects.toMatchObject({ code: `backup/${errorName}` });
  expect(onProgress).not.toHaveBeenCalled();
});

test("reports an archive cut at any length as truncated", async () => {
  const device = await createSeededDevice();
  for (let length = 4; length < validBytes.length; length += 37) {
    await expect(pickArchiveBytes(device, validBytes.slice(0, length))).rejects.toMatchObject({
      code: "backup/truncated",
    });
  }
});

test("any changed byte gives a backup error or the original records", async () => {
  const device = await createSeededDevice();
  const { tables } = await pickArchiveBytes(device, validBytes);
  const property = fc.asyncProperty(
    fc.nat(validBytes.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (offset, mask) => {
      const outcome = await pickArchiveBytes(device, flipByte(validBytes, offset, mask)).then(
        (archive) => archive.tables,
        (error) => error.code?.split("/")[0],
      );
      expect(["backup", tables]).toContainEqual(outcome);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("accepts a top-level directory written with backslashes", async () => {
  const archive = await pickArchiveBytes(await createSeededDevice(), prefixEntryNames(validBytes, "My backup\\"));
  expect(archive.imageFiles).toHaveLength(4);
});
