// The facts are from FAA AC 61-65K Appendix A of 2025-11-14 and 14 CFR as of 2026-12-11. The bodies are this project's
// text, not the FAA's. supersessionGroup, scopeFields, requiredGroups and retentionCategory are model-labelled from
// the rules.

import { ADDITIONAL_WORDINGS } from "./additional";
import { COMMERCIAL_WORDINGS } from "./commercial";
import { FLIGHT_INSTRUCTOR_WORDINGS } from "./flightInstructor";
import { GROUND_INSTRUCTOR_WORDINGS } from "./groundInstructor";
import { INSTRUMENT_WORDINGS } from "./instrument";
import { NIGHT_VISION_WORDINGS } from "./nightVision";
import { PRACTICAL_TEST_WORDINGS } from "./practicalTest";
import { PRIVATE_WORDINGS } from "./private";
import { RECREATIONAL_WORDINGS } from "./recreational";
import { ROBINSON_WORDINGS } from "./robinson";
import { SIMPLIFIED_CONTROLS_WORDINGS } from "./simplifiedControls";
import { SPORT_WORDINGS } from "./sport";
import { SPORT_INSTRUCTOR_WORDINGS } from "./sportInstructor";
import { STUDENT_WORDINGS } from "./student";
import { STUDENT_SPORT_RECREATIONAL_WORDINGS } from "./studentSportRecreational";

const CATEGORY_DEFINITIONS = [
  { value: "student", label: "Student", wordings: STUDENT_WORDINGS },
  { value: "private", label: "Private", wordings: PRIVATE_WORDINGS },
  { value: "instrument", label: "Instrument", wordings: INSTRUMENT_WORDINGS },
  { value: "commercial", label: "Commercial", wordings: COMMERCIAL_WORDINGS },
  { value: "practicalTest", label: "Checkride", wordings: PRACTICAL_TEST_WORDINGS },
  { value: "additional", label: "Reviews and add-ons", wordings: ADDITIONAL_WORDINGS },
  { value: "flightInstructor", label: "Instructor", wordings: FLIGHT_INSTRUCTOR_WORDINGS },
  { value: "sport", label: "Sport", wordings: SPORT_WORDINGS },
  { value: "studentSportRecreational", label: "Sport or rec. student", wordings: STUDENT_SPORT_RECREATIONAL_WORDINGS },
  { value: "sportInstructor", label: "Sport instructor", wordings: SPORT_INSTRUCTOR_WORDINGS },
  { value: "recreational", label: "Recreational", wordings: RECREATIONAL_WORDINGS },
  { value: "robinson", label: "Robinson", wordings: ROBINSON_WORDINGS },
  { value: "groundInstructor", label: "Ground instructor", wordings: GROUND_INSTRUCTOR_WORDINGS },
  { value: "nightVision", label: "Night vision", wordings: NIGHT_VISION_WORDINGS },
  { value: "simplifiedControls", label: "Simplified controls", wordings: SIMPLIFIED_CONTROLS_WORDINGS },
];

/** Returns the integer part of acNumber: 14 for "A.14". */
function parseAcNumber(acNumber) {
  return Number(acNumber.replace("A.", ""));
}

/** Each wordingCategory with its chip label, most used first. */
export const WORDING_CATEGORIES = CATEGORY_DEFINITIONS.map(({ value, label }) => ({ value, label }));

/**
 * Every built-in wording, sorted by acNumber.
 *
 * - code: the stable key. Persist it, never acNumber, which changes between revisions of the AC.
 * - body: text with {name} tokens, each a key of PLACEHOLDERS. validity.anchorField and scopeFields can name
 *   placeholders that body does not contain.
 * - validity: defines the last valid day by kind. "days": the anchorField date + periodCount. "calendarMonths": the
 *   last day of that date's month + periodCount. "singleFlight" and "manual": that date itself. "none": no expiry.
 * - supersessionGroup: an endorsement supersedes a student's earlier one when this and every scopeFields value match.
 * - requiredGroups: the supersession groups that must also be current, for the same makeModel where both have one.
 * - retentionCategory: "tsa" is retained for 5 years and any other value for 3; null has no retention rule.
 * - hint: an optional caution for the instructor, not part of the endorsement.
 */
export const BUILT_IN_WORDINGS = CATEGORY_DEFINITIONS.flatMap(({ value, wordings }) =>
  wordings.map((wording) => ({ ...wording, id: wording.code, builtIn: true, wordingCategory: value })),
).sort((first, second) => parseAcNumber(first.acNumber) - parseAcNumber(second.acNumber));

export const BUILT_IN_WORDINGS_BY_CODE = Object.fromEntries(
  BUILT_IN_WORDINGS.map((wording) => [wording.code, wording]),
);
