import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** role is "radio", "checkbox" or "button". The padding around the drawn chip brings it to the minimum touch size. */
export default function Chip({
  label,
  icon,
  isSelected = false,
  background = "surfaceInset",
  role = "radio",
  onPress,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const color = isSelected ? "onPrimary" : "textSecondary";
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors[background] }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="detail" weight="medium" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: 6 },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});
