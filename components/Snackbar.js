import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import ContentColumn from "./ContentColumn";
import LinkButton from "./LinkButton";
import useAnnouncement from "./useAnnouncement";

const MESSAGE_TIMEOUT_MS = 4_000;
const ACTION_TIMEOUT_MS = 8_000;

/** A brief result, clearance points above the bottom of the window. Screens open it through showSnackbar. */
export default function Snackbar({ message, action, clearance, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onClose, timeoutMs);
    return () => clearTimeout(timer);
  }, [onClose, timeoutMs]);

  function handleAction() {
    onClose();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: Math.max(clearance, insets.bottom) + SPACING.md }]}
    >
      <ContentColumn>
        <View role="status" style={[styles.snackbar, { backgroundColor: colors.surfaceInverse }]}>
          <AppText variant="detail" color="onSurfaceInverse" style={styles.message}>
            {message}
          </AppText>
          {action && <LinkButton label={action.label} color="onSurfaceInverse" onPress={handleAction} />}
        </View>
      </ContentColumn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, right: 0 },
  snackbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.button,
    boxShadow: SHADOWS.raised,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
