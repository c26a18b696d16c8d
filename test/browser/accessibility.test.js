import { listScenes, openScene, setColorScheme } from "../../dev/screenshots/sceneRunner";
import { findAxeViolations } from "./support/findAxeViolations";
import { findSmallControls } from "./support/findSmallControls";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

test.each(listScenes())("$name has no accessibility violation", async (scene) => {
  const page = await openScene(openApp, scene);

  const smallControls = await findSmallControls(page);
  const light = await findAxeViolations(page);
  await setColorScheme(page, "dark");
  const dark = await findAxeViolations(page);

  expect({ smallControls, light, dark }).toEqual({ smallControls: [], light: [], dark: [] });
});
