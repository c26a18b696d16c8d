import { getCalendarMonthsEnd } from "../dates";

/** 14 CFR 61.23(d): the period for solo flight and checkrides, which is the same for every class of medical. */
export const MEDICAL_MONTH_COUNTS = { under40: 60, atLeast40: 24 };
/** 14 CFR 61.23(c)(3). */
export const BASIC_MED_MONTH_COUNTS = { course: 24, exam: 48 };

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
  return courseEndDate < examEndDate ? courseEndDate : examEndDate;
}
