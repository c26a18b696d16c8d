import { normalizeLine } from "../text";

const MAX_EMAIL_LENGTH = 254;
const LOCAL_PART = /^[^\s@<>()[\]\\,;:".]+(?:\.[^\s@<>()[\]\\,;:".]+)*$/;
const DOMAIN = /^(?:(?!-)[\p{L}\p{M}\d-]+(?<!-)\.)+\p{L}[\p{L}\p{M}\d-]+$/u;
const NAMED_ADDRESS = /^[^<>]*<([^<>]+)>[\s,;.]*$/;

/** Returns the bare address in text, as pasted from a mail header, a link or a sentence. Does not validate it. */
export function normalizeEmail(text) {
  return normalizeLine(text.normalize("NFKC"))
    .replace(NAMED_ADDRESS, "$1")
    .replace(/^[\s"'“‘([]+|[\s"'”’)\].,;]+$/g, "")
    .replace(/^mailto: ?([^?]*).*$/i, "$1")
    .replace(/^e-?mail: ?/i, "")
    .replace(/ ?@ ?/, "@");
}

/** Stricter than yup's email(), which accepts "maya@gmail", and open to addresses in any script. */
export function isValidEmail(email) {
  const parts = email.split("@");
  return email.length <= MAX_EMAIL_LENGTH && parts.length === 2 && LOCAL_PART.test(parts[0]) && DOMAIN.test(parts[1]);
}

export function isSameEmail(left, right) {
  return left.toLowerCase() === right.toLowerCase();
}
