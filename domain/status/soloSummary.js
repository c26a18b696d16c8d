import { countDaysBetween } from "../dates";
import { memoizeByObject } from "../memoize";
import { findFutureRenewal, getEndorsementStatuses } from "./endorsementStatus";
import { getDocumentRequirement, getEndorsementState, getMedicalRequirement, isRequirementMet } from "./requirements";
import { compareEndorsements, getMakeModelKey, SOLO_GROUP } from "./scope";
import { formatDaysLeft, getStatusChip, STATUS_STYLES } from "./statusLabels";

const CARD_STATUSES = ["current", "expiring", "expired", "notStarted"];

/** code names a built-in wording whose supersessionGroup is that code. */
function getPreSoloRequirement(studentRecords, solo, code, label, date) {
  const candidates = studentRecords.endorsements.filter(
    (other) => other.supersessionGroup === code && getMakeModelKey(other) === getMakeModelKey(solo),
  );
  const fix = { type: "endorsement", wordingId: code, values: { makeModel: solo.values.makeModel } };
  return { kind: code, label, ...getEndorsementState(candidates, studentRecords, date), fix };
}

function listSoloRequirements(studentRecords, solo, date) {
  return [
    getPreSoloRequirement(studentRecords, solo, "preSoloKnowledge", "Pre-solo test", date),
    getPreSoloRequirement(studentRecords, solo, "preSoloFlightTraining", "Pre-solo training", date),
    getMedicalRequirement(studentRecords, date),
    getDocumentRequirement(studentRecords, "studentPilotCert", "Student certificate", date),
  ];
}

/**
 * Returns { makeModel, endorsement, status, futureRenewal, requirements } for each make and model that has a solo
 * endorsement which is not void, superseded or closed. A solo that has not started lists what is on file on its first day.
 */
export const listSoloSummaries = memoizeByObject((studentRecords, today) => {
  const statuses = getEndorsementStatuses(studentRecords, today);
  const solos = studentRecords.endorsements
    .filter(
      ({ id, supersessionGroup }) =>
        supersessionGroup === SOLO_GROUP && CARD_STATUSES.includes(statuses.get(id).status),
    )
    .sort(compareEndorsements);
  return [...new Set(solos.map((solo) => getMakeModelKey(solo)))].map((makeModelKey) => {
    const endorsement = solos.find((solo) => getMakeModelKey(solo) === makeModelKey);
    const futureRenewal = findFutureRenewal(endorsement, solos, today);
    const status = statuses.get(endorsement.id);
    const requirements = listSoloRequirements(studentRecords, endorsement, status.startsAt ?? today);
    return { makeModel: endorsement.values.makeModel, endorsement, status, futureRenewal, requirements };
  });
});

/** Returns { tone, icon, label } for a solo card. It is green only while every requirement is met. */
export function getSoloChip({ status, requirements }, today) {
  if (status.daysLeft === null) return getStatusChip(status, today);
  const label = status.status === "expired" ? "Expired" : formatDaysLeft(status.daysLeft);
  if (status.status === "current" && !requirements.every(isRequirementMet))
    return { tone: "neutral", icon: null, label };
  return { ...STATUS_STYLES[status.status], label };
}

/** Returns how much of the period of endorsement has passed by today, from 0 to 100. */
export function calculateElapsedPercentage({ issuedAt, expiresAt }, today) {
  if (!expiresAt || today < issuedAt) return 0;
  if (today >= expiresAt) return 100;
  return (countDaysBetween(issuedAt, today) * 100) / countDaysBetween(issuedAt, expiresAt);
}
