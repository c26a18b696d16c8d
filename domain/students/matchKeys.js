import { memoizeByObject } from "../memoize";
import { foldText } from "../text";
import { getSignificantDigits } from "./phone";

/** Returns foldedText without separators, so that "smith-jones" equals "smith jones". */
export function removeSeparators(foldedText) {
  return foldedText.replace(/[\s.,()+#\u2010-\u2015-]/g, "");
}

function createKey(text) {
  return text ? removeSeparators(foldText(text)) : "";
}

/** Returns the comparison keys of student that search and duplicate detection use. */
export const getMatchKeys = memoizeByObject((student) => {
  const [firstName, middleName, lastName] = [student.firstName, student.middleName, student.lastName].map(createKey);
  const phone = student.phone ?? "";
  return {
    displayName: firstName + lastName,
    // Chinese, Japanese and Korean names are typed in this order, without a space.
    surnameFirstName: lastName + firstName,
    middleName,
    fullName: firstName + middleName + lastName,
    email: student.email ? foldText(student.email) : "",
    significantDigits: getSignificantDigits(phone),
    searchText: [firstName, middleName, lastName, phone.replace(/\D/g, ""), createKey(student.certNumber)].join(" "),
  };
});
