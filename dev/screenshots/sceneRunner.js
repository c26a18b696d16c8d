import { readdirSync } from "node:fs";
import path from "node:path";

const SCENE_DIRECTORY = path.resolve("dev/screenshots/scenes");
const QUIET_PERIOD_MS = 150;
const IDLE_TIMEOUT_MS = 2000;

/** Returns the scenes of every file in scenes/, each named `<file name>-<scene name>`. */
export function listScenes() {
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
    const featureName = path.basename(fileName, ".js");
    const scenes = require(`./scenes/${featureName}.js`).default;
    return scenes.map((scene) => ({ ...scene, name: `${featureName}-${scene.name}` }));
  });
}

/** Resolves once the DOM has not changed for QUIET_PERIOD_MS, or after IDLE_TIMEOUT_MS under an endless animation. */
export async function waitUntilIdle(page) {
  const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
  let previousHtml;
  let html = await page.innerHTML("body");
  while (html !== previousHtml && Date.now() < deadlineMs) {
    await page.waitForTimeout(QUIET_PERIOD_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    previousHtml = html;
    html = await page.innerHTML("body");
  }
}

/** Launches the app, with sample data unless the scene's options say otherwise, and runs the scene's steps. */
export async function openScene(openApp, scene, extraOptions) {
  const page = await openApp({ sampleData: true, ...scene.options, ...extraOptions });
  await scene.run?.(page);
  await waitUntilIdle(page);
  return page;
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
}
