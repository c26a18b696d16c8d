import {
  AMBIGUOUS_SUFFIXES,
  AMBIGUOUS_TITLES,
  GENERATIONAL_SUFFIXES,
  MULTI_CHARACTER_SURNAMES,
  ORGANIZATION_WORDS,
  SPANISH_SURNAMES,
  SURNAME_CONJUNCTIONS,
  SURNAME_ENDINGS,
  SURNAME_PARTICLES,
  TITLES,
  UPPERCASE_CREDENTIALS,
  VIETNAMESE_MIDDLE_NAMES,
  VIETNAMESE_SURNAMES,
} from "../../constants/nameWords";
import { hasLetter } from "./cleanName";
import { joinCompoundNames } from "./nameCompounds";
import { isCredential, isListed, removeNoteWords } from "./nameNotes";

export const EMPTY_NAME = { firstName: "", middleName: "", lastName: "", nameSuffix: "" };

/** Starts with a Han or Hangul character. A name that starts in katakana is foreign, and has the given name first. */
const CJK_NAME = /^[\p{sc=Han}\p{sc=Hangul}][\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}ー ]*$/u;
const CJK_HONORIFIC = /(?<=.) ?(?:さん|くん|ちゃん|様|先生|女士|小姐|님|씨)$/;
const COUPLE_WITH_ONE_SURNAME = /^(\S+) (?:&|\+|and) \S+ /;
/** A second person, or a note such as "from the airport" or "Jake's dad". */
const TRAILING_PHRASE =
  / (?:&|\+|and|from|at|with|w\/|c\/o) .*| \S+['’]s (?:[Dd]ad|[Mm]om|[Ss]on|[Dd]aughter|[Ww]ife|[Hh]usband|[Ff]riend)$/;

/** Splits a display name that cleanName has cleaned into the fields of EMPTY_NAME. An organization has no name. */
export function splitName(displayName) {
  if (CJK_NAME.test(displayName)) return { ...EMPTY_NAME, ...splitCjkName(displayName.replace(CJK_HONORIFIC, "")) };

  const tokens = tokenizeName(removeNoteWords(extractPersonName(displayName)));
  const suffixIndex = tokens.findIndex((token, index) => index > 0 && isGenerationalSuffix(token));
  const nameTokens = removeAmbiguousSuffixes(
    tokens.filter((token, index) => index !== suffixIndex && !isCredential(token) && !/\d/.test(token)),
  );
  const [leadingWords = [], wordsAfterComma] = splitAtCommas(nameTokens);
  const name = wordsAfterComma ? splitSurnameFirst(leadingWords, wordsAfterComma) : splitGivenNameFirst(leadingWords);
  return { ...EMPTY_NAME, ...name, nameSuffix: tokens[suffixIndex] ?? "" };
}

/** Example: "Jr." for "Jr., MD". Returns "" when text has none. */
export function findGenerationalSuffix(text) {
  return tokenizeName(text).find(isGenerationalSuffix) ?? "";
}

/** Returns the part of displayName that names one person: "" for "Skyways, LLC", "Tom Varga" for "Tom Varga, Bay Aero". */
function extractPersonName(displayName) {
  const text = displayName.replace(COUPLE_WITH_ONE_SURNAME, "$1 ").replace(TRAILING_PHRASE, "");
  if (!isListed(ORGANIZATION_WORDS, text.split(" ").at(-1))) return text;
  return text.match(/^([^,]+), [^\s,]+ /)?.[1] ?? "";
}

/** "J.R." is a pair of initials. */
function isGenerationalSuffix(word) {
  return isListed(GENERATIONAL_SUFFIXES, word) && !/\../.test(word);
}

/** Returns the words and commas of text. "Dr.Smith" and "jake.moore" are two words, and "J.R." and "Ph.D." are one each. */
function tokenizeName(text) {
  return text
    .replace(/[,，、،]/g, " , ")
    .replace(/(?<=\p{Ll}{2})\d+(?!\S)/gu, "")
    .replace(/^(\p{Ll}{3,})\.(?=\p{Ll}+$)/u, "$1 ")
    .replace(/(\p{L}{2}\.)(?=\p{L}{2})/gu, "$1 ")
    .split(/[\s_・]+|(?<=\p{sc=Han})·/u)
    .filter((token) => token === "," || hasLetter(token));
}

function splitAtCommas(tokens) {
  const segments = tokens.join(" ").split(",");
  return segments.filter(hasLetter).map((segment) => segment.trim().split(" "));
}

/** Removes trailing words such as "MD" and "student pilot" while a first and a last name remain. */
function removeAmbiguousSuffixes(tokens) {
  const lastToken = tokens.at(-1);
  const otherTokens = tokens.slice(0, -1);
  if (removeTitles(otherTokens.filter(hasLetter)).length < 2) return tokens;

  const isDegree = isListed(UPPERCASE_CREDENTIALS, lastToken) && isUppercase(lastToken) && !isUppercase(tokens[0]);
  const isSuffix = lastToken === "," || isDegree || isListed(AMBIGUOUS_SUFFIXES, lastToken);
  return isSuffix ? removeAmbiguousSuffixes(otherTokens) : tokens;
}

function isUppercase(text) {
  return text === text.toUpperCase();
}

function isLowercase(text) {
  return text === text.toLowerCase();
}

function removeTitles(words) {
  const [firstWord, ...otherWords] = words;
  const isTitle =
    isListed(TITLES, firstWord) ||
    (isListed(AMBIGUOUS_TITLES, firstWord) && (firstWord.endsWith(".") || otherWords.length >= 2));
  return isTitle ? removeTitles(otherWords) : words;
}

function joinNameWords([firstName = "", ...middleWords], surnameWords) {
  return { firstName, middleName: middleWords.join(" "), lastName: surnameWords.join(" ") };
}

function splitSurnameFirst(surnameWords, givenWords) {
  return joinNameWords(
    joinCompoundNames(removeTitles(givenWords)),
    surnameWords.length > 1 ? removeTitles(surnameWords) : surnameWords,
  );
}

function splitGivenNameFirst(titledWords) {
  const words = removeTitles(titledWords);
  if (words.length <= 1) return words === titledWords ? joinNameWords(words, []) : joinNameWords([], words);
  if (isVietnameseOrder(words)) return joinNameWords([words.at(-1), ...words.slice(1, -1)], [words[0]]);

  // Two words are a first and a last name even when they could be one compound, as in "Abdul Khan".
  const names = words.length === 2 ? words : joinCompoundNames(words);
  if (names.length === 1) return joinNameWords(names, []);
  const surnameIndex = names.findIndex((_, index) => isSurnameStart(names, index));
  return joinNameWords(names.slice(0, surnameIndex), names.slice(surnameIndex));
}

function isVietnameseOrder(words) {
  return words.length >= 3 && isListed(VIETNAMESE_SURNAMES, words[0]) && isListed(VIETNAMESE_MIDDLE_NAMES, words[1]);
}

function isSurnameStart(words, index) {
  if (index === words.length - 1) return true;
  // The Irish particle differs from the initial "O" only by its accent.
  const isParticle = isListed(SURNAME_PARTICLES, words[index]) || words[index] === "Ó";
  const isCaseMeaningful = !isLowercase(words.at(-1));
  // "de la Cruz" is a surname alone, but "Van Morrison" and "al smith" start with a given name.
  if (index === 0) return isParticle && isLowercase(words[0]) && isCaseMeaningful;
  const isDoubleSurname =
    index === words.length - 2 && (isListed(SPANISH_SURNAMES, words[index]) || isListed(SURNAME_ENDINGS, words.at(-1)));
  return isParticle || isDoubleSurname || (isCaseMeaningful && SURNAME_CONJUNCTIONS.has(words[index + 1]));
}

function splitCjkName(name) {
  const [firstWord, ...otherWords] = name.split(" ");
  if (otherWords.length > 0) return { lastName: firstWord, firstName: otherWords.join("") };
  const lastName = findCjkSurname(name);
  return { lastName, firstName: name.slice(lastName.length) };
}

function findCjkSurname(name) {
  const listedSurname = [...MULTI_CHARACTER_SURNAMES].find((surname) => name.startsWith(surname));
  const kanjiBeforeKana = name.match(/^\p{sc=Han}+(?=[\p{sc=Hiragana}\p{sc=Katakana}]{2})/u)?.[0];
  const characters = [...name];
  const isJapaneseLength = characters.length >= 4 && !/\p{sc=Hangul}/u.test(name);
  return listedSurname ?? kanjiBeforeKana ?? characters.slice(0, isJapaneseLength ? 2 : 1).join("");
}
