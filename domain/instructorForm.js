import { object, string } from "yup";
import { MAX_NAME_LENGTH } from "../constants/limits";
import { normalizeLine } from "./text";

const TOO_LONG_MESSAGE = `Use ${MAX_NAME_LENGTH} characters or fewer.`;
const isWithinLimit = (text = "") => [...text].length <= MAX_NAME_LENGTH;

/** Example: "# 1234567 cfi" becomes "1234567CFI". */
export function normalizeCertNumber(text) {
  return normalizeLine(text).replace(/[#\s]/g, "").toUpperCase();
}

export const INSTRUCTOR_FORM_SCHEMA = object({
  name: string().transform(normalizeLine).required("Enter your name.").test("max", TOO_LONG_MESSAGE, isWithinLimit),
  certNumber: string()
    .transform(normalizeCertNumber)
    .required("Enter your certificate number.")
    .test("max", TOO_LONG_MESSAGE, isWithinLimit),
  certExpiry: string()
    .nullable()
    .when("certExpiryKind", {
      is: "none",
      otherwise: (schema) => schema.required("Choose the date, or select “No date.”"),
    }),
});

/** signatureUri is a newly picked image that is not stored yet, or "". */
export function toInstructorFormValues({ name, certNumber, certExpiryKind, certExpiry, signatureImageId }) {
  return { name, certNumber, certExpiryKind, certExpiry, signatureImageId, signatureUri: "" };
}

/** Returns the normalized record fields for the form's values. */
export function toInstructorFields({ signatureUri, ...values }) {
  return {
    ...values,
    name: normalizeLine(values.name),
    certNumber: normalizeCertNumber(values.certNumber),
    certExpiry: values.certExpiryKind === "none" ? null : values.certExpiry,
  };
}
