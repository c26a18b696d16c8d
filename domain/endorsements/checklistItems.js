import { indexItemProgress } from "../checklist/progress";
import { listCoveredCodes } from "./bundles";

function isItemComplete(studentRecords, item) {
  return Boolean(indexItemProgress(studentRecords.itemProgress).get(item.id)?.complete);
}

/** A.1 and A.2 serve every rating, so an endorsement for one rating never satisfies the template of another. */
function satisfiesItem(endorsement, item, template) {
  if (endorsement.rating && template.rating && endorsement.rating !== template.rating) return false;
  return listCoveredCodes(endorsement.code).includes(item.endorsementCode);
}

function listSatisfiedItems(template, endorsement) {
  return template?.items.filter((item) => satisfiesItem(endorsement, item, template)) ?? [];
}

/** Returns the incomplete items that issuing endorsement completes. template is null for a student without one. */
export function listItemsToComplete(studentRecords, template, endorsement) {
  return listSatisfiedItems(template, endorsement).filter((item) => !isItemComplete(studentRecords, item));
}

/** Returns the complete items that no other endorsement satisfies once endorsement is void. */
export function listItemsToReopen(studentRecords, template, endorsement) {
  const others = studentRecords.endorsements.filter(({ id, voidedAt }) => id !== endorsement.id && !voidedAt);
  return listSatisfiedItems(template, endorsement).filter(
    (item) => isItemComplete(studentRecords, item) && !others.some((other) => satisfiesItem(other, item, template)),
  );
}
