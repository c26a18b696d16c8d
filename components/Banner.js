import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import LinkButton from "./LinkButton";
import useResponsiveLayout from "./useResponsiveLayout";

/** The action of a longer message goes below it. */
const MAX_INLINE_MESSAGE_LENGTH = 60;

/** An inline notice. action is { label, onPress }; onDismiss adds a close button. */
export default function Banner({ message, icon = "alert-circle", tone = "warning", action, onDismiss, style }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  const { isCompact, isStacked } = useResponsiveLayout();
  const isNarrow = isStacked || (isCompact && Boolean(onDismiss));
  const isActionBelow = Boolean(action) && (isNarrow || message.length > MAX_INLINE_MESSAGE_LENGTH);
  return (
    <View style={[styles.banner, onDismiss && styles.dismissible, { backgroundColor: colors[tint] }, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <AppText
          variant="detail"
          weight="medium"
          color={color}
          style={[styles.message, isActionBelow && styles.messageAboveAction]}
        >
          {message}
        </AppText>
        {action && <LinkButton {...action} color={color} isUnderlined style={styles.action} />}
      </View>
      {onDismiss && <IconButton icon="close" size={20} label="Dismiss" color={color} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  dismissible: { paddingRight: 0 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    marginLeft: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 100, paddingVertical: SPACING.md },
  action: { paddingVertical: SPACING.md },
  messageAboveAction: { flexBasis: "100%", paddingBottom: 0, marginBottom: -SPACING.sm },
});
