import { openTab, pressButton } from "../../dev/screenshots/steps";
import { reloadApp, updateDevSettings } from "./support/launchPreview";
import { setUpPreview } from "./support/setUpPreview";

const TEST_TIMEOUT_MS = 180_000;
const openApp = setUpPreview();

async function copySyncKey(page) {
  await openTab(page, "Settings");
  await pressButton(page, /^Use on another device/);
  await pressButton(page, "Copy key");
  await page.getByText("Sync key copied").waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function joinWithKey(page, syncKey) {
  await pressButton(page, "I have records on another device");
  await page.getByRole("textbox", { name: "Sync key" }).fill(syncKey);
  await pressButton(page, "Connect this device");
  await pressButton(page, "See my students");
}

test(
  "acceptance check 9: a student added in airplane mode uploads on reconnect and appears on a second device",
  async () => {
    const phone = await openApp({ cloud: "emulators" });
    const tablet = await openApp({ cloud: "emulators" });
    await joinWithKey(tablet, await copySyncKey(phone));
    await reloadApp(phone);

    await updateDevSettings(phone, { isOffline: true });
    await pressButton(phone, "Add student");
    await phone.getByLabel("First name").fill("Maya");
    await phone.getByLabel("Last name").fill("Okafor");
    await pressButton(phone, "Save");
    await pressButton(phone, "Back");
    await openTab(phone, "Settings");
    await expect(phone.getByText("1 change waiting")).toBeVisible();
    await expect(tablet.getByText("No students yet")).toBeVisible();

    await updateDevSettings(phone, { isOffline: false });
    await expect(phone.getByText("Up to date")).toBeVisible();
    await expect(tablet.getByText("Maya Okafor")).toBeVisible();
  },
  TEST_TIMEOUT_MS,
);
