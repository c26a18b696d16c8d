import { CREDENTIALS, NOTE_WORDS, TITLES } from "../../constants/nameWords";
import { foldText } from "../text";

/** A hashtag, a handle, an aircraft or a number, an airport identifier that cannot be a surname, or a sorting prefix. */
const TAG = /^[#@]|^\p{Lu}{0,2}[-+(]?\d|^K[^\P{Lu}AEIOUY]{3}$|^(?:A{3,}|a{3,}|Z{2,}|z{2,})$/u;
const JOINED_WORD = /[/-]([^\s/-]+)$/;
const INITIAL = /^\p{L}\.?$/u;

export function isListed(wordSet, word = "") {
  return wordSet.has(foldText(word).replace(/[.,]/g, ""));
}

/** Also matches a joined form, such as "CFI/CFII" or "CFI-I". */
export function isCredential(word) {
  return isListed(CREDENTIALS, word.split(/[/-]/)[0]);
}

function isNoteWord(word) {
  return isListed(NOTE_WORDS, word) || isCredential(word) || TAG.test(word);
}

function trimNoteWords(words) {
  if (words.length <= 2) return words;
  const isTitle = isListed(TITLES, words[0]) && !words[0].endsWith(",");
  if (isTitle || isNoteWord(words[0])) return trimNoteWords(words.slice(1));

  const nameWords = words.slice(0, words.findLastIndex((word) => !isNoteWord(word)) + 1);
  const isSurnameAfterInitial = nameWords.length === words.length - 1 && INITIAL.test(nameWords.at(-1));
  return isSurnameAfterInitial ? words : nameWords;
}

/**
 * Removes the unbracketed notes around a name, as in "Student Jake Moore C172". A name of two words is left alone,
 * because a note word can be a surname.
 */
export function removeNoteWords(name) {
  const text = name.replace(JOINED_WORD, (joinedWord, word) => (isNoteWord(word) ? ` ${word}` : joinedWord));
  return trimNoteWords(text.split(" ")).join(" ").replace(/,$/, "");
}
