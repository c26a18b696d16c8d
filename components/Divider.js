import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";

export default function Divider({ isInset, color = "divider", style }) {
  const { colors } = useTheme();
  return <View style={[styles.line, isInset && styles.inset, { backgroundColor: colors[color] }, style]} />;
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginHorizontal: SPACING.lg },
});
