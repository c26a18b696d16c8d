import { screen } from "@testing-library/react-native";
import { RESTORE_ERROR_MESSAGES } from "../../app/screens/backup/errorMessages";
import * as partsModule from "../../domain/backup/parts";
import { createArchiveBytes, createSeededDevice } from "../support/backupDevices";
import { buildEndorsement, buildStudent } from "../support/builders";
import { seedStore } from "../support/createTestServices";
import { pressButton, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

async function openBackupScreen({ adapters }) {
  const app = await renderApp({ adapters });
  await pressTab("Settings");
  await pressButton(/Backup and Restore/);
  return app;
}

async function chooseBackupFile({ adapters }, archiveBytes) {
  adapters.documentPicker.setNextFile(archiveBytes);
  await pressButton(/Choose a backup file/);
}

/** Opens the restore confirmation on a device that has one student and two endorsements more than the backup. */
async function openRestoreConfirmation() {
  const device = await createSeededDevice();
  const archiveBytes = await createArchiveBytes(device);
  await seedStore(device.services.store, {
    students: [buildStudent({ id: "student-2" })],
    endorsements: [buildEndorsement(), buildEndorsement()],
  });
  const app = await openBackupScreen(device);
  await chooseBackupFile(app, archiveBytes);
  await pressButton("Restore everything");
  return app;
}

test("Settings counts the photos that are not in a backup, then shows the backup's date", async () => {
  await renderApp(await createSeededDevice());
  await pressTab("Settings");
  await pressButton(/4 photos are not in a backup/);
  await pressButton("Back up now");
  await screen.findByText("Backup saved");
  await pressButton("Back");
  expect(await screen.findByText("Last backup Mar 1, 2027")).toBeOnTheScreen();
  expect(screen.queryByText(/not in a backup/)).toBeNull();
});

test("a cancelled share is reported as not saved", async () => {
  const { adapters } = await openBackupScreen(await createSeededDevice());
  adapters.share.setNextResult("cancelled");
  await pressButton("Back up now");
  expect(await screen.findByText("Backup not saved")).toBeOnTheScreen();
  expect(screen.getByText("No backup yet")).toBeOnTheScreen();
});

test("the screen stays awake only while a backup runs", async () => {
  const { adapters } = await openBackupScreen(await createSeededDevice());
  adapters.mediaStore.setDelay(300);
  await pressButton("Back up now");
  expect(adapters.keepAwake.isActive()).toBe(true);
  adapters.mediaStore.setDelay(0);
  await screen.findByText("Backup saved");
  expect(adapters.keepAwake.isActive()).toBe(false);
});

test("Cancel stops a backup in progress", async () => {
  const { adapters } = await openBackupScreen(await createSeededDevice());
  adapters.mediaStore.setDelay(300);
  await pressButton("Back up now");
  await screen.findByRole("progressbar", { name: "Gathering records and photos" });
  await pressButton("Cancel");
  await screen.findByRole("button", { name: "Back up now" });
  expect(adapters.share.sharedFiles).toEqual([]);
});

test("a finished backup names the photos that it left out", async () => {
  await openBackupScreen(await createSeededDevice({ imageIds: ["portrait", "signed-copy", "signature"] }));
  await pressButton("Back up now");
  expect(await screen.findByText("Backup saved without 1 photo")).toBeOnTheScreen();
  expect(screen.getByText(/Maya Okafor • Medical/)).toBeOnTheScreen();
});

test("a backup that needs two files shares them one after the other", async () => {
  jest.spyOn(partsModule, "splitIntoParts").mockImplementationOnce((_, files) => [files.slice(0, 2), files.slice(2)]);
  const { adapters } = await openBackupScreen(await createSeededDevice());
  await pressButton("Back up now");
  await pressButton("Save part 2");
  await screen.findByText("Backup saved");
  expect(adapters.share.sharedFiles).toHaveLength(2);
});

test("a truncated file gets its own message", async () => {
  const device = await createSeededDevice();
  const archiveBytes = await createArchiveBytes(device);
  await chooseBackupFile(await openBackupScreen(device), archiveBytes.slice(0, 500));
  expect(await screen.findByText("This backup is incomplete")).toBeOnTheScreen();
});

test("no two restore errors share a title", () => {
  const titles = Object.values(RESTORE_ERROR_MESSAGES).map(({ title }) => title);
  expect([...new Set(titles)]).toEqual(titles);
});

test("the confirmation counts what was added since the backup and mentions synced devices", async () => {
  await openRestoreConfirmation();
  expect(screen.getByText(/synced devices change too.*removes 1 student and 2 endorsements/s)).toBeOnTheScreen();
});

test("Back up first shares a backup and asks again without restoring", async () => {
  const { adapters, services } = await openRestoreConfirmation();
  await pressButton("Back up first");
  await screen.findByText("Backup saved. Replace your records?");
  expect(adapters.share.sharedFiles).toHaveLength(2);
  expect(services.store.listStudentRecords()).toHaveLength(2);
});

test("the confirmation warns when Back up first was not saved", async () => {
  const { adapters } = await openRestoreConfirmation();
  adapters.share.setNextResult("cancelled");
  await pressButton("Back up first");
  expect(await screen.findByText("Backup not saved. Replace anyway?")).toBeOnTheScreen();
});

test("Add missing photos only clears the list of photos on another device", async () => {
  const archiveBytes = await createArchiveBytes(await createSeededDevice());
  const app = await openBackupScreen(await createSeededDevice({ imageIds: [] }));
  await screen.findByText(/4 photos are on another device/);
  await chooseBackupFile(app, archiveBytes);
  await pressButton("Add missing photos only");
  expect(await screen.findByText("Added 4 photos")).toBeOnTheScreen();
  expect(screen.queryByText(/on another device/)).toBeNull();
});
