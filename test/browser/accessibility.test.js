import { listScenes, openScene, setColorScheme } from "../../dev/screenshots/sceneRunner";
import { findAxeViolations } from "./support/findAxeViolations";
import { findSmallControls } from "./support/findSmallControls";
import { launchPreview } from "./support/launchPreview";

let preview;

beforeAll(async () => {
  preview = await launchPreview();
});

// The scenes run concurrently, so their console errors are reported together.
afterAll(() => preview.closeApps().finally(preview.close));

test.concurrent.each(listScenes())("$name has no accessibility violation", async (scene) => {
  const page = await openScene(preview.openApp, scene);

  const smallControls = await findSmallControls(page);
  const light = await findAxeViolations(page);
  await setColorScheme(page, "dark");
  const dark = await findAxeViolations(page);
  await page.context().close();

  expect({ smallControls, light, dark }).toEqual({ smallControls: [], light: [], dark: [] });
});
