import { useCallback } from "react";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useRunWithRetry from "../../../context/useRunWithRetry";
import { canDismiss, getRenewal } from "../../../domain/status/renewal";
import useFixNavigation from "./useFixNavigation";

const SERVICE_NAMES = { endorsement: "endorsements", document: "documents", knowledgeTest: "events" };

/**
 * Returns { listOptions, openFix, sheet }. listOptions(sourceType, record, status) returns the menu options that renew,
 * dismiss or reopen record, and may be empty. The caller renders sheet.
 */
export default function useExpiryActions() {
  const services = useServices();
  const { showSnackbar } = useFeedback();
  const runWithRetry = useRunWithRetry();
  const { openFix, sheet } = useFixNavigation();

  const listOptions = useCallback(
    (sourceType, record, status) => {
      const saveDismissed = (isDismissed) =>
        runWithRetry(() => services[SERVICE_NAMES[sourceType]].setDismissed(record, isDismissed));

      async function changeDismissed(isDismissed) {
        if (!(await saveDismissed(isDismissed))) return;
        showSnackbar({
          message: isDismissed ? "Marked no longer needed" : "Tracking it again",
          action: { label: "Undo", onPress: () => saveDismissed(!isDismissed) },
        });
      }

      const renewal = getRenewal(sourceType, record, status);
      return [
        renewal && { label: renewal.menuLabel, icon: "refresh", onPress: () => openFix(record.studentId, renewal.fix) },
        canDismiss(status) && {
          label: "No longer needed",
          subtitle: "Stops its badge and reminders. It stays on file.",
          icon: "notifications-off-outline",
          onPress: () => changeDismissed(true),
        },
        status.closedReason === "dismissed" && {
          label: "Track again",
          icon: "notifications-outline",
          onPress: () => changeDismissed(false),
        },
      ].filter(Boolean);
    },
    [openFix, runWithRetry, services, showSnackbar],
  );

  return { listOptions, openFix, sheet };
}
