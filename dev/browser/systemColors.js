import { useColorScheme } from "react-native";

/** The palette of simulated system UI. It differs from the app's theme, as a real system picker does. */
export const SYSTEM_COLORS = {
  light: { background: "#FFFFFF", fill: "#EEEEF2", text: "#111114", secondaryText: "#5C5C63", accent: "#0062CC" },
  dark: { background: "#1C1C1E", fill: "#343438", text: "#FFFFFF", secondaryText: "#B8B8BF", accent: "#64B0FF" },
};

export function useSystemColors() {
  return SYSTEM_COLORS[useColorScheme()];
}
