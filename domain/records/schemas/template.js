import { ITEM_CATEGORY_LABELS, ITEM_KIND_LABELS, TRAINING_PATH_LABELS } from "../../../constants/labels";
import { BOOLEAN, defineEnum, INTEGER, KEY, OPTIONAL_ID, OPTIONAL_INSTANT, OPTIONAL_TEXT, TEXT } from "../fieldTypes";

export const TEMPLATE_FIELDS = {
  name: TEXT,
  pathType: defineEnum(TRAINING_PATH_LABELS),
  rating: OPTIONAL_ID,
  version: INTEGER,
  updatedAt: OPTIONAL_INSTANT,
};

export const TEMPLATE_ITEM_FIELDS = {
  templateId: KEY,
  order: INTEGER,
  title: TEXT,
  kind: defineEnum(ITEM_KIND_LABELS),
  category: defineEnum(ITEM_CATEGORY_LABELS),
  stageGate: BOOLEAN,
  reference: OPTIONAL_TEXT,
  endorsementCode: OPTIONAL_TEXT,
};
