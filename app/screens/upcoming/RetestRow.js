import { useNavigation } from "@react-navigation/native";
import LinkButton from "../../../components/LinkButton";
import ListRow from "../../../components/ListRow";
import { formatShortDate } from "../../../domain/dates";
import { getDisplayName } from "../../../domain/students/studentName";
import RowAvatar from "../../common/RowAvatar";

/** entry is the summary of a student with a failed or discontinued checkride and no next attempt scheduled. */
export default function RetestRow({ entry: { student, unscheduledRetest }, today }) {
  const navigation = useNavigation();
  const name = getDisplayName(student);

  function openEditor() {
    navigation.navigate("EventEditor", {
      studentId: student.id,
      initialValues: { type: "checkride", rating: unscheduledRetest.attempt.rating },
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={`Finish by ${formatShortDate(unscheduledRetest.date, today)}`}
      leading={<RowAvatar student={student} />}
      control={<LinkButton label="Schedule" aria-label={`Schedule checkride for ${name}`} onPress={openEditor} />}
      onPress={() => navigation.navigate("StudentDetail", { studentId: student.id, section: "events" })}
    />
  );
}
