import { EVENT_RESULT_LABELS } from "../../constants/labels";

const RESULT_TONES = { pending: "neutral", pass: "success", fail: "error", discontinued: "warning" };

export const VOID_CHIP = { tone: "error", label: "VOID" };
export const NO_TEST_CHIP = { tone: "neutral", label: "No test on file" };

export function getResultChip(result) {
  return { tone: RESULT_TONES[result], label: EVENT_RESULT_LABELS[result] };
}
