import { useStudentRecords } from "../../../context/useRecords";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import StudentDetail from "./StudentDetail";

/** Route params: { studentId, section? }. */
export default function StudentDetailScreen({ route }) {
  const { studentId, section = "checklist" } = route.params;
  const studentRecords = useStudentRecords(studentId);
  if (!studentRecords) return <DeletedRecordScreen />;
  return <StudentDetail key={studentId} studentRecords={studentRecords} section={section} />;
}
