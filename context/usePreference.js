import { useSyncExternalStore } from "react";
import { useServices } from "./ServicesContext";

export default function usePreference(name, defaultValue) {
  const { preferences } = useServices();
  return useSyncExternalStore(preferences.subscribe, () => preferences.get(name)) ?? defaultValue;
}
