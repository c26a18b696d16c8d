import { object, string } from "yup";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "../../constants/limits";
import { normalizeLine } from "../text";
import { isValidEmail, normalizeEmail } from "./email";
import { isValidPhone, normalizePhone } from "./phone";

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
const SHORT_LINE = string()
  .transform(normalizeLine)
  .test("max", `Use ${MAX_NAME_LENGTH} characters or fewer.`, (text = "") => [...text].length <= MAX_NAME_LENGTH);

export const STUDENT_FORM_SCHEMA = object({
  firstName: SHORT_LINE.required("Enter a first name."),
  lastName: SHORT_LINE.required("Enter a last name."),
  email: string()
    .transform(normalizeEmail)
    .test("email", "Enter an email address like name@example.com.", (email) => !email || isValidEmail(email)),
  phone: SHORT_LINE.transform(normalizePhone).test(
    "phone",
    "Enter a phone number, or leave this blank.",
    (phone) => !phone || isValidPhone(phone),
  ),
  middleName: SHORT_LINE,
  certNumber: SHORT_LINE,
  notes: string()
    .trim()
    .max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH.toLocaleString("en-US")} characters or fewer.`),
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
