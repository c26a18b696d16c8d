const LIMIT_PHRASE = /\b(?:expir\w*|exp\.?|until|through|thru|(?:valid|good) (?:for|to))(?: date| on| in| after)?:? /;
const NUMERIC_DATE = /\d{1,2}\/\d{1,2}(?:\/\d+)?|\d+-\d+-\d+/;
const MONTH = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/;
const DURATION = /\d+ (?:calendar )?(?:day|week|month)s?/;
const LIMITS = [NUMERIC_DATE.source, `${MONTH.source}\\.? \\d+`, `\\d+ ${MONTH.source}`, DURATION.source];
const TIME_LIMIT = new RegExp(`${LIMIT_PHRASE.source}(?:${LIMITS.join("|")})`, "gi");

const PERIOD_UNITS = { days: "day", calendarMonths: "month" };

function isValidityPeriod(timeLimit, { kind, periodCount }) {
  return timeLimit.includes(` ${periodCount} `) && timeLimit.toLowerCase().includes(PERIOD_UNITS[kind]);
}

/**
 * Returns a phrase of text, such as "expires 4/1/27", that validity does not account for, or undefined.
 * Without an end date, the app would show such an endorsement as lasting longer than its text says.
 */
export function findAddedTimeLimit(text, validity) {
  return text.match(TIME_LIMIT)?.find((timeLimit) => !isValidityPeriod(timeLimit, validity));
}
