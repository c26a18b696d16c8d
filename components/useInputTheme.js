import { TEXT_VARIANTS } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";

/** Returns the TextInput props and the text style that follow the theme. lineHeight is left out: iOS misaligns it. */
export default function useInputTheme() {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  return {
    themeProps: {
      keyboardAppearance: colorScheme,
      placeholderTextColor: colors.placeholder,
      cursorColor: colors.primary,
    },
    textStyle: { fontFamily, fontSize, color: colors.textPrimary },
  };
}
