import { useInstructor, useOwnWordings, useTemplate } from "../../../context/useRecords";
import useToday from "../../../context/useToday";

/** Returns the context parameter of createDraft and evaluateDraft. */
export default function useDraftContext(studentRecords) {
  const template = useTemplate(studentRecords.student.templateId);
  const instructor = useInstructor();
  const ownWordings = useOwnWordings();
  const today = useToday();
  return { studentRecords, template, instructor, ownWordings, today };
}
