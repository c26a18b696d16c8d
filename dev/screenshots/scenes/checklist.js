import { pressButtons } from "../../../test/browser/support/instructorSteps";
import { updateDevSettings } from "../../../test/browser/support/launchPreview";
import { openStudent, pressButton } from "../steps";

/** A scene that opens the student studentName, presses each of buttonNames, and then runs finishScene if given. */
function createScene(name, studentName, buttonNames = [], finishScene) {
  async function runScene(page) {
    await openStudent(page, studentName);
    await pressButtons(page, ...buttonNames);
    await finishScene?.(page);
  }
  return { name, run: runScene };
}

const markNextItem = (page) => page.getByRole("checkbox").filter({ hasText: "Next up" }).click();

export default [
  createScene("top", "Maya"),
  createScene("marked", "Maya", [/^Next up/], markNextItem),
  createScene("gate", "Tom", [/^Next up/]),
  createScene("long-name", "Maximiliana"),
  createScene("no-template", "Noah"),
  createScene("nothing-done", "Noah", ["Assign template"], async (page) => {
    await page.getByRole("radio", { name: "Flight Review" }).click();
    await page.getByRole("radio", { name: "Done 0" }).click();
  }),
  createScene("item-sheet", "Noah", ["Assign template"], async (page) => {
    await page.getByRole("radio", { name: "Flight Review" }).click();
    await pressButton(page, "Options for Flight review sign-off");
  }),
  createScene("details", "Maya", ["Details and notes"]),
  createScene("menu", "Maya", ["More options"]),
  createScene("reassign", "Maya", ["More options", "Assign template"], (page) =>
    page.getByRole("radio", { name: "Private Pilot", exact: true }).click(),
  ),
  createScene("earlier-training", "Walt", ["More options", "Assign template"], async (page) => {
    await page.getByRole("radio", { name: "Flight Review" }).click();
    for (const name of ["Switch template", /^Regulatory, /, /^Earlier training, /]) await pressButton(page, name);
  }),
  createScene("write-failed", "Walt", [], async (page) => {
    await updateDevSettings(page, { isStorageFailing: true });
    await markNextItem(page);
  }),
];
