import { EVENT_RESULT_LABELS, EVENT_TYPE_LABELS } from "../../../constants/labels";
import {
  defineEnum,
  INSTANT,
  KEY,
  OPTIONAL_DATE,
  OPTIONAL_ID,
  OPTIONAL_INSTANT,
  OPTIONAL_INTEGER,
  TEXT,
} from "../fieldTypes";

export const EVENT_FIELDS = {
  studentId: KEY,
  type: defineEnum(EVENT_TYPE_LABELS),
  stage: OPTIONAL_INTEGER,
  // The template item of the gate that a stage check was recorded for.
  gateItemId: OPTIONAL_ID,
  rating: OPTIONAL_ID,
  at: INSTANT,
  // The date of `at` in the time zone where it was entered.
  localDate: OPTIONAL_DATE,
  examiner: TEXT,
  result: defineEnum(EVENT_RESULT_LABELS),
  score: OPTIONAL_INTEGER,
  notes: TEXT,
  dismissedAt: OPTIONAL_INSTANT,
};
