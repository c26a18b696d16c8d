import { memoizeByObject } from "../memoize";
import { getEndorsementStatuses } from "./endorsementStatus";
import { getDocumentRequirement, getEndorsementState, getMedicalRequirement } from "./requirements";
import { compareEndorsements, getMakeModelKey, SOLO_GROUP } from "./scope";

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
    const [endorsement, futureRenewal = null] = solos.filter((solo) => getMakeModelKey(solo) === makeModelKey);
    const status = statuses.get(endorsement.id);
    const requirements = listSoloRequirements(studentRecords, endorsement, status.startsAt ?? today);
    return { makeModel: endorsement.values.makeModel, endorsement, status, futureRenewal, requirements };
  });
});
