import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { imagePicker } from "../../adapters/imagePicker";

jest.mock("expo-image-picker");

const URI = "file:///cache/ImagePicker/photo.heic";
const PICKED_RESULT = { canceled: false, assets: [{ uri: URI, width: 4032, height: 3024 }] };

const createCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  launchCameraAsync.mockResolvedValue(PICKED_RESULT);
});

test("returns the URI of the photo taken", async () => {
  expect(await imagePicker.takePhoto()).toEqual({ status: "picked", uri: URI });
});

test("reports a refused camera permission as denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

  expect(await imagePicker.takePhoto()).toEqual({ status: "denied" });
});

test("reports a refused storage permission on Android 9 as denied", async () => {
  launchCameraAsync.mockRejectedValue(createCodedError("ERR_USER_REJECTED_PERMISSIONS"));

  expect(await imagePicker.takePhoto()).toEqual({ status: "denied" });
});

test("rejects when the device has no camera app", async () => {
  const error = createCodedError("ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT");
  launchCameraAsync.mockRejectedValue(error);

  await expect(imagePicker.takePhoto()).rejects.toBe(error);
});

test("reports a closed library picker as cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.chooseFromLibrary()).toEqual({ status: "cancelled" });
});

test.each([
  ["a photo", PICKED_RESULT, { status: "picked", uri: URI }],
  ["null", null, { status: "cancelled" }],
  ["an error", { code: "ERR_FAILED_TO_READ_FILE", message: "Failed to read a file" }, { status: "cancelled" }],
])("converts a pending result that is %s", async (_, pendingResult, expectedResult) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await imagePicker.getPendingResult()).toEqual(expectedResult);
});
