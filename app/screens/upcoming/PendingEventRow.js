import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import LinkButton from "../../../components/LinkButton";
import ListRow from "../../../components/ListRow";
import StatusChip from "../../../components/StatusChip";
import { SPACING } from "../../../constants/theme";
import { getEventTitle } from "../../../domain/events";
import { getDisplayName } from "../../../domain/studentName";
import { isEventFlagged } from "../../../domain/studentSummary";
import { formatCount, joinDetails } from "../../../domain/text";
import EventDateTile from "../events/EventDateTile";

/** entry is one of a summary's pendingEvents. */
export default function PendingEventRow({ entry, sectionName }) {
  const { student, event, missingPrerequisites, isPastDeadline } = entry;
  const navigation = useNavigation();
  const title = joinDetails(getEventTitle(event), getDisplayName(student));
  const isAwaitingResult = sectionName === "awaitingResult";

  const openEditor = () => navigation.navigate("EventEditor", { studentId: student.id, eventId: event.id });

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(format(event.at, "EEE h:mm a"), event.examiner)}
      leading={<EventDateTile at={event.at} />}
      control={
        isAwaitingResult && <LinkButton label="Add result" aria-label={`Add result: ${title}`} onPress={openEditor} />
      }
      onPress={() => navigation.navigate("StudentDetail", { studentId: student.id, section: "events" })}
    >
      {!isAwaitingResult && isEventFlagged(entry) && (
        <View style={styles.flags}>
          {missingPrerequisites.length > 0 && (
            <StatusChip
              tone="warning"
              icon="warning"
              label={`${formatCount(missingPrerequisites.length, "prerequisite")} missing`}
            />
          )}
          {isPastDeadline && <StatusChip tone="error" icon="alert-circle" label="After the retest deadline" />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: 6 },
});
