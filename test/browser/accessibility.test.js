import { listScenes, openScene, setColorScheme } from "../../dev/screenshots/sceneRunner";
import { findAxeViolations } from "./support/findAxeViolations";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

test.each(listScenes())("$name has no axe-core violation in either theme", async (scene) => {
  const page = await openScene(openApp, scene);

  const light = await findAxeViolations(page);
  await setColorScheme(page, "dark");
  const dark = await findAxeViolations(page);

  expect({ light, dark }).toEqual({ light: [], dark: [] });
});
