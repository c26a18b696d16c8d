import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import useUpcoming from "../../../context/useUpcoming";

function describeAttentionCount(attentionCount) {
  if (attentionCount === 0) return "Nothing needs attention";
  return `${attentionCount} ${attentionCount === 1 ? "needs" : "need"} attention`;
}

/** The summary button over the lower edge of the sky header. It opens Upcoming. */
export default function AlertCountButton() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { attentionCount } = useUpcoming();
  const label = describeAttentionCount(attentionCount);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens Upcoming"
      onPress={() => navigation.navigate("Upcoming")}
      style={[styles.button, { backgroundColor: colors.summaryButton, borderColor: colors.onHeaderTint }]}
    >
      {attentionCount > 0 ? (
        <Icon name="alert-circle" color="accent" />
      ) : (
        <Icon name="checkmark-circle" color="onHeaderMuted" />
      )}
      <AppText variant="detail" weight="medium" color="onHeader" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
