import { STUDENT_STATUS_LABELS } from "../../../constants/labels";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { getOfferedStatus } from "../../../domain/events/events";

const OFFER_TITLES = { checkridePending: "Checkride scheduled", certificated: "Checkride passed" };

/** Returns offerStatus(previousEvent, event), which offers the status that a saved checkride implies for student. */
export default function useStatusOffer(student) {
  const { students } = useServices();
  const { confirmAction } = useFeedback();
  const runWithRetry = useRunWithRetry();

  return async function offerStatus(previousEvent, event) {
    const status = getOfferedStatus(student, previousEvent, event);
    if (!status) return;
    const isAccepted = await confirmAction({
      title: OFFER_TITLES[status],
      message: `Change ${student.firstName}’s status to ${STUDENT_STATUS_LABELS[status]}?`,
      confirmLabel: "Change status",
      cancelLabel: `Keep ${STUDENT_STATUS_LABELS[student.status]}`,
    });
    if (isAccepted) await runWithRetry(() => students.updateStudent(student.id, { status }));
  };
}
