import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { formatCount } from "../../../domain/text";

/** Returns the actions on a student's checklist items. Their identities do not change when the student's records do. */
export default function useChecklistActions(studentId) {
  const navigation = useNavigation();
  const { checklist, device } = useServices();
  const { showSnackbar } = useFeedback();
  const runWithRetry = useRunWithRetry();

  return useMemo(() => {
    function runWithUndo(changeCompletions, getMessage) {
      return runWithRetry(async () => {
        const previousCompletions = await changeCompletions();
        if (previousCompletions.length === 0) return;
        device.haptics.playLightImpact();
        const undoChange = () => runWithRetry(() => checklist.restoreCompletions(previousCompletions));
        showSnackbar({
          message: getMessage(previousCompletions.length),
          action: { label: "Undo", onPress: undoChange },
        });
      });
    }

    return {
      setItemComplete: (item, isComplete) =>
        runWithUndo(
          () => checklist.setItemComplete(studentId, item.id, isComplete),
          () => (isComplete ? "Marked complete" : "Marked not complete"),
        ),

      completeItemsThrough: (item) =>
        runWithUndo(
          () => checklist.completeItemsThrough(studentId, item.id),
          (itemCount) => `${formatCount(itemCount, "item")} marked complete`,
        ),

      /** Opens the gate's pending stage check, or else a new one. */
      openStageCheck({ gateItem, latestEvent }) {
        const params =
          latestEvent?.result === "pending"
            ? { eventId: latestEvent.id }
            : { initialValues: { type: "stageCheck", gateItemId: gateItem.id } };
        navigation.navigate("EventEditor", { studentId, ...params });
      },

      openEndorsement(item, template) {
        navigation.navigate("EndorsementEditor", {
          studentId,
          wordingId: item.endorsementCode,
          rating: template?.rating,
        });
      },
    };
  }, [checklist, device, navigation, runWithRetry, showSnackbar, studentId]);
}
