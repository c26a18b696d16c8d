import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { ThemeContext, THEMES } from "../context/ThemeContext";
import usePreference from "../context/usePreference";

/** Provides the theme that the instructor chose, and applies it to system UI such as the keyboard and pickers. */
export default function ThemeProvider({ appearance, children }) {
  const preference = usePreference("theme", "system");
  const systemColorScheme = useColorScheme();
  const theme = THEMES[preference] ?? THEMES[systemColorScheme] ?? THEMES.light;

  useLayoutEffect(() => {
    appearance.setColorScheme(preference);
  }, [appearance, preference]);

  useLayoutEffect(() => {
    appearance.setBackgroundColor(theme.colors.background);
  }, [appearance, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
