import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { dependencies, reanimated } from "../../package.json";

let ios;
let android;

beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { encoding: "utf8" });
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

/** Gradle merges the manifest of each library into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

function listAndroidPermissions() {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }
  return [...permissions].map((permission) => permission.replace("android.permission.", "")).sort();
}

test("Android declares only the permissions for contacts, photos, reminders, sync and haptics", () => {
  expect(listAndroidPermissions()).toEqual([
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CONTACTS",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS describes only the camera, contacts, photo library and the development build's local network", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  // expo-dev-launcher strips NSLocalNetworkUsageDescription from release builds.
  expect(usageKeys.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSContactsUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS has no entitlements", () => {
  expect(ios.entitlements).toEqual({});
});

test("iOS device backups include the records", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("Android storage may grow to 256 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "256",
  });
});

// With this flag on, Reanimated 4.5.1 resets an open sheet to its off-screen position after the camera pauses the app.
test("Reanimated keeps the styles of finished animations", () => {
  expect(reanimated.staticFeatureFlags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS).toBe(false);
});
