import { useStudentRecords } from "../../../context/useRecords";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import EndorsementForm from "./EndorsementForm";

export default function EndorsementEditorScreen({ route }) {
  const studentRecords = useStudentRecords(route.params.studentId);
  if (!studentRecords) return <DeletedRecordScreen />;
  // Navigating to an open editor replaces its params, and a draft must never pass to another student or wording.
  return <EndorsementForm key={JSON.stringify(route.params)} studentRecords={studentRecords} params={route.params} />;
}
