import { openStudent, openTab, pressButton } from "../../dev/screenshots/steps";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();
const NAVIGATION_BAR_HEIGHT = 52;

async function openScrolledChecklist() {
  const page = await openApp({ sampleData: true });
  await openStudent(page, "Tom");
  await pressButton(page, /^Next up/);
  // The second heading is the one in the navigation bar.
  await page.getByRole("heading", { name: "Tom Varga" }).nth(1).waitFor();
  await page.getByRole("checkbox", { name: "Stage 1 check" }).hover();
  return page;
}

test("mounts only the checklist rows near the viewport", async () => {
  const page = await openScrolledChecklist();

  // The expanded Flight category has 54 items.
  expect(await page.getByRole("checkbox").count()).toBeLessThan(35);
});

test("keeps the section bar under the navigation bar when the section changes", async () => {
  const page = await openScrolledChecklist();

  await openTab(page, "Events");

  await expect(page.getByText("No events yet")).toBeVisible();
  expect((await page.getByRole("tab", { name: "Events" }).boundingBox()).y).toBe(NAVIGATION_BAR_HEIGHT);
});

test("scrolls the checklist from a point on the header", async () => {
  const page = await openApp({ sampleData: true });
  await openStudent(page, "Tom");
  const { x, y } = await page.getByRole("heading", { name: "Tom Varga" }).boundingBox();
  await page.getByRole("checkbox").first().waitFor();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.wheel(0, 400);

  await expect(page.getByRole("heading", { name: "Tom Varga" }).nth(1)).toBeVisible();
});
