import { once } from "node:events";
import { createServer } from "node:http";
import serveDirectory from "serve-handler";
import { PREVIEW_DIRECTORY } from "./buildPreview";
import { launchChromium } from "./launchChromium";

const HOST = "127.0.0.1";
const ACTION_TIMEOUT_MS = 15_000;
const LAUNCH_TIMEOUT_MS = 120_000;
// A zone behind UTC, so that a date that passes through UTC shows up, and without daylight saving time.
const TIME_ZONE = { id: "America/Phoenix", utcOffset: "-07:00" };

export const VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  820: { width: 820, height: 1180 },
};

function readEmulatorOptions() {
  const addresses = [process.env.FIREBASE_AUTH_EMULATOR_HOST, process.env.FIRESTORE_EMULATOR_HOST];
  if (addresses.includes(undefined)) throw new Error('cloud "emulators" requires npm run with-emulators');
  const [authPort, firestorePort] = addresses.map((address) => Number(address.split(":")[1]));
  return { emulatorHost: HOST, emulatorPorts: { authPort, firestorePort } };
}

async function waitUntilLaunched(page) {
  const isSplashHidden = () => globalThis.shirttailDev.adapters.splashScreen.isHidden();
  await Promise.race([
    page.waitForFunction(isSplashHidden, null, { timeout: LAUNCH_TIMEOUT_MS }),
    new Promise((resolve, reject) => page.once("pageerror", reject)),
  ]);
}

/** Restarts the app with its stored data. */
export async function reloadApp(page) {
  await page.reload();
  await waitUntilLaunched(page);
}

/** Changes the simulated device conditions; see dev/createDevSettings.js. */
export function updateDevSettings(page, changes) {
  return page.evaluate((values) => globalThis.shirttailDev.settings.updateValues(values), changes);
}

/** Serves the exported preview on a free loopback port and starts Chromium. */
export async function launchPreview() {
  const browser = await launchChromium();
  const server = createServer((request, response) => serveDirectory(request, response, { public: PREVIEW_DIRECTORY }));
  await once(server.listen(0, HOST), "listening");
  const consoleErrors = [];

  return {
    /**
     * Launches the app as a fresh install on a new device; resolves with its Playwright page.
     *
     * - sampleData: false, true, or { studentCount } for generated students.
     * - now: the local date and time at launch.
     * - cloud: "fake" (in memory, private to the page), "none" or "emulators".
     * - settings: simulated device conditions; see dev/createDevSettings.js.
     * - fontScale: the simulated text size setting, where 2 is 200%.
     */
    async openApp({
      sampleData = false,
      now = "2027-05-18T09:41",
      cloud = "fake",
      notificationPermission = "granted",
      settings,
      isControlHidden = true,
      width = 390,
      deviceScaleFactor = 1,
      fontScale,
      colorScheme = "light",
      reducedMotion = "reduce",
    } = {}) {
      const context = await browser.newContext({
        viewport: VIEWPORTS[width],
        hasTouch: true,
        locale: "en-US",
        timezoneId: TIME_ZONE.id,
        permissions: ["clipboard-read", "clipboard-write"],
        deviceScaleFactor,
        colorScheme,
        reducedMotion,
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
      const page = await context.newPage();
      page.on("pageerror", (error) => consoleErrors.push(error.stack));
      page.on("console", (message) => {
        if (message.type() === "error") consoleErrors.push(message.text());
      });

      const clockOffsetMs = Date.parse(`${now}${TIME_ZONE.utcOffset}`) - Date.now();
      const launchOptions = {
        sampleData,
        cloud,
        notificationPermission,
        isControlHidden,
        fontScale,
        settings: { clockOffsetMs, ...settings },
        ...(cloud === "emulators" && readEmulatorOptions()),
      };
      const query = new URLSearchParams({ options: JSON.stringify(launchOptions) });
      await page.goto(`http://${HOST}:${server.address().port}/?${query}`);
      await waitUntilLaunched(page);
      return page;
    },

    /** Closes every open app. Rejects when any of them logged a console error or threw an uncaught one. */
    async closeApps() {
      await Promise.all(browser.contexts().map((context) => context.close()));
      const errors = consoleErrors.splice(0);
      if (errors.length > 0) throw new Error(`The page logged errors:\n${errors.join("\n")}`);
    },

    async close() {
      await browser.close();
      server.close();
    },
  };
}
