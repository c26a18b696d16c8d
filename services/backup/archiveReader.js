import { strFromU8 } from "fflate";
import { assertSizeLimits, findManifestEntry, indexEntries } from "../../domain/backup/entries";
import { assertRecordCounts, classifyFiles, parseManifest } from "../../domain/backup/manifest";
import { createRecordValidator } from "../../domain/backup/recordValidator";
import { AppError } from "../../domain/errors";
import { tryParseJson } from "../../domain/json";
import { RECORD_TYPES } from "../../domain/records/schema";
import { calculateSha256 } from "./calculateSha256";
import { startPhase } from "./progress";
import { readZipDirectory } from "./zip/readZipDirectory";
import { readZipEntry } from "./zip/readZipEntry";

function createDamagedFileError({ name, imageId }) {
  return new AppError(imageId ? "backup/damaged-image" : "backup/damaged", `File ${name} differs from the manifest`);
}

async function readManifest(file, manifestEntry) {
  assertSizeLimits([manifestEntry]);
  const bytes = await readZipEntry(file, manifestEntry);
  if (!bytes) throw new AppError("backup/damaged", "Manifest entry does not decode");
  return parseManifest(strFromU8(bytes));
}

/** Makes every check that needs only the central directory and the manifest, so that most bad files fail at once. */
async function openArchive(adapters, file) {
  const entries = await readZipDirectory(file);
  const manifestEntry = findManifestEntry(entries);
  const manifest = await readManifest(file, manifestEntry);
  assertSizeLimits(entries);
  const entriesByName = indexEntries(entries, manifestEntry);
  const { recordFiles, imageFiles } = classifyFiles(manifest);
  for (const descriptor of [...recordFiles, ...imageFiles]) {
    const entry = entriesByName.get(descriptor.name);
    if (!entry) throw new AppError("backup/missing-file", `Archive has no entry ${descriptor.name}`);
    if (entry.sizeBytes !== descriptor.sizeBytes) throw createDamagedFileError(descriptor);
  }

  async function readVerifiedFile(descriptor) {
    const bytes = await readZipEntry(file, entriesByName.get(descriptor.name));
    if (!bytes || (await calculateSha256(adapters, bytes)) !== descriptor.sha256) {
      throw createDamagedFileError(descriptor);
    }
    return bytes;
  }

  return { manifest, recordFiles, imageFiles, readVerifiedFile };
}

/** Calls readContents({ manifest, recordFiles, imageFiles, readVerifiedFile }) on the backup at uri, then closes it. */
export async function readArchive(adapters, uri, readContents) {
  const file = await adapters.files.openFile(uri);
  try {
    return await readContents(await openArchive(adapters, file));
  } finally {
    await file.close();
  }
}

/** Verifies every file and record of the backup at uri, and returns { manifest, tables, imageFiles }. */
export function validateArchive(adapters, uri, options) {
  return readArchive(adapters, uri, async ({ manifest, recordFiles, imageFiles, readVerifiedFile }) => {
    const completeStep = startPhase("checking", recordFiles.length + imageFiles.length, options);
    const validateRecords = createRecordValidator();
    const tables = Object.fromEntries(RECORD_TYPES.map((recordType) => [recordType, []]));
    for (const recordFile of recordFiles) {
      const values = tryParseJson(strFromU8(await readVerifiedFile(recordFile)));
      tables[recordFile.recordType].push(...validateRecords(recordFile.recordType, values));
      await completeStep();
    }
    assertRecordCounts(manifest, tables);

    for (const imageFile of imageFiles) {
      await readVerifiedFile(imageFile);
      await completeStep();
    }
    return { manifest, tables, imageFiles };
  });
}
