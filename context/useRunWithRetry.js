import { useCallback } from "react";
import { ERROR_MESSAGES, UNEXPECTED_ERROR_MESSAGE } from "../constants/errorMessages";
import { useFeedback } from "./FeedbackContext";
import { useServices } from "./ServicesContext";

const RETRY_ACTIONS = [
  { label: "Try again", value: true },
  { label: "Not now", value: false, variant: "text" },
];
const ACKNOWLEDGE_ACTIONS = [{ label: "OK", value: false }];

/**
 * Returns runWithRetry(action), which awaits action, and on failure tells the user and offers to run it again.
 * It resolves with whether action succeeded, and never rejects.
 */
export default function useRunWithRetry() {
  const { log } = useServices();
  const { showDialog } = useFeedback();

  return useCallback(
    async (action) => {
      let shouldRun = true;
      while (shouldRun) {
        try {
          await action();
          return true;
        } catch (error) {
          log.error("User action failed", { error });
          const { title, message, isRetryable } = ERROR_MESSAGES[error?.code] ?? UNEXPECTED_ERROR_MESSAGE;
          shouldRun = await showDialog({ title, message, actions: isRetryable ? RETRY_ACTIONS : ACKNOWLEDGE_ACTIONS });
        }
      }
      return false;
    },
    [log, showDialog],
  );
}
