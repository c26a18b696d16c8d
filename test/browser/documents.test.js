import { openStudent, pressButton } from "../../dev/screenshots/steps";
import { reloadApp } from "./support/launchPreview";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

/** Moves two touch points apart from the middle of the screen. */
async function pinchOut(page) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset) => [-offset, offset].map((dx, id) => ({ id, x: 195 + dx, y: 350 }));
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(30) });
  for (let offset = 40; offset <= 150; offset += 10) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getTouchPoints(offset) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a photographed document opens after a restart and zooms with a pinch", async () => {
  const page = await openApp({ sampleData: true });
  await openStudent(page, "Noah", "Documents");
  for (const name of ["Add document", "Take photo", "Shutter", "Save"]) await pressButton(page, name);
  await expect(page.getByText("Document saved")).toBeVisible();

  await reloadApp(page);
  await openStudent(page, "Noah", "Documents");
  await pressButton(page, /^Medical,/);
  await expect(page.getByText("100%")).toBeVisible();
  await pinchOut(page);

  await expect(page.getByRole("button", { name: "Pan left" })).toBeVisible();
});
