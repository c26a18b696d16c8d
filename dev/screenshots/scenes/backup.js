import { chooseBackupFile, downloadBackup, openBackupScreen } from "../../../test/browser/support/backupSteps";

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

const pressButton = (name) => (page) => page.getByRole("button", { name }).click();
const chooseFile = (filePath) => (page) => chooseBackupFile(page, filePath);

function runSteps(...steps) {
  return async (page) => {
    for (const runStep of steps) await runStep(page);
  };
}

export default [
  { name: "first-use", options: { sampleData: false }, run: openBackupScreen },
  { name: "needed", run: openBackupScreen },
  { name: "working", run: runSteps(openBackupScreen, stallImageReads, pressButton("Back up now")) },
  { name: "saved", run: runSteps(openBackupScreen, downloadBackup) },
  { name: "absent-photos", run: runSteps(removeAllImages, openBackupScreen) },
  { name: "saved-without-photos", run: runSteps(removeAllImages, openBackupScreen, downloadBackup) },
  {
    name: "review",
    async run(page) {
      await openBackupScreen(page);
      const archivePath = await downloadBackup(page);
      await removeAllImages(page);
      await chooseBackupFile(page, archivePath);
      await page.getByRole("button", { name: "Restore everything" }).waitFor();
    },
  },
  {
    name: "confirmation",
    run: runSteps(openBackupScreen, chooseFile(ARCHIVE_PATH), pressButton("Restore everything")),
  },
  { name: "bad-file", run: runSteps(openBackupScreen, chooseFile("package.json")) },
];
