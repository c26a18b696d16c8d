// A "field" is a placeholder whose value the instructor enters.
import { PLACEHOLDERS } from "../../constants/placeholders";
import { normalizeLine } from "../text";
import { listPlaceholderNames } from "./text";

/** Dates of something that took place by the issue date. */
export const PAST_DATE_FIELDS = ["trainingDate", "completionDate"];

/** Returns the name of every value that an endorsement of wording stores. */
export function listValueNames({ body, scopeFields, validity }) {
  const anchorFields = validity.anchorField ? [validity.anchorField] : [];
  return [...new Set([...listPlaceholderNames(body), ...scopeFields, ...anchorFields])];
}

/** A.44 names an instrumentRating where A.1 names a certificateSought, and the two must share a scope. */
export function hasDerivedCertificateSought(wording) {
  return wording.body.includes("{instrumentRating}") && !wording.body.includes("{certificateSought}");
}

/** Returns the fields of wordings, each once. */
export function listFieldNames(wordings) {
  const names = wordings.flatMap((wording) =>
    listValueNames(wording).filter((name) => name !== "certificateSought" || !hasDerivedCertificateSought(wording)),
  );
  return [...new Set(names)].filter((name) => !PLACEHOLDERS[name].isAutomatic);
}

/** Returns typed or pasted text as it is stored. */
export function normalizeValue(name, value) {
  const { redundantSuffix } = PLACEHOLDERS[name];
  const line = normalizeLine(value);
  return redundantSuffix ? line.replace(redundantSuffix, "") : line;
}
