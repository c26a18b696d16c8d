/**
 * Returns applyPlan(plan), which makes the system's pending notifications equal to plan with the fewest calls.
 * It attempts every call, and resolves with the errors of those that failed; the next run repeats them.
 *
 * The system reports only ids, so the content is remembered here. The first run of a launch therefore replaces every
 * notification, which also restores the alarms that Android drops when the app is force-stopped.
 */
export function createNotificationScheduler(notifications) {
  const scheduledJsonById = new Map();

  async function scheduleNotification(notification) {
    await notifications.schedule(notification);
    scheduledJsonById.set(notification.id, JSON.stringify(notification));
  }

  return async function applyPlan(plan) {
    const pendingIds = await notifications.listScheduledIds();
    const plannedIds = new Set(plan.map(({ id }) => id));
    const staleIds = pendingIds.filter((id) => !plannedIds.has(id));
    const changedNotifications = plan.filter(
      (notification) =>
        !pendingIds.includes(notification.id) ||
        scheduledJsonById.get(notification.id) !== JSON.stringify(notification),
    );
    // Cancelling first keeps the count within the limit of iOS.
    const cancelResults = await Promise.allSettled(staleIds.map((id) => notifications.cancel(id)));
    const scheduleResults = await Promise.allSettled(changedNotifications.map(scheduleNotification));
    return [...cancelResults, ...scheduleResults]
      .filter(({ status }) => status === "rejected")
      .map(({ reason }) => reason);
  };
}
