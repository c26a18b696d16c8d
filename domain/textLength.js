import { string } from "yup";
import { MAX_NAME_LENGTH } from "../constants/limits";
import { normalizeLine } from "./text";

export function formatLengthError(maxLength) {
  return `Use ${maxLength.toLocaleString("en-US")} characters or fewer.`;
}

/** Returns the yup schema of a single-line input. */
export function createLineSchema(maxLength) {
  return string().transform(normalizeLine).max(maxLength, formatLengthError(maxLength));
}

/** Returns the yup schema of an input that keeps its line breaks. */
export function createMultilineSchema(maxLength) {
  return string().trim().max(maxLength, formatLengthError(maxLength));
}

/** For a person's name or number. Counts code points, so a character outside the Basic Multilingual Plane counts once. */
export const SHORT_LINE_SCHEMA = string()
  .transform(normalizeLine)
  .test("max", formatLengthError(MAX_NAME_LENGTH), (text = "") => [...text].length <= MAX_NAME_LENGTH);
