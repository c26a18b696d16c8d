import Share from "react-native-share";

export const share = {
  /**
   * Opens the share sheet for a file in the cache directory; resolves with "shared" or "cancelled".
   * Android resolves as soon as a target app is chosen, before that app reads the file, so do not delete it then.
   */
  async shareFile({ uri, mimeType, title }) {
    const { success } = await Share.open({ url: uri, type: mimeType, title, failOnCancel: false });
    return success ? "shared" : "cancelled";
  },
};
