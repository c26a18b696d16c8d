import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import Icon from "./Icon";

export default function StatusChip({ label, icon, tone = "neutral" }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});
