import { foldText } from "../text";

/** Each matches, at the start of folded text, one name that is written as several words. */
const COMPOUND_PATTERNS = [
  // Abdul Rahman, Abd al-Rahman, Abd El Fattah, Abu Bakr.
  /^(?:abd(?:[aeu]l|[eu]r|oul|us)?|abo?u|عبد|[اأ]\u0654?بو)(?: [aeu]l)? \S+/,
  // Salah ad-Din, Nour El Din.
  /^\S+ (?:[aeu][dl][ -]?d(?:in|een|ine)|الدين)(?!\S)/,
  /^(?:maria|jose|juan) (?:del (?:carmen|pilar|rosario|mar)|de (?:jesus|dios|lourdes|los angeles|la luz))(?!\S)/,
];
const DETACHED_PREFIX = /^[OD]['’]$/;

function countCompoundWords(words) {
  if (DETACHED_PREFIX.test(words[0])) return 2;
  const text = words.map(foldText).join(" ");
  const [compound = ""] = COMPOUND_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []);
  return compound.split(" ").length;
}

/** Returns words with each compound name joined into one element. */
export function joinCompoundNames(words) {
  if (words.length === 0) return [];
  const wordCount = countCompoundWords(words);
  return [words.slice(0, wordCount).join(" "), ...joinCompoundNames(words.slice(wordCount))];
}
