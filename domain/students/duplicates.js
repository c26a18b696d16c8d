import { getMatchKeys } from "./matchKeys";
import { isSamePhoneDigits } from "./phone";

const MATCHERS = {
  name: isSameName,
  email: (left, right) => left.email !== "" && left.email === right.email,
  phone: (left, right) => isSamePhoneDigits(left.significantDigits, right.significantDigits),
};

/**
 * Returns { student, matchedFields } for the one of students that shares the most of "name", "email" and "phone" with
 * candidate, or null when none shares any.
 */
export function findDuplicateStudent(candidate, students) {
  const candidateKeys = getMatchKeys(candidate);
  const fieldNames = Object.keys(MATCHERS);
  let duplicate = null;
  for (const student of students) {
    const studentKeys = getMatchKeys(student);
    const matchedFields = fieldNames.filter((fieldName) => MATCHERS[fieldName](candidateKeys, studentKeys));
    if (matchedFields.length > (duplicate?.matchedFields.length ?? 0)) duplicate = { student, matchedFields };
  }
  return duplicate;
}

/** A missing middle name, or an initial, matches a full one. */
function isSameName(left, right) {
  if (left.fullName === right.fullName) return true;
  return (
    left.displayName === right.displayName &&
    (left.middleName.startsWith(right.middleName) || right.middleName.startsWith(left.middleName))
  );
}
