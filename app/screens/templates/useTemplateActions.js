import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useDeleteAndLeave from "../../../context/useDeleteAndLeave";
import { formatCount } from "../../../domain/text";

function describeDeletion(studentCount) {
  if (studentCount === 0) return "No student uses this template. This can’t be undone.";
  return (
    `${formatCount(studentCount, "student")} will have no template. Their completed items and notes stay on record ` +
    "under Earlier training. This can’t be undone."
  );
}

/** Returns the editor's { saveDraft, confirmDelete, isLeaving }. template is null for a draft that was never saved. */
export default function useTemplateActions({ template, studentCount, initialDraft }) {
  const { templates } = useServices();
  const { showSnackbar } = useFeedback();
  const { confirmDelete, isLeaving } = useDeleteAndLeave({
    confirmation: {
      title: `Delete ${initialDraft.name}?`,
      message: describeDeletion(studentCount),
      confirmLabel: "Delete template",
    },
    onDelete: () => templates.deleteTemplate(template.id),
    successMessage: "Template deleted",
  });

  async function saveDraft(draft) {
    if (!template) {
      await templates.addTemplate(draft);
      showSnackbar({ message: "Template saved" });
      return;
    }
    const { version } = await templates.updateTemplate(template.id, initialDraft, draft);
    const effect =
      studentCount === 0 ? "No student uses it yet." : `Updated for ${formatCount(studentCount, "student")}.`;
    showSnackbar({ message: `Saved as version ${version}. ${effect}` });
  }

  return { saveDraft, confirmDelete, isLeaving };
}
