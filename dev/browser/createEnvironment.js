import { browserLocalPersistence } from "firebase/auth";
import { appInfo } from "../../adapters/appInfo";
import { appState } from "../../adapters/appState";
import { clipboard } from "../../adapters/clipboard";
import { clock } from "../../adapters/clock";
import { crypto } from "../../adapters/crypto";
import { createFirebaseCloud } from "../../adapters/firebase";
import { network } from "../../adapters/network";
import { createFakeAppearance } from "../../test/fakes/createFakeAppearance";
import { createFakeCloudServer } from "../../test/fakes/createFakeCloudServer";
import { createFakeHaptics } from "../../test/fakes/createFakeHaptics";
import { createFakeKeepAwake } from "../../test/fakes/createFakeKeepAwake";
import { createFakeSplashScreen } from "../../test/fakes/createFakeSplashScreen";
import { buildEmulatorOptions, getEmulatorHost } from "../emulatorOptions";
import { contacts } from "./contacts";
import DateTimePicker from "./DateTimePicker";
import { documentPicker, files, printer, share } from "./files";
import { imageEncoder, imagePicker } from "./images";
import { linking } from "./linking";
import { createNotifications } from "./notifications";
import { drawSampleImage } from "./sampleImages";
import { createKeyValueStorage, mediaStore } from "./storage";

/** Reads the JSON `options` query parameter. `sampleData` is removed from the URL, so that a reload keeps edits. */
function consumeLaunchOptions() {
  const url = new URL(window.location.href);
  const launchOptions = JSON.parse(url.searchParams.get("options")) ?? {};
  if (launchOptions.sampleData) {
    url.searchParams.set("options", JSON.stringify({ ...launchOptions, sampleData: false }));
    window.history.replaceState(null, "", url);
  }
  return launchOptions;
}

function createCloud({ cloud, emulatorHost = getEmulatorHost(), emulatorPorts }) {
  if (cloud === "fake") return createFakeCloudServer().createClient();
  if (!emulatorHost) return null;
  return createFirebaseCloud({
    ...buildEmulatorOptions(emulatorHost, emulatorPorts),
    persistence: browserLocalPersistence,
  });
}

/** Returns the real adapters that work in a browser, and fakes for the rest. */
export function createEnvironment() {
  const launchOptions = consumeLaunchOptions();
  const notifications = createNotifications(launchOptions.notificationPermission);
  const adapters = {
    appearance: createFakeAppearance(),
    appInfo,
    appState,
    clipboard,
    clock,
    cloud: createCloud(launchOptions),
    contacts,
    crypto,
    dateTimePicker: { isDialog: false, Component: DateTimePicker },
    documentPicker,
    files,
    haptics: createFakeHaptics(),
    imageEncoder,
    imagePicker,
    keepAwake: createFakeKeepAwake(),
    linking,
    mediaStore,
    network,
    notifications,
    printer,
    secureStorage: createKeyValueStorage("secureStorage"),
    share,
    splashScreen: createFakeSplashScreen(),
    storage: createKeyValueStorage("storage"),
  };
  return { adapters, launchOptions, drawSampleImage, tapNextReminder: notifications.tapNextReminder };
}
