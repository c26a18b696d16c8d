import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";

/** Names the next item on one line, so that the rows below do not move when the next item changes. */
export default function NextItemButton({ item, onPress }) {
  const { colors } = useTheme();
  const { isStacked } = useResponsiveLayout();
  return (
    <Touchable
      aria-label={`Next up: ${item.title}`}
      accessibilityHint="Scrolls to the item"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primaryTint }]}
    >
      <View style={[styles.text, !isStacked && styles.inlineText]}>
        <AppText variant="detail" weight="medium" color="primary">
          Next up
        </AppText>
        <AppText variant="detail" numberOfLines={1} style={!isStacked && styles.inlineTitle}>
          {item.title}
        </AppText>
      </View>
      <Icon name="arrow-down" color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: 14,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
  inlineText: { flexDirection: "row", gap: SPACING.sm },
  inlineTitle: { flex: 1 },
});
