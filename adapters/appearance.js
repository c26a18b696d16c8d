import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Applies the theme to what the system draws: the keyboard, pickers and the window behind the screens. */
export const appearance = {
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme === "system" ? "unspecified" : colorScheme),
  setBackgroundColor: (color) => setBackgroundColorAsync(color),
};
