import { EVENT_RESULT_LABELS, EVENT_TYPE_LABELS } from "../../../constants/labels";
import { defineEnum, INSTANT, KEY, OPTIONAL_ID, OPTIONAL_INTEGER, TEXT } from "../fieldTypes";

export const EVENT_FIELDS = {
  studentId: KEY,
  type: defineEnum(EVENT_TYPE_LABELS),
  stage: OPTIONAL_INTEGER,
  // The template item of the gate that a stage check was recorded for.
  gateItemId: OPTIONAL_ID,
  rating: OPTIONAL_ID,
  at: INSTANT,
  examiner: TEXT,
  result: defineEnum(EVENT_RESULT_LABELS),
  score: OPTIONAL_INTEGER,
  notes: TEXT,
};
