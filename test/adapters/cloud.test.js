import "./support/mockNativeModules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDeviceCloud, readCloudOptions } from "../../adapters/cloud";

function setFirebaseSettings(apiKey, projectId) {
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_API_KEY: apiKey, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId });
}

test("reads the Firebase configuration from the settings", () => {
  setFirebaseSettings("api-key", "demo-shirttail");

  expect(readCloudOptions().config).toMatchObject({ apiKey: "api-key", projectId: "demo-shirttail" });
});

test.each([
  ["", "demo-shirttail"],
  ["api-key", ""],
])("has no cloud options with API key %j and project id %j", (apiKey, projectId) => {
  setFirebaseSettings(apiKey, projectId);

  expect(readCloudOptions()).toBeNull();
});

test("looks for the previous sign-in in AsyncStorage", async () => {
  const cloud = createDeviceCloud({ config: { apiKey: "api-key", projectId: "demo-shirttail" } });

  await cloud.getUserId();
  await cloud.close();

  expect(AsyncStorage.getItem).toHaveBeenCalledWith("firebase:authUser:api-key:[DEFAULT]");
});
