import { chooseBackupFile, downloadBackup, openBackupScreen } from "../../../test/browser/support/backupSteps";
import { combineSteps, pressButton } from "../steps";

const ARCHIVE_PATH = "test/fixtures/formatVersion1/backup.zip";

function removeAllImages(page) {
  return page.evaluate(async () => {
    const { mediaStore } = globalThis.shirttailDev.adapters;
    for (const imageId of await mediaStore.listIds()) await mediaStore.remove(imageId);
  });
}

function stallImageReads(page) {
  return page.evaluate(() => {
    globalThis.shirttailDev.adapters.mediaStore.get = () => new Promise(() => {});
  });
}

const createPressStep = (name) => (page) => pressButton(page, name);
const createFileStep = (filePath) => (page) => chooseBackupFile(page, filePath);

export default [
  { name: "first-use", options: { sampleData: false }, run: openBackupScreen },
  { name: "needed", run: openBackupScreen },
  { name: "working", run: combineSteps(openBackupScreen, stallImageReads, createPressStep("Back up now")) },
  { name: "saved", options: { sampleData: false }, run: combineSteps(openBackupScreen, downloadBackup) },
  { name: "absent-photos", run: combineSteps(removeAllImages, openBackupScreen) },
  { name: "saved-without-photos", run: combineSteps(removeAllImages, openBackupScreen, downloadBackup) },
  {
    name: "review",
    async run(page) {
      await openBackupScreen(page);
      const archivePath = await downloadBackup(page);
      await pressButton(page, /^OK$/);
      await removeAllImages(page);
      await chooseBackupFile(page, archivePath);
      await page.getByRole("button", { name: "Restore everything" }).waitFor();
    },
  },
  {
    name: "confirmation",
    run: combineSteps(openBackupScreen, createFileStep(ARCHIVE_PATH), createPressStep("Restore everything")),
  },
  { name: "bad-file", run: combineSteps(openBackupScreen, createFileStep("package.json")) },
];
