import { boolean, object } from "yup";
import { MAX_ITEM_NOTE_LENGTH } from "../../constants/limits";
import { createLineSchema } from "../textLength";

export const VOID_SCHEMA = object({
  reason: createLineSchema(MAX_ITEM_NOTE_LENGTH).default(""),
  shouldReopenItems: boolean().default(false),
});
