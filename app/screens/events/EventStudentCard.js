import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import { getDisplayName } from "../../../domain/students/studentName";
import StudentAvatar from "../../common/StudentAvatar";

/** Says whose event is being edited, because the editor also opens from Upcoming. */
export default function EventStudentCard({ student, template }) {
  return (
    <Card isPadded={false}>
      <ListRow
        title={getDisplayName(student)}
        subtitle={template?.name}
        leading={<StudentAvatar student={student} size={40} />}
      />
    </Card>
  );
}
