import { createFakeAppearance } from "./createFakeAppearance";
import { createFakeAppState } from "./createFakeAppState";
import { createFakeClipboard } from "./createFakeClipboard";
import { createFakeClock } from "./createFakeClock";
import { createFakeContacts } from "./createFakeContacts";
import { createFakeCrypto } from "./createFakeCrypto";
import { createFakeDateTimePicker } from "./createFakeDateTimePicker";
import { createFakeDocumentPicker } from "./createFakeDocumentPicker";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeHaptics } from "./createFakeHaptics";
import { createFakeImageEncoder } from "./createFakeImageEncoder";
import { createFakeImagePicker } from "./createFakeImagePicker";
import { createFakeKeepAwake } from "./createFakeKeepAwake";
import { createFakeLinking } from "./createFakeLinking";
import { createFakeMediaStore } from "./createFakeMediaStore";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakeNotifications } from "./createFakeNotifications";
import { createFakePrinter } from "./createFakePrinter";
import { createFakeSecureStorage } from "./createFakeSecureStorage";
import { createFakeShare } from "./createFakeShare";
import { createFakeSplashScreen } from "./createFakeSplashScreen";
import { createFakeStorage } from "./createFakeStorage";

const DEFAULT_NOW = new Date(2027, 2, 1, 10);

/** Returns a fake for every adapter. Reuse the result to simulate a restart on the same device. */
export function createFakeAdapters({ now = DEFAULT_NOW, files = createFakeFiles(), ...overrides } = {}) {
  return {
    appearance: createFakeAppearance(),
    appInfo: { version: "1.0.0" },
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(now),
    cloud: null,
    contacts: createFakeContacts(),
    crypto: createFakeCrypto(),
    dateTimePicker: createFakeDateTimePicker(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: createFakeHaptics(),
    imageEncoder: createFakeImageEncoder(),
    imagePicker: createFakeImagePicker(),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    mediaStore: createFakeMediaStore(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    printer: createFakePrinter(files),
    secureStorage: createFakeSecureStorage(),
    share: createFakeShare(files),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(),
    ...overrides,
  };
}
