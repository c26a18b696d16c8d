import { format } from "date-fns/format";
import { object, string } from "yup";
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { findCurrentGateStatus, listGateItems } from "../checklist/stageGates";
import { isValidDate, toLocalDate, toLocalInstant } from "../dates";
import { pickChangedValues } from "../forms";
import { applyDefaults } from "../records/schema";
import { normalizeLine } from "../text";
import { createLineSchema, createMultilineSchema } from "../textLength";
import { getDisplayDate } from "./events";
import { findUnscheduledRetest } from "./retestDeadline";

const MAX_STAGE = 99;
const MAX_SCORE = 100;
const MIN_PASSING_SCORE = 70;
const LAST_HOUR = 23;

/** Returns null for blank text, and NaN for anything but a whole number with an optional percent sign. */
function parseWholeNumber(text = "") {
  const line = normalizeLine(text.normalize("NFKC"));
  if (line === "") return null;
  return /^\d+ ?%?$/.test(line) ? Number.parseInt(line, 10) : NaN;
}

function findStageError({ type, gateItemId, stage: text }) {
  const stage = parseWholeNumber(text);
  if (type !== "stageCheck" || gateItemId || stage === null) return null;
  return stage >= 1 && stage <= MAX_STAGE ? null : `Enter a stage number from 1 to ${MAX_STAGE}.`;
}

function findScoreError({ type, result, score: text }) {
  const score = parseWholeNumber(text);
  if (type !== "knowledgeTest" || score === null) return null;
  if (Number.isNaN(score) || score > MAX_SCORE) return `Enter a whole number from 0 to ${MAX_SCORE}.`;
  const expectedResult = score >= MIN_PASSING_SCORE ? "pass" : "fail";
  return result === expectedResult
    ? null
    : `A score of ${score} is a ${expectedResult}. Check the score and the result.`;
}

function findRatingError({ type, rating }) {
  return type === "stageCheck" || rating ? null : "Choose the certificate or rating.";
}

function findDateError({ date, result }, today) {
  if (!isValidDate(date)) return "Choose a date.";
  return result !== "pending" && date > today
    ? "An event with a result can’t be in the future. Choose the day it took place."
    : null;
}

/** A field whose rule depends on other fields. findError(values) returns the message, or null. */
function defineDependentField(findError) {
  return string()
    .nullable()
    .test((_value, { parent, createError }) => {
      const message = findError(parent);
      return message ? createError({ message }) : true;
    });
}

export function createEventFormSchema(today) {
  return object({
    stage: defineDependentField(findStageError),
    rating: defineDependentField(findRatingError),
    date: defineDependentField((values) => findDateError(values, today)),
    examiner: createLineSchema(MAX_TITLE_LENGTH),
    score: defineDependentField(findScoreError),
    notes: createMultilineSchema(MAX_TEXT_LENGTH),
  });
}

/** Returns the fields of a new event at today's next hour: a due retest, else the next stage check, else the checkride. */
export function createDefaultEvent(studentRecords, template, now) {
  const gateItemId = findCurrentGateStatus(studentRecords, template)?.gateItem.id ?? null;
  const retest = findUnscheduledRetest(studentRecords, toLocalDate(now));
  const rating = retest?.attempt.rating ?? template?.rating ?? null;
  const type = retest || (rating && !gateItemId) ? "checkride" : "stageCheck";
  const at = toLocalInstant(toLocalDate(now), Math.min(now.getHours() + 1, LAST_HOUR)).toISOString();
  return applyDefaults("event", { type, gateItemId, rating, at });
}

export function toEventFormValues(event) {
  const { type, gateItemId, stage, rating, at, examiner, result, score, notes } = event;
  const numberTexts = { stage: String(stage ?? ""), score: String(score ?? "") };
  return {
    type,
    gateItemId,
    rating,
    date: getDisplayDate(event),
    time: format(at, "HH:mm"),
    examiner,
    result,
    notes,
    ...numberTexts,
  };
}

/** Returns the record fields for valid form values. A field that the event's type does not use is null. */
export function toEventFields(values, template) {
  const isStageCheck = values.type === "stageCheck";
  const gateIndex = listGateItems(template).findIndex((item) => item.id === values.gateItemId);
  const stage = gateIndex === -1 ? parseWholeNumber(values.stage) : gateIndex + 1;
  const [hour, minute] = values.time.split(":").map(Number);
  return {
    type: values.type,
    gateItemId: isStageCheck ? values.gateItemId : null,
    stage: isStageCheck ? stage : null,
    rating: isStageCheck ? null : values.rating,
    at: toLocalInstant(values.date, hour, minute).toISOString(),
    localDate: values.date,
    examiner: normalizeLine(values.examiner),
    result: values.result,
    score: values.type === "knowledgeTest" ? parseWholeNumber(values.score) : null,
    notes: values.notes.trim(),
  };
}

/** Returns the record fields that the user changed. localDate always accompanies at, so a merge keeps them in step. */
export function toEventChanges(initialValues, values, template) {
  const changes = pickChangedValues(toEventFields(initialValues, template), toEventFields(values, template));
  return changes.at ? { ...changes, localDate: values.date } : changes;
}
