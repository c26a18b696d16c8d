import { useFeedback } from "./FeedbackContext";

const DISCARD_CONFIRMATION = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Returns confirmDiscard(onDiscard), which calls onDiscard at once, or while isDirty, only after the user agrees. */
export default function useDiscardConfirmation(isDirty) {
  const { confirmAction } = useFeedback();

  return async function confirmDiscard(onDiscard) {
    if (!isDirty || (await confirmAction(DISCARD_CONFIRMATION))) onDiscard();
  };
}
