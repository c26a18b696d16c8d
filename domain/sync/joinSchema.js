import { object, string } from "yup";
import { extractDigits, parseSyncKey, SYNC_KEY_DIGIT_COUNT } from "./syncKey";

function describeMistype({ value = "" }) {
  const digitCount = extractDigits(value).length;
  if (digitCount === 0) return "Enter the sync key from your other device.";
  if (digitCount === SYNC_KEY_DIGIT_COUNT) return "This key has a typo. Check each group against your other device.";
  return `A sync key has ${SYNC_KEY_DIGIT_COUNT} letters and numbers. This one has ${digitCount}.`;
}

export const JOIN_SCHEMA = object({
  syncKey: string().test("checksum", describeMistype, (value = "") => parseSyncKey(value) !== null),
});
