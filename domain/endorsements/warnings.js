import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { getEndorsementStatuses } from "../status/endorsementStatus";
import { SOLO_GROUP } from "../status/scope";

/** Sorts a draft's endorsements after those already issued on the same date. */
const LATEST_INSTANT = "9999-12-31T00:00:00.000Z";

function getGroupName(group) {
  if (group === SOLO_GROUP) return "90-day solo (A.6 or A.7)";
  const { title, acNumber } = BUILT_IN_WORDINGS_BY_CODE[group];
  return `${title} (${acNumber})`;
}

/**
 * Returns a line for each required endorsement that would be missing or lapsed if a result of evaluateDraft were
 * issued. These never prevent issuing, because another instructor may have signed them.
 */
export function listRequirementWarnings({ entries, issuedAt }, studentRecords) {
  const added = entries.map(({ endorsement }) => ({
    ...endorsement,
    id: endorsement.wordingId,
    createdAt: LATEST_INSTANT,
  }));
  const statuses = getEndorsementStatuses(
    { ...studentRecords, endorsements: [...studentRecords.endorsements, ...added] },
    issuedAt,
  );
  const isOutsideDraft = (group) => !added.some(({ supersessionGroup }) => supersessionGroup === group);

  const warningsByGroup = new Map();
  for (const { id, validity } of added) {
    const { missingRequiredGroups, lapsedRequiredGroups } = statuses.get(id);
    const dateName = validity.kind === "singleFlight" ? "flight date" : "issue date";
    // A group that lapses only with the solo needs no warning of its own.
    const lapsedGroups = lapsedRequiredGroups.includes(SOLO_GROUP) ? [SOLO_GROUP] : lapsedRequiredGroups;
    for (const group of missingRequiredGroups) warningsByGroup.set(group, "isn’t on file");
    for (const group of lapsedGroups.filter(isOutsideDraft)) {
      warningsByGroup.set(group, `isn’t current on the ${dateName}`);
    }
  }
  return [...warningsByGroup].map(([group, warning]) => `${getGroupName(group)} ${warning}.`);
}
