import { createContext, useContext } from "react";
import { PALETTES } from "../constants/theme";

export const THEMES = {
  light: { colorScheme: "light", colors: PALETTES.light },
  dark: { colorScheme: "dark", colors: PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.light);

/** Returns { colorScheme, colors }. */
export function useTheme() {
  return useContext(ThemeContext);
}
