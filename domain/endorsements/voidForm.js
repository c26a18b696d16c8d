import { boolean, object, string } from "yup";
import { MAX_ITEM_NOTE_LENGTH } from "../../constants/limits";
import { normalizeLine } from "../text";

export const VOID_SCHEMA = object({
  reason: string()
    .default("")
    .transform(normalizeLine)
    .max(MAX_ITEM_NOTE_LENGTH, `Use ${MAX_ITEM_NOTE_LENGTH.toLocaleString("en-US")} characters or fewer.`),
  shouldReopenItems: boolean().default(false),
});
