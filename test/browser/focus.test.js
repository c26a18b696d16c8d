import { openStudent, pressButton } from "../../dev/screenshots/steps";
import { setUpPreview } from "./support/setUpPreview";

const TAB_PRESS_COUNT = 20;

const openApp = setUpPreview();

/** Tabs through the page; resolves with the name of each dialog that received focus, and "page" for anything else. */
async function listFocusedLayerNames(page) {
  const layerNames = new Set();
  for (let pressCount = 0; pressCount < TAB_PRESS_COUNT; pressCount += 1) {
    await page.keyboard.press("Tab");
    const [layerName] = await page
      .locator(":focus")
      .evaluateAll((elements) => elements.map((element) => element.closest('[role="dialog"]')?.ariaLabel ?? "page"));
    if (layerName) layerNames.add(layerName);
  }
  return [...layerNames];
}

async function openStudentMenu() {
  const page = await openApp({ sampleData: true });
  await openStudent(page, "Noah Kim");
  await pressButton(page, "More options");
  return page;
}

test("focus stays inside an open sheet", async () => {
  const page = await openStudentMenu();

  expect(await listFocusedLayerNames(page)).toEqual(["Noah Kim"]);
});

test("focus stays inside an open dialog", async () => {
  const page = await openStudentMenu();
  await pressButton(page, "Delete student");

  expect(await listFocusedLayerNames(page)).toEqual([expect.stringMatching(/^Delete Noah/)]);
});

test("focus stays inside the upper of two sheets", async () => {
  const page = await openApp({ sampleData: true });
  await openStudent(page, "Noah Kim", "Documents");
  await pressButton(page, "Add document");
  await pressButton(page, /^Valid through/);

  expect(await listFocusedLayerNames(page)).toEqual([expect.stringMatching(/^Valid through/)]);
});

test("the page takes focus again when the sheet closes", async () => {
  const page = await openStudentMenu();
  await pressButton(page, "Close");

  expect(await listFocusedLayerNames(page)).toEqual(["page"]);
});
