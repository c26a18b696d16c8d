import { reloadApp } from "../../../test/browser/support/launchPreview";
import { openStudent, openTab, pressButton, waitUntilSynced } from "../steps";

/** Overwrites the stored partition of one student with text, and restarts the app. */
async function replaceStudentPartition(page, text) {
  await page.evaluate(async (value) => {
    const { storage } = globalThis.shirttailDev.adapters;
    const partitionKey = (await storage.getAllKeys()).find((key) => key.includes("/student/"));
    await storage.setItem(partitionKey, value);
  }, text);
  await reloadApp(page);
}

/** Deletes every record of recordType on a second device with the same sync key, and waits for the deletion to show. */
async function deleteOnSecondDevice(page, recordType) {
  await page.evaluate(async (type) => {
    const { adapters, createServices } = globalThis.shirttailDev;
    const emptyStorage = {
      getItem: async () => null,
      setItem: async () => {},
      multiGet: async (keys) => keys.map((key) => [key, null]),
      multiRemove: async () => {},
      getAllKeys: async () => [],
    };
    const { store, sync, calendar } = await createServices({ ...adapters, storage: emptyStorage });
    await sync.syncNow();
    const changes = { deleted: true, ...(type === "student" && { deletedAt: calendar.getNow().toISOString() }) };
    for (const record of store.exportTables()[type]) {
      await store.edit((transaction) => transaction.update(type, record, changes));
    }
    await sync.syncNow();
  }, recordType);
  await page.getByRole("heading", { name: /was deleted/ }).waitFor();
}

export default [
  {
    name: "load",
    async run(page) {
      await page.addInitScript(() => {
        globalThis.IDBObjectStore.prototype.getAllKeys = () => {
          throw new Error("Simulated read failure");
        };
      });
      await reloadApp(page);
      await page.getByRole("button", { name: "Try again" }).waitFor();
    },
  },
  {
    name: "render",
    async run(page) {
      await openTab(page, "Settings");
      await page.evaluate(() => {
        // React logs each error that a boundary catches, and a console error fails a scene.
        console.error = () => {};
        Object.defineProperty(globalThis.shirttailDev.adapters.appInfo, "version", {
          get() {
            throw new Error("Simulated render failure");
          },
        });
      });
      await pressButton(page, "Help & Support");
      await page.getByRole("button", { name: "Try again" }).waitFor();
    },
  },
  { name: "corrupt-records", run: (page) => replaceStudentPartition(page, "{truncated") },
  { name: "newer-records", run: (page) => replaceStudentPartition(page, '{"formatVersion":99}') },
  {
    name: "student-deleted",
    async run(page) {
      await waitUntilSynced(page);
      await openTab(page, "Students");
      await openStudent(page, "Maya");
      await deleteOnSecondDevice(page, "student");
    },
  },
  {
    name: "template-deleted",
    async run(page) {
      await waitUntilSynced(page);
      await openTab(page, "Templates");
      await pressButton(page, /^Tailwheel transition/);
      await deleteOnSecondDevice(page, "template");
    },
  },
];
