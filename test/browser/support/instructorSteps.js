import { chooseDate, pressButton } from "../../../dev/screenshots/steps";
import { reloadApp } from "./launchPreview";

export function enterText(page, label, text) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

export function pressRadio(page, name) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await pressButton(page, name);
}

export async function enterDate(page, label, date) {
  await pressButton(page, new RegExp(`^${label},`));
  await chooseDate(page, date);
}

/** Confirms the open endorsement editor, and returns to the screen on which issuing began. */
export async function issueEndorsements(page) {
  await pressButtons(page, /^Issue( \d endorsements)?$/, "Issue and lock");
  await page.getByRole("button", { name: "Save PDF" }).first().waitFor();
  await pressButton(page, "Back");
}

/** Restarts the app with its stored data at the local date and time `now`. */
export async function relaunchAt(page, now) {
  await page.evaluate((localTime) => {
    const options = JSON.parse(new URLSearchParams(globalThis.location.search).get("options"));
    options.settings.clockOffsetMs = Date.parse(localTime) - Date.now();
    globalThis.history.replaceState(null, "", `?${new URLSearchParams({ options: JSON.stringify(options) })}`);
  }, now);
  await reloadApp(page);
}
