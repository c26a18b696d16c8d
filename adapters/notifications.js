import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "expiry-reminders";
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel() {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, { name: "Expiry reminders", importance: AndroidImportance.HIGH });
}

/** Creates the adapter for local notifications, and makes them visible while the app is in the foreground. */
export function createNotifications() {
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Resolves with "granted", "undetermined" while the system would still show its prompt, or "denied". */
    async getPermissionStatus() {
      const { status, granted, canAskAgain } = await getPermissionsAsync();
      // Android 13 and newer report status "denied" even before the first request.
      return !granted && canAskAgain ? "undetermined" : status;
    },

    async requestPermission() {
      await createAndroidChannel();
      const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status;
    },

    async listScheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    /** Replaces any pending notification with the same `id`. `fireAt` must be in the future. */
    async schedule({ id, fireAt, title, body, data }) {
      await createAndroidChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => cancelScheduledNotificationAsync(id),

    /** Calls `listener(data)` once per tap, including the tap that launched the app. */
    subscribeToTaps(listener) {
      function deliverResponse(response) {
        clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
