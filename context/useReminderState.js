import { useSyncExternalStore } from "react";
import { useServices } from "./ServicesContext";

/** Returns { permission, shouldAskPermission, hasFailed } of the reminder service. */
export default function useReminderState() {
  const { reminders } = useServices();
  return useSyncExternalStore(reminders.subscribe, reminders.getState);
}
