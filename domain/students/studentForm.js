import { object, string } from "yup";
import { MAX_TEXT_LENGTH } from "../../constants/limits";
import { normalizeLine } from "../text";
import { createMultilineSchema, SHORT_LINE_SCHEMA } from "../textLength";
import { isValidEmail, normalizeEmail } from "./email";
import { isValidPhone, normalizePhone } from "./phone";

export const STUDENT_FORM_SCHEMA = object({
  firstName: SHORT_LINE_SCHEMA.required("Enter a first name."),
  lastName: SHORT_LINE_SCHEMA.required("Enter a last name."),
  email: string()
    .transform(normalizeEmail)
    .test("email", "Enter an email address like name@example.com.", (email) => !email || isValidEmail(email)),
  phone: SHORT_LINE_SCHEMA.transform(normalizePhone).test(
    "phone",
    "Enter a phone number, or leave this blank.",
    (phone) => !phone || isValidPhone(phone),
  ),
  middleName: SHORT_LINE_SCHEMA,
  certNumber: SHORT_LINE_SCHEMA,
  notes: createMultilineSchema(MAX_TEXT_LENGTH),
});

/** photoUri is a newly picked photo that is not stored yet, or "". */
export function toStudentFormValues(student) {
  const { firstName, middleName, lastName, trainingPath, templateId, status, isMedicalRequired, notes } = student;
  return {
    firstName,
    middleName,
    lastName,
    email: student.email ?? "",
    phone: student.phone ?? "",
    certNumber: student.certNumber ?? "",
    trainingPath,
    templateId,
    status,
    isMedicalRequired,
    notes,
    photoId: student.photoId,
    photoUri: "",
  };
}

/** Returns the normalized record fields for the form's values. */
export function toStudentFields({ photoUri, ...values }) {
  return {
    ...values,
    firstName: normalizeLine(values.firstName),
    middleName: normalizeLine(values.middleName),
    lastName: normalizeLine(values.lastName),
    email: normalizeEmail(values.email) || null,
    phone: normalizePhone(values.phone) || null,
    certNumber: normalizeLine(values.certNumber) || null,
    notes: values.notes.trim(),
  };
}
