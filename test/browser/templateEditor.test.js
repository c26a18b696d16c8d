import { openTab, pressButton } from "../../dev/screenshots/steps";
import { setUpPreview } from "./support/setUpPreview";

const LONG_PRESS_DURATION_MS = 1_000;

const openApp = setUpPreview();

async function openEditorWithItems(itemCount) {
  const page = await openApp();
  const lines = Array.from({ length: itemCount }, (_, index) => `Lesson ${index + 1}`);
  await openTab(page, "Templates");
  await pressButton(page, "Create template");
  await pressButton(page, "Paste a list");
  await page.getByLabel("One item per line").fill(lines.join("\n"));
  await pressButton(page, `Add ${itemCount} items`);
  return page;
}

function getHandle(page, title) {
  return page.getByRole("button", { name: `Move or remove ${title}`, exact: true });
}

test("reorders an item by drag in a list of 500", async () => {
  const page = await openEditorWithItems(500);
  const target = await getHandle(page, "Lesson 3").boundingBox();

  await getHandle(page, "Lesson 1").hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.75, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: /^3\. Lesson 1,/ })).toBeVisible();
});

test("opens the item menu after a slow tap on the drag handle", async () => {
  const page = await openEditorWithItems(3);
  await getHandle(page, "Lesson 2").click({ delay: LONG_PRESS_DURATION_MS });
  await expect(page.getByRole("button", { name: "Move up" })).toBeVisible();
});

test("opens the same item's menu again after a scroll", async () => {
  const page = await openEditorWithItems(20);
  await getHandle(page, "Lesson 4").click({ delay: LONG_PRESS_DURATION_MS });
  await pressButton(page, "Close");
  await getHandle(page, "Lesson 1").evaluate((element) => element.scrollIntoView());

  await getHandle(page, "Lesson 4").click({ delay: LONG_PRESS_DURATION_MS });

  await expect(page.getByRole("button", { name: "Move down" })).toBeVisible();
});
