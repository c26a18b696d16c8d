import { normalizeLine } from "../text";

const KEYCAP_EMOJI = /[\d#*]\ufe0f?\u20e3/g;
/** Pictographs, flags, skin tones, and the tag characters of regional flags. */
const EMOJI = /[\p{So}\p{Extended_Pictographic}\p{Co}]|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\ufe0e|\ufe0f/gu;
/** Mathematical and full-width letters. Normalizing the whole name to NFKC would also alter Thai spelling. */
const STYLED_LETTERS = /[\u{1d400}-\u{1d7cb}\uff21-\uff5a]/gu;
const QUOTED_FULL_NAME = /^["“]([^"“”]+ [^"“”]+)["”](?= ?<|$)/;
const EMOTICONS = /[:;]-?[()]|<3/g;
/** A joiner inside a word is spelling in Persian and Indic scripts; elsewhere it is left over from an emoji. */
const STRAY_JOINERS = /(?<![\p{L}\p{M}])(?:\u200c|\u200d)+|(?<=[a-z])(?:\u200c|\u200d)+/gu;
const INNERMOST_BRACKETS = /[([{<（【「][^([{<（【「]*?[)\]}>）】」]/g;
const UNCLOSED_BRACKET = /[([{<（【「].*/;
const QUOTED_NICKNAMES = /(?<!\S)(?:["“”„«][^"“”»]*["“”»]|['‘](?!t )[^'‘’]+['’])(?![^\s,])/g;
const EMAIL_ADDRESSES = /\S+@\S+/g;
const NOTE_SEPARATOR = /\s[-–/@~·]+\s|\s[-–]+|[-–]\s|--|[—|•;:]/;
const EDGE_PUNCTUATION = /^[\s,.*~_!?#+=^–-]+|[\s,*~_!?#+=^–-]+$/g;
const ROLE_LABEL = /^(?:(?:new|flight|student|pilot|ppl|ifr|cpl|cfi|ice)\b\s*)+$/i;

export function hasLetter(text) {
  return /\p{L}/u.test(text);
}

/**
 * Returns text without emoji, invisible marks, quoted nicknames, email addresses, and notes in brackets or beside a
 * separator. Returns "" when no letter remains.
 */
export function cleanName(text) {
  const plainText = normalizeLine(text ?? "")
    .replace(STYLED_LETTERS, (letter) => letter.normalize("NFKC"))
    .replace(QUOTED_FULL_NAME, "$1");
  const segments = removeBracketedNotes(removeEmoji(plainText))
    .replace(QUOTED_NICKNAMES, " ")
    .replace(EMAIL_ADDRESSES, " ")
    .split(NOTE_SEPARATOR)
    .map((segment) => normalizeLine(segment.replace(EDGE_PUNCTUATION, "")))
    .filter(hasLetter);
  return segments.find((segment) => !ROLE_LABEL.test(segment)) ?? segments[0] ?? "";
}

function removeEmoji(text) {
  return text.replace(KEYCAP_EMOJI, " ").replace(EMOJI, " ").replace(EMOTICONS, " ").replace(STRAY_JOINERS, "");
}

function removeBracketedNotes(text) {
  const remainingText = text.replace(INNERMOST_BRACKETS, " ");
  return remainingText === text ? text.replace(UNCLOSED_BRACKET, "") : removeBracketedNotes(remainingText);
}
