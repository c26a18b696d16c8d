import { PLACEHOLDERS } from "../../constants/placeholders";
import { normalizeScopeValue } from "../status/scope";
import { listEarlierValues } from "./history";

const MAX_EARLIER_VALUE_COUNT = 4;
const MIN_MAKE_MODEL_COUNT = 2;

/** Returns the first of each set of spellings that name one scope, such as "Cessna 172" and "cessna-172". */
function removeDuplicateValues(values) {
  const valuesByScope = new Map();
  for (const value of new Set(values.filter(Boolean))) {
    const scope = normalizeScopeValue(value);
    if (!valuesByScope.has(scope)) valuesByScope.set(scope, value);
  }
  return [...valuesByScope.values()];
}

/** Returns the makes and models in the endorsements of all students, most used first. */
function listCommonMakeModels(allStudentRecords) {
  const counts = new Map();
  for (const { endorsements } of allStudentRecords) {
    for (const { values, voidedAt } of endorsements) {
      if (!voidedAt) counts.set(values.makeModel, (counts.get(values.makeModel) ?? 0) + 1);
    }
  }
  return removeDuplicateValues([...counts.keys()].sort((left, right) => counts.get(right) - counts.get(left)));
}

/** Returns the chips of the field name. A student with few aircraft is also offered those that others fly most. */
export function listSuggestions(name, studentRecords, allStudentRecords) {
  const earlierValues = removeDuplicateValues(listEarlierValues(studentRecords, name)).slice(
    0,
    MAX_EARLIER_VALUE_COUNT,
  );
  if (name === "makeModel" && earlierValues.length < MIN_MAKE_MODEL_COUNT) {
    return removeDuplicateValues([...earlierValues, ...listCommonMakeModels(allStudentRecords)]).slice(
      0,
      MIN_MAKE_MODEL_COUNT,
    );
  }
  // The chosen rating names the test; the name of an earlier test would contradict it.
  if (["testName", "certificateSought"].includes(name)) return [];
  return removeDuplicateValues([...earlierValues, ...(PLACEHOLDERS[name].suggestions ?? [])]);
}
