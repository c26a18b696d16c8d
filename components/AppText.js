import { StyleSheet, Text } from "react-native";
import { FONT_FAMILIES, TEXT_VARIANTS } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";

/** variant is a key of TEXT_VARIANTS, weight a key of FONT_FAMILIES, and color a palette token. */
export default function AppText({ variant = "body", weight, color = "textPrimary", isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
