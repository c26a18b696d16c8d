import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useFeedback } from "./FeedbackContext";
import useAction from "./useAction";

/**
 * confirmDelete() asks with confirmation, runs onDelete, and closes the screen. isLeaving tells the screen that its
 * record is gone because of this deletion, and not one on another device.
 */
export default function useDeleteAndLeave({ confirmation, onDelete, successMessage }) {
  const navigation = useNavigation();
  const { confirmAction, showSnackbar } = useFeedback();
  const { runAction } = useAction();
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmDelete() {
    if (!(await confirmAction({ ...confirmation, isDestructive: true }))) return;
    setIsLeaving(true);
    if (await runAction(onDelete)) {
      if (navigation.isFocused()) navigation.goBack();
      showSnackbar({ message: successMessage });
    } else {
      setIsLeaving(false);
    }
  }

  return { confirmDelete, isLeaving };
}
