import { createHash } from "node:crypto";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import {
  buildDocument,
  buildEndorsement,
  buildEvent,
  buildInstructor,
  buildItemProgress,
  buildStudent,
  buildTemplate,
} from "./builders";
import { createTestServices } from "./createTestServices";

export const IMAGE_IDS = ["portrait", "medical", "signed-copy", "signature"];

/** The local header, data descriptor, directory header and end record signatures of the zip format. */
const ZIP_SIGNATURES = "PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06";

/** Returns bytes that are distinct for imageId, and that contain every zip signature as real JPEG data can. */
export function buildImageBytes(imageId) {
  return Uint8Array.from(Buffer.from(`\xff\xd8\xff${ZIP_SIGNATURES}pixels of ${imageId}\xff\xd9`, "latin1"));
}

/** Returns a seed whose records refer to IMAGE_IDS. */
export function buildBackupSeed() {
  const template = buildTemplate({ itemCount: 4 });
  return {
    instructor: buildInstructor({ signatureImageId: "signature" }),
    templates: [template],
    students: [buildStudent({ photoId: "portrait", templateId: template.id, notes: "Prefers mornings ✈️ 李" })],
    itemProgress: [buildItemProgress(template.items[0], { note: "Good radio work" })],
    endorsements: [buildEndorsement({ imageIds: ["signed-copy"] })],
    documents: [buildDocument({ imageId: "medical", expiresAt: "2031-01-31" })],
    events: [buildEvent({ examiner: "R. Santos" })],
  };
}

export function addImages(adapters, imageIds) {
  imageIds.forEach((imageId) => adapters.mediaStore.images.set(imageId, buildImageBytes(imageId)));
}

/** Returns a device, { adapters, services }, with the records of seed and an image for each of imageIds. */
export async function createSeededDevice({ seed = buildBackupSeed(), imageIds = IMAGE_IDS, adapters } = {}) {
  const device = await createTestServices({ adapters, seed });
  addImages(device.adapters, imageIds);
  return device;
}

/** Returns the visible records and the images of device, for comparison. Thumbnails are a cache, and are excluded. */
export function readDeviceData({ adapters, services: { store } }) {
  const images = [...adapters.mediaStore.images].filter(([imageId]) => !imageId.endsWith("_thumbnail"));
  return {
    instructor: store.getInstructor(),
    wordings: store.listOwnWordings(),
    templates: store.listOwnTemplates(),
    students: store.listStudentRecords(),
    images: Object.fromEntries(images.map(([imageId, bytes]) => [imageId, [...bytes]])),
  };
}

export async function createArchiveBytes({ adapters, services }) {
  await services.backup.createBackup();
  return adapters.share.sharedFiles.at(-1).bytes;
}

export function pickArchiveBytes({ adapters, services }, archiveBytes, options) {
  adapters.documentPicker.setNextFile(archiveBytes);
  return services.backup.pickArchive(options);
}

export function confirmAndRestore({ services: { backup } }, archive, options) {
  return backup.restoreArchive(archive, backup.countAddedRecords(archive), options);
}

export async function restoreArchiveBytes(device, archiveBytes, options) {
  return confirmAndRestore(device, await pickArchiveBytes(device, archiveBytes, options), options);
}

export function readJsonEntry(archiveBytes, name) {
  return JSON.parse(strFromU8(unzipSync(archiveBytes)[name]));
}

/** Returns the archive with changedEntries, bytes by name, added or replaced. null removes an entry. */
export function replaceEntries(archiveBytes, changedEntries) {
  const entries = Object.entries({ ...unzipSync(archiveBytes), ...changedEntries });
  return zipSync(Object.fromEntries(entries.filter(([, bytes]) => bytes !== null)));
}

export function replaceManifestFields(archiveBytes, changes) {
  const manifest = { ...readJsonEntry(archiveBytes, "manifest.json"), ...changes };
  return replaceEntries(archiveBytes, { "manifest.json": strToU8(JSON.stringify(manifest)) });
}

/** Returns the archive with transformRecords applied to one table, and with a manifest that matches the result. */
export function replaceRecords(archiveBytes, recordType, transformRecords) {
  const name = `records-${recordType}-1.json`;
  const records = transformRecords(readJsonEntry(archiveBytes, name));
  const bytes = strToU8(JSON.stringify(records));
  const descriptor = { name, sizeBytes: bytes.length, sha256: createHash("sha256").update(bytes).digest("hex") };
  const { files, recordCounts } = readJsonEntry(archiveBytes, "manifest.json");
  return replaceManifestFields(replaceEntries(archiveBytes, { [name]: bytes }), {
    files: files.map((file) => (file.name === name ? descriptor : file)),
    recordCounts: { ...recordCounts, [recordType]: records.length },
  });
}

/** Returns options that abort an operation when it reports progress in phase. */
export function createCancellingOptions(phase) {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (progress) => progress.phase === phase && controller.abort() };
}
