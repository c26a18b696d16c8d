import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { color: "onPrimary", background: "primary" },
  tinted: { color: "primary", background: "primaryTint" },
  destructive: { color: "onPrimary", background: "error" },
  text: { color: "primary" },
  destructiveText: { color: "error" },
};

/** A full-width button. While isBusy, it shows a spinner and ignores presses. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { color, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText weight="medium" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
