import { Linking } from "react-native";

export const linking = {
  /** Rejects when no app handles `url`, such as a tel: URL on a tablet. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
