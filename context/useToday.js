import { useSyncExternalStore } from "react";
import { useServices } from "./ServicesContext";

/** Returns today as YYYY-MM-DD, and re-renders when the date changes. */
export default function useToday() {
  const { calendar } = useServices();
  return useSyncExternalStore(calendar.subscribe, calendar.getToday);
}
