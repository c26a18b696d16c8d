import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

// imageEncoder compresses every image, so the picker must not compress it first.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

function convertPickerResult(result) {
  const uri = result?.assets?.[0]?.uri;
  return uri ? { status: "picked", uri } : { status: "cancelled" };
}

/** Each method resolves with { status: "picked", uri }, or with status "cancelled" or "denied". */
export const imagePicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: "denied" };
    try {
      return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // On Android 9 and older, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE.
      if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return { status: "denied" };
      throw error;
    }
  },

  /** The system photo picker needs no permission. */
  chooseFromLibrary: async () => convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS)),

  /** Returns the image that was picked while Android had destroyed the app's activity. */
  getPendingResult: async () => convertPickerResult(await getPendingResultAsync()),
};
