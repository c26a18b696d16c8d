import { cleanName } from "./students/cleanName";
import { isSameEmail, isValidEmail, normalizeEmail } from "./students/email";
import { removeNoteWords } from "./students/nameNotes";
import { isSamePhone, isValidPhone, normalizePhone } from "./students/phone";
import { EMPTY_NAME, findGenerationalSuffix, splitName } from "./students/splitName";
import { getFullName } from "./students/studentName";
import { normalizeLine } from "./text";

const IOS_LABEL_WRAPPER = /^_\$!<(.*)>!\$_$/;
// iOS localizes labels, so these include the usual translations.
const MOBILE_LABEL = /mobi|m[oó]vil|cell|celular|iphone|handy|portable|携帯|手机|手機|휴대|мобил/i;
const NON_VOICE_LABEL = /fax|pager|télécop|传真|傳真|ファ[ッ]?クス|팩스|факс/i;
/** A custom label for an entry that is outdated or belongs to someone else. */
const SECONDARY_LABEL = /\b(?:old|mom|mum|dad|mother|father|parents?|wife|husband|spouse|emergency|assistant)\b/i;
const EMAIL_SEPARATOR = /(?<=@\S+\.\w+)\s*[,;/\s]\s*(?=\S+@)/;
const PHONE_IN_TEXT = /\+?\(?\d(?:[ ().-]{0,2}\d){6,}/;
const DATE_IN_TEXT = /\b(?:\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4})(?![\d.-])/;

/**
 * Extracts a student's details from a contact in expo-contacts' legacy shape. A missing value is "".
 *
 * Returns { firstName, middleName, lastName, nameSuffix, email, phone, photoUri, emailOptions, phoneOptions }.
 * nameSuffix is generational only ("Jr.", "III"). Each options list holds { label, value }, most preferred first.
 */
export function parseContact(contact) {
  const emailOptions = listEmailOptions(contact);
  const phoneOptions = listPhoneOptions(contact);
  const nameText = contact.name || getFullName(contact);
  return {
    ...parseName(contact),
    email: emailOptions[0]?.value ?? findEmailInText(nameText),
    phone: phoneOptions[0]?.value ?? findPhoneInText(nameText),
    photoUri: contact.image?.uri ?? "",
    emailOptions,
    phoneOptions,
  };
}

function parseName(contact) {
  if (isSplitAtWrongWord(contact)) return splitName(cleanName(getFullName(contact)));

  const [firstName, middleName, lastName] = [contact.firstName, contact.middleName, contact.lastName].map(cleanName);
  const nameSuffix = findGenerationalSuffix(contact.nameSuffix ?? "");
  if (lastName) return removeNoteFields({ firstName, middleName, lastName, nameSuffix });
  if (firstName) {
    const name = splitName(firstName);
    return { ...name, middleName: middleName || name.middleName, nameSuffix: nameSuffix || name.nameSuffix };
  }

  const displayName = cleanName(contact.name || contact.nickname);
  const isCompany = contact.contactType === "company" || displayName === cleanName(contact.company);
  return isCompany ? EMPTY_NAME : splitName(displayName);
}

/** Keeps the fields of a structured name, unless a title or a note such as "PPL" occupies the first or the last. */
function removeNoteFields(name) {
  const fullName = removeNoteWords(getFullName(name));
  const givenNames = getFullName({ ...name, lastName: "" });
  const nameSuffix = findGenerationalSuffix(name.lastName) ? "" : name.nameSuffix;
  if (!givenNames) return { ...name, nameSuffix };
  if (!fullName.startsWith(`${givenNames} `)) return { ...splitName(fullName), ...(nameSuffix && { nameSuffix }) };
  return { ...name, nameSuffix, lastName: fullName.slice(givenNames.length + 1) };
}

/** Android splits a typed name at its spaces, so an emoji, a note or a suffix can fill firstName or lastName. */
function isSplitAtWrongWord({ firstName, middleName, lastName }) {
  if (!firstName || !lastName) return false;
  const givenNames = getFullName({ firstName, middleName });
  const isInsideBrackets = /[([][^)\]]*$/.test(givenNames) && /[)\]]/.test(lastName);
  const isAfterSeparator = /\S \S+ [-–—|]$/.test(givenNames);
  const isSuffixOnly = givenNames.includes(" ") && findGenerationalSuffix(lastName) === lastName;
  const isAfterEmoji = cleanName(firstName) === "" && cleanName(getFullName({ middleName, lastName })).includes(" ");
  return isInsideBrackets || isAfterSeparator || isSuffixOnly || isAfterEmoji || cleanName(lastName) === "";
}

function findEmailInText(text) {
  return text.split(/\s/).map(normalizeEmail).find(isValidEmail) ?? "";
}

function findPhoneInText(text) {
  return normalizePhone(text.replace(/\S+@\S+/g, "").replace(DATE_IN_TEXT, "")).match(PHONE_IN_TEXT)?.[0] ?? "";
}

function listEmailOptions({ emails }) {
  const entries = (emails ?? [])
    .flatMap((entry) => (entry.email ?? "").split(EMAIL_SEPARATOR).map((email) => ({ ...entry, email })))
    .map((entry) => ({ ...entry, label: formatLabel(entry.label), value: normalizeEmail(entry.email) }))
    .filter((entry) => isValidEmail(entry.value));
  return createOptions([...entries.filter((entry) => entry.isPrimary), ...entries], isSameEmail);
}

function listPhoneOptions({ phoneNumbers }) {
  const entries = (phoneNumbers ?? [])
    .map((entry) => ({
      ...entry,
      label: formatLabel(entry.label),
      value: normalizePhone(entry.number || entry.digits || ""),
    }))
    .filter((entry) => isValidPhone(entry.value) && !NON_VOICE_LABEL.test(entry.label));
  const primaryEntries = entries.filter((entry) => entry.isPrimary);
  const mobileEntries = entries.filter((entry) => MOBILE_LABEL.test(entry.label));
  return createOptions([...primaryEntries, ...mobileEntries, ...entries], isSamePhone);
}

/** Keeps the first entry for each value, puts secondary ones last, and numbers repeated labels: "Work", "Work 2". */
function createOptions(preferredEntries, isSameValue) {
  const isPreferred = ({ isPrimary, label }) => isPrimary || !SECONDARY_LABEL.test(label);
  const rankedEntries = [...preferredEntries.filter(isPreferred), ...preferredEntries];
  const entries = rankedEntries.filter(
    (entry, index) => rankedEntries.findIndex((other) => isSameValue(other.value, entry.value)) === index,
  );
  return entries.map(({ label, value }, index) => {
    const repeatCount = entries.slice(0, index).filter((entry) => entry.label === label).length;
    return { label: repeatCount === 0 ? label : `${label} ${repeatCount + 1}`, value };
  });
}

/** Examples: "_$!<Mobile>!$_" (iOS) becomes "Mobile", and "workMobile" (Android) becomes "Work mobile". */
function formatLabel(rawLabel) {
  const label = normalizeLine(rawLabel ?? "").replace(IOS_LABEL_WRAPPER, "$1");
  if (label === "" || label === "unknown") return "Other";
  if (["iPhone", "iCloud"].includes(label)) return label;
  const words = label.replace(/([a-z])([A-Z])/g, "$1 $2").toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}
