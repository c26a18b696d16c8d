// Each builder returns a valid plain record. Children belong to the student of buildStudent() unless overridden.
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { toLocalInstant } from "../../domain/dates";
import { pickWordingRules } from "../../domain/endorsements/wordings";
import { calculateExpiryDate } from "../../domain/expiry";
import { applyDefaults } from "../../domain/records/schema";
import { INSTRUCTOR_ID } from "../../domain/records/schemas/instructor";
import { getItemProgressId } from "../../domain/records/schemas/itemProgress";

export const STUDENT_ID = "student-1";
export const STUDENT_STORAGE_KEY = `shirttail/records/1/student/${STUDENT_ID}`;
export const TEMPLATE_ID = "template-1";

let lastSequenceNumber = 0;

function createTestId(prefix) {
  lastSequenceNumber += 1;
  return `${prefix}-${lastSequenceNumber}`;
}

export function buildInstructor(overrides) {
  const profile = { name: "Jordan Reyes", certNumber: "1234567CFI", certExpiry: "2028-08-31" };
  return applyDefaults("instructor", { id: INSTRUCTOR_ID, ...profile, ...overrides });
}

export function buildSigner(overrides) {
  const { name, certNumber, certExpiry, certExpiryKind, signatureImageId } = buildInstructor();
  return { name, certNumber, certExpiry, certExpiryKind, signatureImageId, isOtherInstructor: false, ...overrides };
}

export function buildStudent(overrides) {
  return applyDefaults("student", { id: STUDENT_ID, firstName: "Maya", lastName: "Okafor", ...overrides });
}

/** Returns a template with its items. Item n has the id "<template id>-item-n" and the title "Item n". */
export function buildTemplate({ id = TEMPLATE_ID, itemCount = 10, gateNumbers = [], ...overrides } = {}) {
  const items = Array.from({ length: itemCount }, (_, index) =>
    applyDefaults("templateItem", {
      id: `${id}-item-${index + 1}`,
      templateId: id,
      order: index,
      title: `Item ${index + 1}`,
      category: "flight",
      stageGate: gateNumbers.includes(index + 1),
    }),
  );
  return applyDefaults("template", { id, name: "School syllabus", version: 1, items, ...overrides });
}

/** Returns completed progress for templateItem. */
export function buildItemProgress(templateItem, { studentId = STUDENT_ID, ...overrides } = {}) {
  return applyDefaults("itemProgress", {
    id: getItemProgressId(studentId, templateItem.id),
    studentId,
    templateItemId: templateItem.id,
    titleSnapshot: templateItem.title,
    categorySnapshot: templateItem.category,
    referenceSnapshot: templateItem.reference ?? null,
    complete: true,
    completedAt: "2027-02-01",
    ...overrides,
  });
}

/** Returns an issued endorsement of the built-in wording code. The anchor date defaults to issuedAt. */
export function buildEndorsement({ code = "soloInitial", issuedAt = "2027-03-01", values, ...overrides } = {}) {
  const wording = BUILT_IN_WORDINGS_BY_CODE[code];
  const { anchorField = "issueDate" } = wording.validity;
  const allValues = {
    ...(wording.body.includes("{makeModel}") && { makeModel: "Cessna 172" }),
    ...(anchorField !== "issueDate" && { [anchorField]: issuedAt }),
    ...values,
  };
  return applyDefaults("endorsement", {
    ...pickWordingRules(wording),
    id: createTestId("endorsement"),
    studentId: STUDENT_ID,
    wordingId: wording.id,
    text: `I certify that Maya Okafor meets the requirements for: ${wording.title}.`,
    values: allValues,
    signer: buildSigner(),
    issuedAt,
    expiresAt: calculateExpiryDate(wording.validity, allValues[anchorField] ?? issuedAt),
    createdAt: `${issuedAt}T12:00:00.000Z`,
    locked: true,
    ...overrides,
  });
}

export function buildDocument(overrides) {
  const addedAt = "2027-02-01T12:00:00.000Z";
  return applyDefaults("document", { id: createTestId("document"), studentId: STUDENT_ID, addedAt, ...overrides });
}

export function buildEvent(overrides) {
  const at = "2027-03-10T12:00:00.000Z";
  return applyDefaults("event", { id: createTestId("event"), studentId: STUDENT_ID, at, ...overrides });
}

/** Returns a pending Private Pilot checkride at noon on date. */
export function buildCheckride(date, overrides) {
  const at = toLocalInstant(date).toISOString();
  return buildEvent({ type: "checkride", rating: "private", at, localDate: date, ...overrides });
}

/** Returns a passed Private Pilot knowledge test at noon on date. */
export function buildKnowledgeTest(date, overrides) {
  return buildCheckride(date, { type: "knowledgeTest", result: "pass", score: 88, ...overrides });
}

export function buildStudentRecords(overrides) {
  return { student: buildStudent(), itemProgress: [], endorsements: [], documents: [], events: [], ...overrides };
}
