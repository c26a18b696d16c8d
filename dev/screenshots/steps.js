// Playwright steps that scenes, browser tests and the screen benchmark share.

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

/** A string `name` must match the whole accessible name. When several buttons match, presses the last one. */
export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

/** Opens the student from the Students tab, by searching, and then the section `sectionName` if given. */
export async function openStudent(page, name, sectionName) {
  await page.getByLabel("Search students").fill(name);
  await page.getByRole("button", { name }).first().click();
  if (sectionName) await openTab(page, sectionName);
}

/** Opens Settings and waits until it reports a finished sync. */
export async function waitUntilSynced(page) {
  await openTab(page, "Settings");
  await page.getByText("Up to date").waitFor();
}

/** Enters `date` (YYYY-MM-DD) in the open date picker and confirms it. */
export async function chooseDate(page, date) {
  await page.getByLabel("Type a date").fill(date);
  await pressButton(page, "Done");
}

/** Combines `steps`, each a function of the page, into one. */
export function combineSteps(...steps) {
  return async (page) => {
    for (const runStep of steps) await runStep(page);
  };
}
