import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import ListRow from "../../../components/ListRow";
import StatusChip from "../../../components/StatusChip";
import { SPACING } from "../../../constants/theme";
import { getEventTitle } from "../../../domain/events/events";
import { isEventFlagged } from "../../../domain/status/studentSummary";
import { getDisplayName } from "../../../domain/students/studentName";
import { formatCount, joinDetails } from "../../../domain/text";
import EventDateTile from "../events/EventDateTile";

/** entry is one of a summary's pendingEvents. */
export default function ScheduledEventRow({ entry }) {
  const { student, event, missingPrerequisites, isPastDeadline } = entry;
  const navigation = useNavigation();
  return (
    <ListRow
      title={joinDetails(getEventTitle(event), getDisplayName(student))}
      subtitle={joinDetails(format(event.at, "EEE h:mm a"), event.examiner)}
      leading={<EventDateTile at={event.at} />}
      onPress={() => navigation.navigate("StudentDetail", { studentId: student.id, section: "events" })}
    >
      {isEventFlagged(entry) && (
        <View style={styles.flags}>
          {missingPrerequisites.length > 0 && (
            <StatusChip
              tone="warning"
              icon="warning"
              label={`${formatCount(missingPrerequisites.length, "prerequisite")} missing`}
            />
          )}
          {isPastDeadline && <StatusChip tone="error" icon="alert-circle" label="After the deadline" />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: 6 },
});
