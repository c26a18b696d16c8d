import { compareEndorsements, normalizeScopeValue } from "../status/scope";

export function findEndorsement(studentRecords, id) {
  return studentRecords.endorsements.find((endorsement) => endorsement.id === id);
}

export function isOwnAndNotVoid({ signer, voidedAt }) {
  return !signer.isOtherInstructor && !voidedAt;
}

/** Returns the endorsements that are not void, newest first. */
function listRecentEndorsements(endorsements) {
  return endorsements
    .filter((endorsement) => !endorsement.voidedAt)
    .sort((left, right) => compareEndorsements(right, left));
}

/** Returns the non-empty values of the field name in the student's endorsements, newest first. */
export function listEarlierValues(studentRecords, name) {
  return listRecentEndorsements(studentRecords.endorsements)
    .map(({ values }) => values[name])
    .filter(Boolean);
}

/** Returns the student's endorsements in the supersession group of wording and the scope of values, newest first. */
export function listEndorsementsInScope(studentRecords, wording, values) {
  const hasSameValue = (endorsement, name) =>
    normalizeScopeValue(endorsement.values[name]) === normalizeScopeValue(values[name]);
  return listRecentEndorsements(studentRecords.endorsements).filter(
    (endorsement) =>
      endorsement.supersessionGroup === wording.supersessionGroup &&
      wording.scopeFields.every((name) => hasSameValue(endorsement, name)),
  );
}
