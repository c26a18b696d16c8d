import { object, string } from "yup";
import { normalizeLine } from "../text";
import { SHORT_LINE_SCHEMA } from "../textLength";

/** Example: "# 1234567 cfi" becomes "1234567CFI". */
export function normalizeCertNumber(text) {
  return normalizeLine(text).replace(/[#\s]/g, "").toUpperCase();
}

export const INSTRUCTOR_FORM_SCHEMA = object({
  name: SHORT_LINE_SCHEMA.required("Enter your name."),
  certNumber: SHORT_LINE_SCHEMA.transform(normalizeCertNumber).required("Enter your certificate number."),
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
