import { appearance } from "./appearance";
import { appInfo } from "./appInfo";
import { appState } from "./appState";
import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { createDeviceCloud } from "./cloud";
import { contacts } from "./contacts";
import { crypto } from "./crypto";
import { dateTimePicker } from "./dateTimePicker";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { haptics } from "./haptics";
import { imageEncoder } from "./imageEncoder";
import { imagePicker } from "./imagePicker";
import { keepAwake } from "./keepAwake";
import { linking } from "./linking";
import { mediaStore } from "./mediaStore";
import { network } from "./network";
import { createNotifications } from "./notifications";
import { printer } from "./printer";
import { secureStorage } from "./secureStorage";
import { share } from "./share";
import { createSplashScreen } from "./splashScreen";
import { storage } from "./storage";

/** Returns every adapter for a phone. With null `cloudOptions`, `cloud` is null and the app is local-only. */
export function createDeviceAdapters(cloudOptions) {
  return {
    appearance,
    appInfo,
    appState,
    clipboard,
    clock,
    cloud: cloudOptions && createDeviceCloud(cloudOptions),
    contacts,
    crypto,
    dateTimePicker,
    documentPicker,
    files,
    haptics,
    imageEncoder,
    imagePicker,
    keepAwake,
    linking,
    mediaStore,
    network,
    notifications: createNotifications(),
    printer,
    secureStorage,
    share,
    splashScreen: createSplashScreen(),
    storage,
  };
}
