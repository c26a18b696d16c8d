import { BUILT_IN_WORDINGS } from "../../constants/wordings";
import { hasPassedCheckride, listPassedCheckrides } from "./passedCheckrides";
import { getEndorsementRating, PROFICIENCY_CHECK_GROUP, TEST_RETENTION_CATEGORIES } from "./scope";

const STUDENT_CATEGORIES = ["student", "studentSportRecreational"];

/** Excludes the solo endorsements that a certificated pilot can hold, such as A.61 and A.76. */
const STUDENT_SOLO_GROUPS = new Set(
  BUILT_IN_WORDINGS.filter(
    (wording) => wording.retentionCategory === "solo" && STUDENT_CATEGORIES.includes(wording.wordingCategory),
  ).map((wording) => wording.supersessionGroup),
);

function isCertificated(student) {
  return (student.status === "archived" ? student.statusBeforeArchive : student.status) === "certificated";
}

/** Returns why endorsement is closed on date, or null when it is not. */
export function findClosedReason(endorsement, { student, events }, date) {
  const { issuedAt, expiresAt, supersessionGroup } = endorsement;
  if (endorsement.dismissedAt) return "dismissed";
  if (expiresAt && expiresAt < date) {
    if (endorsement.validity.kind === "singleFlight") return "flightPassed";
    if (supersessionGroup === PROFICIENCY_CHECK_GROUP) return "currencyUnknown";
  }
  if (STUDENT_SOLO_GROUPS.has(supersessionGroup)) {
    if (listPassedCheckrides(events, issuedAt, date).length > 0) return "checkridePassed";
    if (isCertificated(student)) return "certificated";
  }
  if (TEST_RETENTION_CATEGORIES.includes(endorsement.retentionCategory)) {
    if (hasPassedCheckride(events, getEndorsementRating(endorsement), issuedAt, date)) return "checkridePassed";
  }
  return null;
}
