import { object, string } from "yup";
import { formatDate } from "../dates";
import { calculateMedicalExpiry } from "./medicalExpiry";

/** A record of these types says nothing without its photo. */
const PHOTO_REQUIRED_TYPES = ["logbookPage", "endorsement", "other"];

/** document is the record to edit, or { type } for a new one. photoUri is a picked photo that is not yet stored. */
export function toDocumentFormValues(document) {
  const { type, imageId = null, expiresAt = null, examDate = null, courseDate = null, expiryBasis = null } = document;
  return { type, imageId, photoUri: null, expiresAt, examDate, courseDate, expiryBasis };
}

/** Applies changes to the exam fields. An expiresAt calculated from the previous inputs never outlives them. */
export function changeExamValues(values, changes) {
  const nextValues = { ...values, ...changes };
  const enteredExpiry = values.expiresAt === calculateMedicalExpiry(values) ? null : values.expiresAt;
  return { ...nextValues, expiresAt: calculateMedicalExpiry(nextValues) ?? enteredExpiry };
}

/** Clears the exam fields when type changes, so that a medical's calculated date never passes to another type. */
export function changeDocumentType(values, type) {
  if (type === values.type) return values;
  return { ...changeExamValues(values, { examDate: null, courseDate: null, expiryBasis: null }), type };
}

export function createDocumentFormSchema(today) {
  const optionalString = string().nullable();
  const createPastDateSchema = (message) => optionalString.test("past", message, (date) => !date || date <= today);
  const hasPhoto = ({ photoUri, imageId }) => Boolean(photoUri ?? imageId);

  return object({
    photoUri: optionalString.test(
      "required",
      "Add a photo of the document.",
      (_, { parent }) => hasPhoto(parent) || !PHOTO_REQUIRED_TYPES.includes(parent.type),
    ),
    expiresAt: optionalString
      .test(
        "required",
        "Enter the date, or add a photo of the medical.",
        (expiresAt, { parent }) => Boolean(expiresAt) || hasPhoto(parent) || parent.type !== "medical",
      )
      .test(
        "afterExam",
        "This date is before the exam date.",
        (expiresAt, { parent }) => !expiresAt || !parent.examDate || expiresAt >= parent.examDate,
      )
      .test("withinPeriod", (expiresAt, { parent, createError }) => {
        const lastDate = calculateMedicalExpiry(parent);
        if (!expiresAt || !lastDate || expiresAt <= lastDate) return true;
        return createError({
          message: `The exam works out to ${formatDate(lastDate)}. Use that date or an earlier one.`,
        });
      })
      .test("withinLongestPeriod", (expiresAt, { parent, createError }) => {
        if (parent.type !== "medical" || !expiresAt || calculateMedicalExpiry(parent)) return true;
        const lastDate = calculateMedicalExpiry({ examDate: parent.examDate ?? today, expiryBasis: "under40" });
        return (
          expiresAt <= lastDate ||
          createError({ message: `This medical can’t run past ${formatDate(lastDate)}. Check the date.` })
        );
      }),
    examDate: createPastDateSchema("The exam date can’t be in the future."),
    courseDate: createPastDateSchema("The course date can’t be in the future."),
  });
}
