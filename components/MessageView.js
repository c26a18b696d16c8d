import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AirfieldIllustration from "./AirfieldIllustration";
import AppText from "./AppText";
import Icon from "./Icon";

/** An empty, all-clear or failed state: icon, or else the airfield picture, above the text. children are its buttons. */
export default function MessageView({ icon, tone = "primary", title, message, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors[TONES[tone].tint] }]}>
          <Icon name={icon} size={40} color={TONES[tone].color} />
        </View>
      ) : (
        <AirfieldIllustration />
      )}
      <AppText role="heading" aria-level={2} variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { width: 88, height: 88, borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
  title: { alignSelf: "stretch", marginTop: SPACING.sm },
  message: { alignSelf: "stretch" },
  actions: { alignSelf: "stretch", gap: SPACING.md, marginTop: SPACING.md },
});
