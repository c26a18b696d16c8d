import { openTab, pressButton, waitUntilSynced } from "../steps";

const UNKNOWN_KEY = "000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6";
const OFFLINE_OPTIONS = { settings: { isOffline: true } };

const openSettings = (page) => openTab(page, "Settings");

async function openSyncKey(page) {
  await openSettings(page);
  await pressButton(page, /^Use on another device/);
}

async function submitKey(page, syncKey) {
  await openSettings(page);
  await pressButton(page, /^Enter a sync key/);
  await page.getByRole("textbox", { name: "Sync key" }).fill(syncKey);
  await pressButton(page, "Connect this device");
}

/** Makes every later call of the cloud method reject with errorCode, or without errorCode, never settle. */
function breakCloudMethod(page, methodName, errorCode) {
  return page.evaluate(
    ([name, code]) => {
      globalThis.shirttailDev.adapters.cloud[name] = () => (code ? Promise.reject({ code }) : new Promise(() => {}));
    },
    [methodName, errorCode],
  );
}

function syncWithBrokenCloud(errorCode) {
  return async (page) => {
    await waitUntilSynced(page);
    await breakCloudMethod(page, "getHead", errorCode);
    await pressButton(page, "Sync now");
  };
}

export default [
  { name: "banner-unavailable", options: { cloud: "none" } },
  { name: "banner-save-key", run: (page) => page.getByRole("button", { name: "Show key" }).waitFor() },
  { name: "status-up-to-date", run: waitUntilSynced },
  { name: "status-offline", options: OFFLINE_OPTIONS, run: openSettings },
  { name: "status-syncing", run: syncWithBrokenCloud() },
  { name: "status-refused", run: syncWithBrokenCloud("permission-denied") },
  { name: "key", run: openSyncKey },
  { name: "key-not-configured", options: { cloud: "none" }, run: openSyncKey },
  {
    name: "key-loading",
    async run(page) {
      await breakCloudMethod(page, "linkCredential");
      await openSyncKey(page);
    },
  },
  { name: "key-offline", options: OFFLINE_OPTIONS, run: openSyncKey },
  {
    name: "join",
    options: { sampleData: false },
    run: (page) => pressButton(page, "I have records on another device"),
  },
  { name: "join-mistyped", run: (page) => submitKey(page, UNKNOWN_KEY.replace("G", "6")) },
  { name: "join-not-found", options: { sampleData: false }, run: (page) => submitKey(page, UNKNOWN_KEY) },
  { name: "join-merge", run: (page) => submitKey(page, UNKNOWN_KEY) },
  {
    name: "join-done",
    async run(page) {
      // The page's fake cloud has no other device, so any key signs in as the current user.
      await page.evaluate(() => {
        const { cloud } = globalThis.shirttailDev.adapters;
        cloud.signIn = cloud.getUserId;
      });
      await submitKey(page, UNKNOWN_KEY);
      await pressButton(page, "Merge records");
    },
  },
];
