import { normalizeLine } from "../text";

const MIN_SUBSCRIBER_DIGIT_COUNT = 7;
const MAX_COUNTRY_CODE_LENGTH = 3;
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const EXTENSION = /(?<=\d) ?(?:ext|x|[#,;]).*$/i;
const INTERNATIONAL_OR_TRUNK_PREFIX = /^(?:011(?=\d{10})|0+)/;

/** Returns the number in text without a tel: scheme or invisible marks, in ASCII digits, and otherwise as formatted. */
export function normalizePhone(text) {
  return normalizeLine(text.normalize("NFKC").replaceAll("%20", " ").replace(/%2b/i, "+"))
    .replace(/^(?:tel|sms|phone|mobile|cell):[/ ]*/i, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16);
}

export function isValidPhone(phone) {
  return /\d/.test(phone);
}

/** Returns the digits of phone without its extension and its international or trunk prefix. */
export function getSignificantDigits(phone) {
  const digits = phone.replace(EXTENSION, "").replace("(0)", "").replace(/\D/g, "");
  return digits.replace(INTERNATIONAL_OR_TRUNK_PREFIX, "");
}

/** Compares two results of getSignificantDigits, either of which may lack the country code. */
export function isSamePhoneDigits(left, right) {
  if (left === right) return left !== "";
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  return (
    shorter.length >= MIN_SUBSCRIBER_DIGIT_COUNT &&
    longer.length - shorter.length <= MAX_COUNTRY_CODE_LENGTH &&
    longer.endsWith(shorter)
  );
}

export function isSamePhone(left, right) {
  return isSamePhoneDigits(getSignificantDigits(left), getSignificantDigits(right));
}
