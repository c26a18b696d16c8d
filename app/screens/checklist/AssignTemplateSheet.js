import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import { useTemplate } from "../../../context/useRecords";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { describeReassignment } from "../../../domain/checklist/descriptions";
import TemplatePickerSheet from "../templates/TemplatePickerSheet";

/** Assigns the picked template. Replacing a template asks for confirmation first. */
export default function AssignTemplateSheet({ studentRecords, onClose }) {
  const { student } = studentRecords;
  const { store, checklist } = useServices();
  const { confirmAction, showSnackbar } = useFeedback();
  const runWithRetry = useRunWithRetry();
  const template = useTemplate(student.templateId);

  async function assignTemplate(templateId) {
    onClose();
    const nextTemplate = store.getTemplate(templateId);
    if (nextTemplate === template) return;
    if (template && !(await confirmAction(describeReassignment(studentRecords, template, nextTemplate)))) return;
    if (await runWithRetry(() => checklist.assignTemplate(student.id, templateId))) {
      showSnackbar({ message: nextTemplate ? `${nextTemplate.name} assigned` : "Template removed" });
    }
  }

  return <TemplatePickerSheet selectedTemplateId={template?.id ?? null} onSelect={assignTemplate} onClose={onClose} />;
}
