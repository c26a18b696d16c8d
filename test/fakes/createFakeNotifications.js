import { createListenerSet } from "./createListenerSet";

/** Permission starts as granted. As on a phone, a request changes it only while it is undetermined. */
export function createFakeNotifications() {
  const scheduledById = new Map();
  const tapListeners = createListenerSet();
  let permissionStatus = "granted";
  let permissionResponse = "granted";
  let permissionRequestCount = 0;
  let coldStartTapData = null;

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      permissionRequestCount += 1;
      if (permissionStatus === "undetermined") permissionStatus = permissionResponse;
      return permissionStatus;
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    async schedule(notification) {
      scheduledById.set(notification.id, notification);
    },
    async cancel(id) {
      scheduledById.delete(id);
    },
    subscribeToTaps(listener) {
      if (coldStartTapData) listener(coldStartTapData);
      coldStartTapData = null;
      return tapListeners.subscribe(listener);
    },

    setPermissionStatus(status) {
      permissionStatus = status;
    },
    /** Sets the user's answer to the system permission prompt. */
    setPermissionResponse(status) {
      permissionResponse = status;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    listScheduled: () => [...scheduledById.values()].sort((left, right) => left.fireAt - right.fireAt),
    /** A tap that has no subscriber yet is delivered to the first one, like a cold start. */
    simulateTap(data) {
      if (tapListeners.countListeners() === 0) coldStartTapData = data;
      tapListeners.notifyListeners(data);
    },
  };
}
