import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { formatCount } from "../../../domain/text";

function describeDeletion(studentCount) {
  if (studentCount === 0) return "No student uses this template. This cannot be undone.";
  return (
    `${formatCount(studentCount, "student")} will have no template. Their completed items and notes stay on record ` +
    "under Earlier training. This cannot be undone."
  );
}

/** Returns the editor's { saveDraft, deleteTemplate }. template is null for a draft that was never saved. */
export default function useTemplateActions({ template, studentCount, initialDraft }) {
  const { templates } = useServices();
  const { confirmAction, showSnackbar } = useFeedback();
  const runWithRetry = useRunWithRetry();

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

  /** Resolves with whether the template was deleted. */
  async function deleteTemplate() {
    const isConfirmed = await confirmAction({
      title: `Delete ${template.name}?`,
      message: describeDeletion(studentCount),
      confirmLabel: "Delete template",
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await runWithRetry(() => templates.deleteTemplate(template.id)));
    if (isDeleted) showSnackbar({ message: "Template deleted" });
    return isDeleted;
  }

  return { saveDraft, deleteTemplate };
}
