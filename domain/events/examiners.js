import { compareStrings, foldText } from "../text";

const MAX_SUGGESTION_COUNT = 4;

/** Returns { name, searchKey } for each distinct examiner of the events of eventType, most recent first. */
export function listExaminers(allStudentRecords, eventType) {
  const latestInstantByName = new Map();
  for (const { events } of allStudentRecords) {
    for (const { type, examiner, at } of events) {
      if (type === eventType && examiner && at > (latestInstantByName.get(examiner) ?? "")) {
        latestInstantByName.set(examiner, at);
      }
    }
  }
  const examinersByKey = new Map();
  for (const [name] of [...latestInstantByName].sort(([, left], [, right]) => compareStrings(right, left))) {
    const searchKey = foldText(name);
    if (!examinersByKey.has(searchKey)) examinersByKey.set(searchKey, { name, searchKey });
  }
  return [...examinersByKey.values()];
}

/** Returns the first few names in examiners that contain typedText, apart from the one already typed in full. */
export function suggestExaminers(examiners, typedText) {
  const typedKey = foldText(typedText);
  return examiners
    .filter(({ name, searchKey }) => searchKey.includes(typedKey) && name !== typedText)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}
