// Reads a time limit that the instructor typed, so that an endorsement never shows as lasting longer than its text says.
import { addDaysToDate, addMonthsToDate, countDaysBetween, isValidDate } from "../dates";
import { compareStrings, normalizeLine } from "../text";
import { renderText } from "./text";

const MONTH_NAMES = "january february march april may june july august september october november december".split(" ");
const UNIT_WORDS = "one two three four five six seven eight nine".split(" ");
const TEEN_WORDS = "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" ");
const TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const NUMBERS_BY_WORD = new Map([
  ["a", 1],
  ...[...UNIT_WORDS, ...TEEN_WORDS].map((word, index) => [word, index + 1]),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10]),
]);

const NUMBER_WORD = `(?:${[...NUMBERS_BY_WORD.keys()].join("|")})`;
/** Examples: "30 days", "two-week", "forty-five (45) calendar days". */
const DURATION = `(?:\\d{1,3}|${NUMBER_WORD}(?:[ -](?:${UNIT_WORDS.join("|")}))?)(?: \\(\\d+\\))?[ -]?(?:calendar[ -])?(?:day|week|wk|month|year)s?\\b`;
const MONTH = `(?:${MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join("|")}|sept)\\b\\.?`;
const DAY = "\\d{1,2}(?:st|nd|rd|th)?\\b";
const DATE = `\\d+[/.-]\\d+[/.-]\\d+|\\d{1,2}/\\d+|(?:${MONTH} ${DAY}|${DAY}(?: of)? ${MONTH})(?:,? \\d{4})?`;
const RELATIVE_DATE = `tomorrow|(?:next |this )?(?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:next|end of(?: the| this)?) (?:week|month|year|${MONTH})|${MONTH} \\d{4}`;
const LIMIT_PHRASE =
  "(?:expir\\w*|exp\\.?|ends|lapses|void after|not valid after|until|till?|through|thru|(?:valid|good) to)(?: date| on| in| after| at)?:?(?: the)?";
const PERIOD_PHRASE =
  "(?:(?:valid|good|effective)(?: only)?(?: for)?|(?:solo|authorized|approved|only) for|(?<=[.,;:] )for|limited to|time limit):?(?: the next| a period of)?";
/** "Expires after 14 days without a flight" is a condition, not an end date. */
const NO_CONDITION = "(?! (?:without|of inactivity|if|unless|since|a|per|each)\\b)";

/** The first capture group of each pattern is the limit. */
const TIME_LIMIT_PATTERNS = [
  `${LIMIT_PHRASE} (?:\\w+day,? )?(${DATE})`,
  `(?<!day )${LIMIT_PHRASE} (${RELATIVE_DATE})(?!,? (?:${DATE}))`,
  `(?:${LIMIT_PHRASE}|${PERIOD_PHRASE}) (${DURATION})${NO_CONDITION}`,
  `(${DURATION}|today) (?:only|limit|endorsement)\\b`,
].map((source) => new RegExp(`\\b${source}`, "gi"));

/** Introduces the date of something else: a signature line ("1234567CFI Exp."), a document, or past training. */
const OTHER_EXPIRY =
  /(?:cfi+|passport|license|certificate)[\s\d#,(]*exp\w*|(?:train\w+|instruction) from [^.]{3,20} (?:through|thru|until)/gi;

function parseDuration(text, startDate) {
  const count =
    Number.parseInt(text, 10) || text.split(/[ -]/).reduce((sum, word) => sum + (NUMBERS_BY_WORD.get(word) ?? 0), 0);
  if (/month|year/.test(text)) return addMonthsToDate(startDate, text.includes("year") ? count * 12 : count);
  return addDaysToDate(startDate, text.includes("day") ? count : count * 7);
}

/** Reads numbers in American order. A date without a year is the one nearest to issuedAt. Returns null for no date. */
function parseDate(text, issuedAt) {
  if (isValidDate(text)) return text;
  const numbers = text.match(/\d+/g) ?? [];
  const namedMonth = MONTH_NAMES.findIndex((name) => text.includes(name.slice(0, 3))) + 1;
  const [month = "", day = "", year] = namedMonth ? [String(namedMonth), ...numbers] : numbers;
  const issueYear = Number(issuedAt.slice(0, 4));
  const getDistance = (date) => Math.abs(countDaysBetween(issuedAt, date));
  const [nearestDate = null] = (year ? [year.padStart(4, "20")] : [issueYear - 1, issueYear, issueYear + 1])
    .map((candidateYear) => `${candidateYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`)
    .filter(isValidDate)
    .sort((left, right) => getDistance(left) - getDistance(right));
  return nearestDate;
}

function parseEndDate(match, { issueDate, trainingDate }) {
  const limit = match[1].toLowerCase();
  if (limit === "today") return issueDate;
  if (!new RegExp(`^${DURATION}`).test(limit)) return parseDate(limit, issueDate);
  const isFromTraining = /^ (?:after|from) (?:\w+ )?training/.test(match.input.slice(match.index + match[0].length));
  return parseDuration(limit, isFromTraining && isValidDate(trainingDate) ? trainingDate : issueDate);
}

/**
 * Returns { phrase, endDate } for the earliest time limit in the rendering of body, such as "valid for two weeks", or
 * null. endDate is null for a limit that names no exact day, such as "until Friday"; such a limit comes first.
 */
export function findTimeLimit(body, values, issueDate) {
  if (!isValidDate(issueDate)) return null;
  const text = normalizeLine(renderText(body, { ...values, instructorCertExpiry: "" })).replace(OTHER_EXPIRY, "");
  const [timeLimit = null] = TIME_LIMIT_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])
    .map((match) => ({ phrase: match[0], endDate: parseEndDate(match, { ...values, issueDate }) }))
    .sort((left, right) => compareStrings(left.endDate ?? "", right.endDate ?? ""));
  return timeLimit;
}
