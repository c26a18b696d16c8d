import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOWS, SPACING } from "../constants/theme";
import { useSnackbarClearance } from "../context/SnackbarClearanceContext";
import { useTheme } from "../context/ThemeContext";
import IconButton from "./IconButton";

const BUTTON_SIZE = 60;
/** The bottom padding, above the safe area, that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export default function FloatingButton({ label, onPress }) {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + SPACING.lg;
  useSnackbarClearance(bottom + BUTTON_SIZE);
  return (
    <IconButton
      icon="add"
      label={label}
      size={30}
      color="onPrimary"
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: 20,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.raised,
  },
});
