import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { RADIUS, SPACING, TONES } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { useTheme } from "../../../context/ThemeContext";
import useToday from "../../../context/useToday";
import { formatShortDate } from "../../../domain/dates";
import { describeUnmetState, isRequirementMet } from "../../../domain/status/requirements";
import useFixNavigation from "./useFixNavigation";
import useMedicalRequiredOption from "./useMedicalRequiredOption";

function MetRequirement({ requirement: { label, state, endDate }, periodEndDate, isGrid }) {
  const today = useToday();
  let line = { icon: "checkmark-circle", iconColor: "success", text: label, spokenText: `${label}, on file` };
  if (state === "notRequired") {
    line = { icon: "remove-circle-outline", text: "No medical required" };
  } else if (endDate && periodEndDate && endDate < periodEndDate) {
    line = { icon: "time", iconColor: "warning", text: `${label} ends ${formatShortDate(endDate, today)}` };
  }
  return (
    <View
      role="listitem"
      accessible
      aria-label={line.spokenText ?? line.text}
      style={[styles.metItem, isGrid && styles.gridCell]}
    >
      <Icon name={line.icon} size={18} color={line.iconColor} />
      <AppText variant="detail" style={styles.text}>
        {line.text}
      </AppText>
    </View>
  );
}

function UnmetRequirement({ requirement, onPress }) {
  const { colors } = useTheme();
  const today = useToday();
  const { color, tint } = TONES[requirement.state === "expired" ? "error" : "warning"];
  const { detail, actionLabel } = describeUnmetState(requirement, today);
  return (
    <Touchable
      aria-label={`${requirement.label}: ${detail}. ${actionLabel}`}
      onPress={onPress}
      style={[styles.unmetItem, { backgroundColor: colors[tint] }]}
    >
      <Icon name="alert-circle" size={18} color={color} />
      <View style={styles.text}>
        <AppText variant="detail" weight="medium">
          {requirement.label}
        </AppText>
        <AppText variant="caption" color={color}>
          {detail}
        </AppText>
      </View>
      <AppText variant="detail" weight="medium" color={color} style={styles.action}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
}

/**
 * Lists requirements, each unmet one as a button that opens its fix. One that ends before periodEndDate says when.
 * isCompact sets the met ones in two columns where they fit.
 */
export default function RequirementList({ student, requirements, periodEndDate, isCompact }) {
  const { showMenu } = useFeedback();
  const { openFix, sheet } = useFixNavigation();
  const medicalRequiredOption = useMedicalRequiredOption(student);
  const { isStacked } = useResponsiveLayout();
  const isGrid = isCompact && !isStacked;
  const metRequirements = requirements.filter(isRequirementMet);
  const unmetRequirements = requirements.filter((requirement) => !isRequirementMet(requirement));

  function fixRequirement({ kind, state, fix }) {
    const onPress = () => openFix(student.id, fix);
    if (kind === "medical" && state === "missing") {
      showMenu({
        title: "Medical",
        options: [{ label: "Add a medical", icon: "add", onPress }, medicalRequiredOption],
      });
    } else {
      onPress();
    }
  }

  return (
    <View style={styles.list}>
      {metRequirements.length > 0 && (
        <View role="list" style={[styles.metList, isGrid && styles.grid]}>
          {metRequirements.map((requirement) => (
            <MetRequirement
              key={requirement.kind}
              requirement={requirement}
              periodEndDate={periodEndDate}
              isGrid={isGrid}
            />
          ))}
        </View>
      )}
      {unmetRequirements.map((requirement) => (
        <UnmetRequirement
          key={requirement.kind}
          requirement={requirement}
          onPress={() => fixRequirement(requirement)}
        />
      ))}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  metList: { gap: SPACING.sm, marginBottom: 2 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  gridCell: { flexGrow: 1, flexBasis: 150, minWidth: "45%" },
  metItem: { flexDirection: "row", alignItems: "center", gap: 6 },
  unmetItem: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
  action: { textDecorationLine: "underline" },
});
