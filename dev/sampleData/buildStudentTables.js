import { PLACEHOLDERS } from "../../constants/placeholders";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { addDaysToDate, toLocalInstant } from "../../domain/dates";
import { renderText } from "../../domain/endorsements/text";
import {
  buildDocument,
  buildEndorsement,
  buildEvent,
  buildItemProgress,
  buildStudent,
} from "../../test/support/builders";

const DAYS_PER_ITEM = 3;

/** Returns a value for each placeholder that the instructor would fill in: `issuedAt` for dates, else its example. */
function buildExampleValues(wording, issuedAt) {
  const entries = Object.entries(PLACEHOLDERS)
    .filter(([name, { isAutomatic }]) => !isAutomatic && wording.body.includes(`{${name}}`))
    .map(([name, { inputType, example }]) => [name, inputType === "date" ? issuedAt : example]);
  return Object.fromEntries(entries);
}

/**
 * Expands a student description (see students.js) into `{ [recordType]: records }`.
 * `addImage(imageName)` returns the id that the image will have, or null when images are not available.
 */
export function buildStudentTables(description, { template, signer, today, addImage }) {
  const { completedItemCount = 0, lastItemDay = -4, lastItemNote = "" } = description;
  const { endorsements = [], documents = [], events = [] } = description;
  const getDate = (day) => addDaysToDate(today, day);
  const getInstant = (day, time = [10, 0]) => toLocalInstant(getDate(day), ...time).toISOString();

  const createdAt = getInstant(lastItemDay - completedItemCount * DAYS_PER_ITEM);
  const student = buildStudent({ createdAt, updatedAt: createdAt, ...description.student });
  const studentId = student.id;
  const { items = [], rating = null } = template ?? {};
  const gates = items.filter((item) => item.stageGate);

  function expandItem(item, index) {
    const laterItemCount = completedItemCount - 1 - index;
    const completedAt = getDate(lastItemDay - laterItemCount * DAYS_PER_ITEM);
    return buildItemProgress(item, { studentId, completedAt, note: laterItemCount === 0 ? lastItemNote : "" });
  }

  function expandEndorsement({ code, day, values: specifiedValues, imageName, voidReason }, index) {
    const wording = BUILT_IN_WORDINGS_BY_CODE[code];
    const issuedAt = getDate(day);
    const studentName = `${student.firstName} ${student.lastName}`;
    const values = { ...buildExampleValues(wording, issuedAt), ...specifiedValues, studentName };
    return buildEndorsement({
      id: `${studentId}-endorsement-${index}`,
      studentId,
      code,
      issuedAt,
      values,
      signer,
      rating,
      text: renderText(wording.body, values),
      imageIds: [imageName && addImage(imageName)].filter(Boolean),
      ...(voidReason && { voidReason, voidedAt: getInstant(day + 1) }),
    });
  }

  function expandDocument({ day, expiryDay, imageName, ...fields }, index) {
    return buildDocument({
      id: `${studentId}-document-${index}`,
      studentId,
      addedAt: getInstant(day),
      expiresAt: expiryDay === undefined ? null : getDate(expiryDay),
      imageId: imageName ? addImage(imageName) : null,
      ...fields,
    });
  }

  function expandEvent({ day, time, ...fields }, index) {
    return buildEvent({
      id: `${studentId}-event-${index}`,
      studentId,
      at: getInstant(day, time),
      ...(fields.type === "stageCheck" ? { gateItemId: gates[fields.stage - 1]?.id ?? null } : { rating }),
      ...fields,
    });
  }

  return {
    student: [student],
    itemProgress: items.slice(0, completedItemCount).map(expandItem),
    endorsement: endorsements.map(expandEndorsement),
    document: documents.map(expandDocument),
    event: events.map(expandEvent),
  };
}
