export async function openBackupScreen(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Backup and Restore" }).click();
}

/** Presses "Back up now" and resolves with the path of the downloaded archive. */
export async function downloadBackup(page) {
  const button = page.getByRole("button", { name: "Back up now" });
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  return download.path();
}

export async function chooseBackupFile(page, filePath) {
  const button = page.getByRole("button", { name: "Choose a backup file" });
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
  await fileChooser.setFiles(filePath);
}
