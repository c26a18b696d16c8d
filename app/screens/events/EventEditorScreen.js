import { useStudentRecords } from "../../../context/useRecords";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import EventEditor from "./EventEditor";

/** Route params: { studentId, eventId?, initialValues? }. initialValues are record fields for a new event. */
export default function EventEditorScreen({ route }) {
  const { studentId, eventId, initialValues } = route.params;
  const studentRecords = useStudentRecords(studentId);
  if (!studentRecords) return <DeletedRecordScreen />;
  const event = studentRecords.events.find(({ id }) => id === eventId);
  if (eventId && !event) return <DeletedRecordScreen recordName="event" />;
  return <EventEditor studentRecords={studentRecords} event={event} initialFields={initialValues} />;
}
