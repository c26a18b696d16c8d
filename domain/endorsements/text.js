// A "body" is text with {name} tokens. A "segment" is { text, name }, where name is null for literal text.
import { PLACEHOLDERS } from "../../constants/placeholders";
import { formatDate, isValidDate } from "../dates";

const TOKEN_PATTERN = new RegExp(`\\{(${Object.keys(PLACEHOLDERS).join("|")})\\}`);
/** Matches an unknown {token}, and a [blank] as the advisory circular prints it. */
const BLANK_PATTERN = /\{[^{}]*\}|\[[^[\]]*\]/;

/** Returns value as the text shows it. An empty required value is its label in square brackets. */
export function formatValue(name, value) {
  const { label, inputType, emptyText } = PLACEHOLDERS[name];
  if (!value) return emptyText ?? `[${label}]`;
  return inputType === "date" && isValidDate(value) ? formatDate(value) : value;
}

export function renderSegments(body, values) {
  // TOKEN_PATTERN has one capture group, so split puts the names at odd indexes.
  return body
    .split(TOKEN_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? { text: part, name: null } : { text: formatValue(part, values[part]), name: part },
    );
}

export function joinSegments(segments) {
  return segments.map((segment) => segment.text).join("");
}

export function renderText(body, values) {
  return joinSegments(renderSegments(body, values));
}

/** Returns each placeholder name of body once, in order. */
export function listPlaceholderNames(body) {
  return [...new Set(body.split(TOKEN_PATTERN).filter((_, index) => index % 2 === 1))];
}

/** Returns the first blank of body that no field can fill, or undefined. */
export function findUnknownBlank(body) {
  return body.split(TOKEN_PATTERN).join("").match(BLANK_PATTERN)?.[0];
}
