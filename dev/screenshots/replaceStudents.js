import { reloadApp } from "../../test/browser/support/launchPreview";
import { createTestServices } from "../../test/support/createTestServices";
import { buildSampleTables } from "../sampleData/buildSampleTables";

/** Restarts the app in `page` with the student `descriptions` (see sampleData/students.js), dated from `today`. */
export async function replaceStudents(page, descriptions, today, instructorChanges) {
  const { adapters, services } = await createTestServices();
  const tables = buildSampleTables(descriptions, today);
  await services.store.replaceAll({ ...tables, instructor: [{ ...tables.instructor[0], ...instructorChanges }] });
  const entries = await adapters.storage.multiGet(await adapters.storage.getAllKeys());
  await page.evaluate(async (storageEntries) => {
    const { storage } = globalThis.shirttailDev.adapters;
    await storage.multiRemove(await storage.getAllKeys());
    for (const [key, value] of storageEntries) await storage.setItem(key, value);
  }, entries);
  await reloadApp(page);
}
