import { useServices } from "../../../context/ServicesContext";
import useReminderState from "../../../context/useReminderState";
import useRunWithRetry from "../../../context/useRunWithRetry";

/** Returns the Banner props that explain why reminders will not arrive, with the fix; null when they will. */
export default function useReminderProblem() {
  const { reminders, device } = useServices();
  const { permission, hasFailed } = useReminderState();
  const runWithRetry = useRunWithRetry();

  if (permission === "denied") {
    return {
      icon: "notifications-off",
      message: "Notifications are off, so expiring items show only in the app.",
      action: { label: "Open Settings", onPress: () => runWithRetry(() => device.linking.openSettings()) },
    };
  }
  if (permission === "undetermined") {
    return {
      tone: "primary",
      icon: "notifications",
      message: "Expiry reminders are off.",
      action: { label: "Turn on", onPress: reminders.requestPermission },
    };
  }
  if (hasFailed) {
    return {
      tone: "error",
      message: "Some reminders could not be set.",
      action: { label: "Try again", onPress: reminders.updateReminders },
    };
  }
  return null;
}
