import { findEarliestDate } from "../dateOrder";
import { formatDate, getCalendarMonthsEnd } from "../dates";

/** 14 CFR 61.23(d): the period for solo flight and checkrides, which is the same for every class of medical. */
const MEDICAL_MONTH_COUNTS = { under40: 60, atLeast40: 24 };
/** 14 CFR 61.23(c)(3). */
const BASIC_MED_MONTH_COUNTS = { course: 24, exam: 48 };

/**
 * Returns the last valid day of a medical. expiryBasis is "under40" or "atLeast40", by age on examDate, or "basicMed", which
 * also needs courseDate. Returns null while an input is missing, so that the longer period is never assumed.
 */
export function calculateMedicalExpiry({ expiryBasis, examDate, courseDate }) {
  if (!expiryBasis || !examDate) return null;
  if (expiryBasis !== "basicMed") return getCalendarMonthsEnd(examDate, MEDICAL_MONTH_COUNTS[expiryBasis]);
  if (!courseDate) return null;
  const courseEndDate = getCalendarMonthsEnd(courseDate, BASIC_MED_MONTH_COUNTS.course);
  const examEndDate = getCalendarMonthsEnd(examDate, BASIC_MED_MONTH_COUNTS.exam);
  return findEarliestDate([courseEndDate, examEndDate]);
}

/** Explains the result of calculateMedicalExpiry(values); returns null when there is none. */
export function describeMedicalExpiry(values) {
  const expiresAt = calculateMedicalExpiry(values);
  if (!expiresAt) return null;
  const { course, exam } = BASIC_MED_MONTH_COUNTS;
  const reason =
    values.expiryBasis === "basicMed"
      ? `the earlier of ${course} calendar months from the course and ${exam} from the exam.`
      : `${MEDICAL_MONTH_COUNTS[values.expiryBasis]} calendar months. If an earlier date is printed, enter that.`;
  return `Works out to ${formatDate(expiresAt)}: ${reason}`;
}
