import { compareEndorsements, normalizeScopeValue } from "../status/scope";

export function findEndorsement(studentRecords, id) {
  return studentRecords.endorsements.find((endorsement) => endorsement.id === id);
}

/** Returns the endorsements that are not void, newest first. */
export function listRecentEndorsements(endorsements) {
  return endorsements
    .filter((endorsement) => !endorsement.voidedAt)
    .sort((first, second) => compareEndorsements(second, first));
}

/** Returns the first of each set of spellings that name one scope, such as "Cessna 172" and "cessna-172". */
export function removeDuplicateValues(values) {
  const valuesByScope = new Map();
  for (const value of new Set(values.filter(Boolean))) {
    const scope = normalizeScopeValue(value);
    if (!valuesByScope.has(scope)) valuesByScope.set(scope, value);
  }
  return [...valuesByScope.values()];
}

/** Returns the distinct values of the field name in the student's endorsements, newest first. */
export function listEarlierValues(studentRecords, name) {
  return removeDuplicateValues(listRecentEndorsements(studentRecords.endorsements).map(({ values }) => values[name]));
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

/** Returns the makes and models in the endorsements of all students, most used first. */
export function listCommonMakeModels(allStudentRecords) {
  const counts = new Map();
  for (const { endorsements } of allStudentRecords) {
    for (const { values, voidedAt } of endorsements) {
      if (!voidedAt) counts.set(values.makeModel, (counts.get(values.makeModel) ?? 0) + 1);
    }
  }
  return removeDuplicateValues([...counts.keys()].sort((first, second) => counts.get(second) - counts.get(first)));
}
