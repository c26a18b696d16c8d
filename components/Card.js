import { StyleSheet, View } from "react-native";
import { RADIUS, SHADOWS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import Touchable from "./Touchable";

/** A raised surface. With onPress, the whole card is a button. */
export default function Card({ isPadded = true, style, ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      {...containerProps}
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  padded: { padding: SPACING.lg },
});
