export async function openBackupScreen(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Backup and Restore" }).click();
}

/** Presses "Back up now" and resolves with the path of the downloaded archive. */
export async function downloadBackup(page) {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Back up now" }).click();
  return (await download).path();
}

export async function chooseBackupFile(page, filePath) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a backup file" }).click();
  await (await fileChooser).setFiles(filePath);
}
