import { useSyncExternalStore } from "react";
import { useServices } from "../../../context/ServicesContext";

/** Returns selectValue(status), and re-renders only when that value changes. */
export default function useSyncStatus(selectValue = (status) => status) {
  const { sync } = useServices();
  return useSyncExternalStore(sync.subscribe, () => selectValue(sync.getStatus()));
}
