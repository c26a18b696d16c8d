// The form shows a placeholder by its label, {Make and model}; a stored body has its name, {makeModel}.
import { object, string } from "yup";
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { PLACEHOLDERS } from "../../constants/placeholders";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { foldText } from "../text";
import { createLineSchema, createMultilineSchema } from "../textLength";
import { formatPeriod } from "./labels";
import { listPlaceholderNames, renderSegments } from "./text";
import { pickWordingRules } from "./wordings";

export const VALIDITY_KIND_LABELS = { none: "No expiry", days: "Days", calendarMonths: "Calendar months" };
const MAX_PERIOD_COUNTS = { days: 3_650, calendarMonths: 120 };
const BRACED_TEXT = /\{+([^{}]*)\}+/g;

const toLookupKey = (text) => foldText(text).replace(/[^a-z]/g, "");
const NAMES_BY_LOOKUP_KEY = new Map(
  Object.entries(PLACEHOLDERS).flatMap(([name, { label }]) => [name, label].map((text) => [toLookupKey(text), name])),
);

function formatToken(name) {
  return `{${PLACEHOLDERS[name].label}}`;
}

/** Returns the form's text as a stored body. A token can be a label or a name, in any case and spacing. */
export function parseBody(text) {
  return text
    .replace(/\r\n?/g, "\n")
    .trim()
    .replace(BRACED_TEXT, (_, label) => `{${NAMES_BY_LOOKUP_KEY.get(toLookupKey(label)) ?? label}}`);
}

/** Returns the validity that a regulation sets for wording, which is a built-in or a copy of one; otherwise null. */
export function findRegulatoryValidity(wording) {
  const validity = BUILT_IN_WORDINGS_BY_CODE[wording?.code]?.validity;
  return validity && validity.kind !== "none" ? validity : null;
}

/** wording is the one to edit or duplicate, or null for a new one. */
export function toWordingFormValues(wording) {
  const segments = renderSegments(wording?.body ?? "", {});
  return {
    title: wording?.title ?? "",
    body: segments.map(({ text, name }) => (name ? formatToken(name) : text)).join(""),
    validityKind: wording?.validity.kind ?? "none",
    periodCount: String(wording?.validity.periodCount ?? ""),
  };
}

/** A copy of a built-in can have a shorter period than its regulation, but no longer one and no other kind. */
export function createWordingFormSchema(wording) {
  const regulatoryValidity = findRegulatoryValidity(wording);
  const kinds = regulatoryValidity ? [regulatoryValidity.kind] : Object.keys(VALIDITY_KIND_LABELS);
  return object({
    title: createLineSchema(MAX_TITLE_LENGTH).required("Enter a title."),
    body: createMultilineSchema(MAX_TEXT_LENGTH)
      .required("Enter the wording.")
      .test("knownPlaceholders", (body, { createError }) => {
        const token = body?.match(BRACED_TEXT)?.find((text) => !NAMES_BY_LOOKUP_KEY.has(toLookupKey(text)));
        return !token || createError({ message: () => `${token} isn’t a placeholder. Use the buttons to insert one.` });
      }),
    validityKind: string().required().oneOf(kinds),
    periodCount: string()
      .transform(foldText)
      .test("periodCountRange", (text, { parent, createError }) => {
        const kind = parent.validityKind;
        if (!MAX_PERIOD_COUNTS[kind]) return true;
        const periodCount = regulatoryValidity?.periodCount ?? MAX_PERIOD_COUNTS[kind];
        if (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= periodCount) return true;
        return createError({ message: `Enter a whole number, from 1 to ${formatPeriod({ kind, periodCount })}.` });
      }),
  });
}

function createValidity({ validityKind: kind, periodCount: periodCountText }, wording) {
  const regulatoryValidity = findRegulatoryValidity(wording);
  if (!MAX_PERIOD_COUNTS[kind]) return regulatoryValidity ?? { kind };
  const periodCount = Number(periodCountText);
  if (periodCount === regulatoryValidity?.periodCount) return regulatoryValidity;
  return { kind, periodCount, anchorField: regulatoryValidity?.anchorField ?? "issueDate" };
}

/**
 * Returns the fields of the own wording with id. Throws a yup ValidationError for invalid formValues.
 * A copy of a built-in keeps its code, group and scope. Any other wording is its own group, scoped by make and model.
 */
export function toWordingFields(id, formValues, baseWording) {
  const validValues = createWordingFormSchema(baseWording).validateSync(formValues);
  const body = parseBody(validValues.body);
  const builtInWording = BUILT_IN_WORDINGS_BY_CODE[baseWording?.code];
  const scopeFields = listPlaceholderNames(body).filter((name) => name === "makeModel");
  const rules = builtInWording ? pickWordingRules(builtInWording) : { code: id, supersessionGroup: id, scopeFields };
  return { ...rules, title: validValues.title, body, validity: createValidity(validValues, baseWording) };
}

/** Returns { text, cursorIndex } after the token of name replaces the range [start, end) of text. */
export function insertToken(text, { start, end }, name) {
  const precedingText = text.slice(0, start);
  const followingText = text.slice(end);
  const head = precedingText + (/[^\s("“]$/.test(precedingText) ? " " : "") + formatToken(name);
  return { text: head + (/^[\w{]/.test(followingText) ? " " : "") + followingText, cursorIndex: head.length };
}
