// A requirement is one line of a solo card or of a checkride's prerequisites: { kind, label, state, endDate, fix }.
// state is "onFile", "notRequired", "missing", "expired" or "undated".
// fix names the editor that resolves it: { type: "endorsement" | "document" | "event", ...that editor's parameters }.
import { formatShortDate } from "../dates";
import { isInEffect } from "./dateStatus";
import { findGoverningDocument } from "./documentStatus";
import { getEndorsementStatus } from "./endorsementStatus";

export function isRequirementMet({ state }) {
  return state === "onFile" || state === "notRequired";
}

/** Returns { detail, actionLabel } for a requirement that is not met on the day it is needed, which may be after today. */
export function describeUnmetState({ state, endDate, fix }, today) {
  if (state === "undated") return { detail: "No expiry entered", actionLabel: "Add date" };
  const actionLabel = fix.type === "endorsement" ? "Issue" : "Add";
  if (state === "missing") return { detail: "Not on file", actionLabel };
  return { detail: `${endDate < today ? "Expired" : "Ends"} ${formatShortDate(endDate, today)}`, actionLabel };
}

/** Returns { state, endDate } for the status of the record that best meets a requirement; status may be undefined. */
export function toRequirementState(status) {
  if (status && isInEffect(status)) return { state: "onFile", endDate: status.expiresAt };
  if (status?.status === "expired") return { state: "expired", endDate: status.expiresAt };
  return { state: status?.status === "undated" ? "undated" : "missing", endDate: null };
}

/** Returns { state, endDate } for a requirement that any one of endorsements meets. */
export function getEndorsementState(endorsements, studentRecords, date) {
  const statuses = endorsements.map((endorsement) => getEndorsementStatus(endorsement, studentRecords, date));
  return toRequirementState(statuses.find(isInEffect) ?? statuses.find(({ status }) => status === "expired"));
}

export function getDocumentRequirement(studentRecords, type, label, date) {
  const governing = findGoverningDocument(studentRecords, type, date);
  const { state, endDate } = toRequirementState(governing?.status);
  const document = state === "undated" ? governing.document : undefined;
  return { kind: type, label, state, endDate, fix: { type: "document", initialType: type, document } };
}

export function getMedicalRequirement(studentRecords, date) {
  const requirement = getDocumentRequirement(studentRecords, "medical", "Medical", date);
  return studentRecords.student.isMedicalRequired ? requirement : { ...requirement, state: "notRequired" };
}
