import { createEmitter } from "../../services/emitter";

/** Permission starts as granted. As on a phone, a request grants it only while it is undetermined. */
export function createFakeNotifications() {
  const scheduledById = new Map();
  const tapEmitter = createEmitter();
  let permissionStatus = "granted";
  let permissionRequestCount = 0;
  let pendingTapData = null;

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      permissionRequestCount += 1;
      if (permissionStatus === "undetermined") permissionStatus = "granted";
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
      function deliverPendingTap() {
        const data = pendingTapData;
        pendingTapData = null;
        if (data) listener(data);
      }
      deliverPendingTap();
      return tapEmitter.subscribe(deliverPendingTap);
    },

    setPermissionStatus(status) {
      permissionStatus = status;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    listScheduled: () => [...scheduledById.values()].sort((left, right) => left.fireAt - right.fireAt),
    /** A tap that has no subscriber yet is delivered to the first one, like a cold start. */
    simulateTap(data) {
      pendingTapData = data;
      tapEmitter.emit();
    },
  };
}
