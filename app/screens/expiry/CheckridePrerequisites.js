import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import StatusChip from "../../../components/StatusChip";
import { SPACING } from "../../../constants/theme";
import useToday from "../../../context/useToday";
import { formatShortDate } from "../../../domain/dates";
import { getEventDate } from "../../../domain/events/events";
import { listPrerequisites } from "../../../domain/events/prerequisites";
import { isRequirementMet } from "../../../domain/status/requirements";
import RequirementList from "./RequirementList";

/** Lists what will be on file on the date of a pending checkride. Renders nothing for any other event. */
export default function CheckridePrerequisites({ studentRecords, event, style }) {
  const today = useToday();
  const isPendingCheckride = event.type === "checkride" && event.result === "pending";
  const requirements = isPendingCheckride ? listPrerequisites(studentRecords, event) : [];
  if (requirements.length === 0) return null;
  const missingCount = requirements.filter((requirement) => !isRequirementMet(requirement)).length;
  return (
    <View style={[styles.block, style]}>
      <View style={styles.heading}>
        <AppText variant="detail" weight="medium" color="textSecondary">
          Needed on {formatShortDate(getEventDate(event), today)}
        </AppText>
        {missingCount > 0 ? (
          <StatusChip tone="warning" icon="warning" label={`${missingCount} missing`} />
        ) : (
          <StatusChip tone="success" icon="checkmark-circle" label="All on file" />
        )}
      </View>
      <RequirementList student={studentRecords.student} requirements={requirements} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
});
