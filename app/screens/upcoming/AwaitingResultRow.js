import { useNavigation } from "@react-navigation/native";
import LinkButton from "../../../components/LinkButton";
import ListRow from "../../../components/ListRow";
import { getEventTitle } from "../../../domain/events/events";
import { getDisplayName } from "../../../domain/students/studentName";
import EventDateTile from "../events/EventDateTile";

/** entry is one of a summary's pendingEvents whose time has passed. */
export default function AwaitingResultRow({ entry: { student, event } }) {
  const navigation = useNavigation();
  const name = getDisplayName(student);
  const eventTitle = getEventTitle(event);
  const openEditor = () => navigation.navigate("EventEditor", { studentId: student.id, eventId: event.id });
  return (
    <ListRow
      title={name}
      subtitle={eventTitle}
      leading={<EventDateTile at={event.at} />}
      control={<LinkButton label="Add result" aria-label={`Add result: ${name}, ${eventTitle}`} onPress={openEditor} />}
      onPress={() => navigation.navigate("StudentDetail", { studentId: student.id, section: "events" })}
    />
  );
}
