// Entry point of `npm run screenshots`.
import path from "node:path";
import { parseArgs } from "node:util";
import buildPreview from "../../test/browser/support/buildPreview";
import { findAxeViolations } from "../../test/browser/support/findAxeViolations";
import { findSmallControls } from "../../test/browser/support/findSmallControls";
import { launchPreview, VIEWPORTS } from "../../test/browser/support/launchPreview";
import { listScenes, openScene, setColorScheme } from "./sceneRunner";

const OUTPUT_DIRECTORY = path.resolve("build/screenshots");

const { values: options } = parseArgs({
  options: {
    only: { type: "string", default: "" },
    widths: { type: "string", default: Object.keys(VIEWPORTS).join(",") },
    themes: { type: "string", default: "light,dark" },
    scale: { type: "string", default: "1" },
    "font-scale": { type: "string" },
    axe: { type: "boolean", default: false },
  },
});

function reportFailure(message) {
  console.error(`FAILED ${message}`);
  process.exitCode = 1;
}

async function captureScene(preview, scene, width) {
  const fontScale = options["font-scale"] && Number(options["font-scale"]);
  const page = await openScene(preview.openApp, scene, { width, fontScale, deviceScaleFactor: Number(options.scale) });
  for (const theme of options.themes.split(",")) {
    const fileName = `${scene.name}-${width}-${theme}${fontScale ? `-text${fontScale * 100}` : ""}.png`;
    await setColorScheme(page, theme);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    console.log(fileName);
    if (options.axe) (await findAxeViolations(page)).forEach((violation) => reportFailure(violation));
  }
  if (options.axe) (await findSmallControls(page)).forEach((violation) => reportFailure(violation));
}

async function captureScenes() {
  const namePrefixes = options.only.split(",");
  const scenes = listScenes().filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
  const widths = options.widths.split(",");
  if (scenes.length === 0) throw new Error(`No scene name starts with "${options.only}"`);
  if (!widths.every((width) => width in VIEWPORTS)) {
    throw new Error(`Unsupported --widths ${options.widths}; expected any of ${Object.keys(VIEWPORTS)}`);
  }

  buildPreview();
  const preview = await launchPreview();
  for (const scene of scenes) {
    for (const width of widths) {
      const reportError = (error) => reportFailure(`${scene.name} at ${width}: ${error.message}`);
      await captureScene(preview, scene, width).catch(reportError);
      await preview.closeApps().catch(reportError);
    }
  }
  await preview.close();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

captureScenes().catch((error) => reportFailure(error.message));
