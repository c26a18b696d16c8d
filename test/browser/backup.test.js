import { openTab, pressButton } from "../../dev/screenshots/steps";
import { chooseBackupFile, downloadBackup, openBackupScreen } from "./support/backupSteps";
import { reloadApp } from "./support/launchPreview";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

test("a backup of one device restores on a fresh one, and survives a restart", async () => {
  const sourcePage = await openApp({ sampleData: true });
  await openBackupScreen(sourcePage);
  const archivePath = await downloadBackup(sourcePage);

  const page = await openApp();
  await openBackupScreen(page);
  await chooseBackupFile(page, archivePath);
  await pressButton(page, "Restore everything");
  await pressButton(page, "Replace my records");
  await expect(page.getByText("Every photo on this device is in a backup")).toBeVisible();

  await reloadApp(page);
  await openTab(page, "Students");
  await expect(page.getByText("Maya Okafor")).toBeVisible();
});
