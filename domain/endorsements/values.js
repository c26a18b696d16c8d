import { PLACEHOLDERS } from "../../constants/placeholders";
import { formatRetestName } from "../../constants/ratings";
import { findEarliestDate } from "../dateOrder";
import { getSignerEndDate } from "../instructor/signer";
import { getFullName } from "../students/studentName";
import {
  hasDerivedCertificateSought,
  listFieldNames,
  listValueNames,
  normalizeValue,
  PAST_DATE_FIELDS,
} from "./fields";
import { listEarlierValues, listEndorsementsInScope } from "./history";

/** Fields that default to the value in the student's latest endorsement. */
const REMEMBERED_FIELDS = ["makeModel", "aircraftCategory", "pilotCertificateGrade", "pilotCertificateNumber"];

function resolveDate(name, { values, issuedAt }, today) {
  // Defaulting to a future issuedAt would count the period from training that has not taken place.
  if (PAST_DATE_FIELDS.includes(name)) return findEarliestDate([values[name] ?? today, issuedAt]);
  return values[name] ?? (name === "flightDate" ? issuedAt : "");
}

function getDefaultText(name, { studentRecords, rating, testKind }) {
  if (name === "testName" && rating && testKind) return formatRetestName(rating, testKind);
  if (rating?.defaultValues[name]) return rating.defaultValues[name];
  if (name === "pilotCertificateNumber" && studentRecords.student.certNumber) return studentRecords.student.certNumber;
  return REMEMBERED_FIELDS.includes(name) ? listEarlierValues(studentRecords, name)[0] : undefined;
}

/** An endorsement that supersedes another keeps its limitations unless the instructor removes them. */
function getSupersededLimitations(studentRecords, wordings, values) {
  const endorsements = wordings.map((wording) => listEndorsementsInScope(studentRecords, wording, values)[0]);
  return endorsements.map((endorsement) => endorsement?.values.limitations).find(Boolean) ?? "";
}

/** Returns the value of each field of wordings: what draft holds, normalized, or else its default, or else "". */
export function resolveFieldValues(draft, wordings, { studentRecords, today, rating, testKind }) {
  const values = {};
  for (const name of listFieldNames(wordings)) {
    values[name] =
      PLACEHOLDERS[name].inputType === "date"
        ? resolveDate(name, draft, today)
        : normalizeValue(name, draft.values[name] ?? getDefaultText(name, { studentRecords, rating, testKind }) ?? "");
  }
  if ("limitations" in values && draft.values.limitations === undefined) {
    values.limitations = getSupersededLimitations(studentRecords, wordings, values);
  }
  return values;
}

export function getAutomaticValues(student, signer, issuedAt) {
  return {
    studentName: getFullName(student),
    issueDate: issuedAt,
    instructorName: signer.name,
    instructorCertNumber: signer.certNumber,
    instructorCertExpiry: getSignerEndDate(signer) ?? "",
  };
}

/** Returns the part of allValues that an endorsement of wording stores. */
export function pickWordingValues(wording, allValues) {
  const derivedValues = hasDerivedCertificateSought(wording) ? { certificateSought: allValues.instrumentRating } : {};
  return Object.fromEntries(listValueNames(wording).map((name) => [name, derivedValues[name] ?? allValues[name]]));
}
