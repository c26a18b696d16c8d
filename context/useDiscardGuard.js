import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useFeedback } from "./FeedbackContext";

/** The confirmAction request for leaving an edited form. A sheet uses it directly. */
export const DISCARD_CONFIRMATION = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/**
 * Asks before the screen closes by button, swipe or Android Back while isDirty.
 * Returns allowLeaving(), to call before navigating away after a save.
 */
export default function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmAction(DISCARD_CONFIRMATION))) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
