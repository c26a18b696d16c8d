import { EVENT_RESULT_LABELS } from "../../constants/labels";

const RESULT_STYLES = {
  pending: { tone: "neutral", icon: "calendar" },
  pass: { tone: "success", icon: "checkmark-circle" },
  fail: { tone: "error", icon: "close-circle" },
  discontinued: { tone: "warning", icon: "pause-circle" },
};

export const VOID_CHIP = { tone: "error", label: "VOID" };
export const NO_TEST_CHIP = { tone: "neutral", label: "No test on file" };

export function getResultChip(result) {
  return { ...RESULT_STYLES[result], label: EVENT_RESULT_LABELS[result] };
}
