import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { WORDING_RULE_FIELDS } from "../records/schemas/endorsement";
import { compareStrings, foldText } from "../text";

/** Returns the built-in or own wording with wordingId, or null. */
export function findWording(wordingId, ownWordings) {
  return BUILT_IN_WORDINGS_BY_CODE[wordingId] ?? ownWordings.find(({ id }) => id === wordingId) ?? null;
}

/** Returns the fields that an endorsement copies from its wording. */
export function pickWordingRules(wording) {
  return Object.fromEntries(Object.keys(WORDING_RULE_FIELDS).map((fieldName) => [fieldName, wording[fieldName]]));
}

export function sortByTitle(wordings) {
  return [...wordings].sort((left, right) => compareStrings(foldText(left.title), foldText(right.title)));
}
