import { PLACEHOLDERS } from "../../constants/placeholders";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { locateValues } from "./locateValues";
import { formatValue } from "./text";

/**
 * Returns a body by which locateValues can find the values in the text of endorsement. An own wording can have
 * changed since, so the body for one has a token for every occurrence of every value.
 */
export function getReferenceBody({ wordingId, text, values }) {
  const builtInWording = BUILT_IN_WORDINGS_BY_CODE[wordingId];
  if (builtInWording) return builtInWording.body;
  return Object.keys(values)
    .filter((name) => PLACEHOLDERS[name])
    .map((name) => `{${name}}`.repeat(text.split(formatValue(name, values[name])).length - 1))
    .join("");
}

/** Splits the text of endorsement into segments; one with a name is a filled value. */
export function splitIssuedText(endorsement) {
  return locateValues(endorsement.text, getReferenceBody(endorsement), endorsement.values);
}
