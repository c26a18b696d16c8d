import { ITEM_CATEGORY_LABELS } from "../../constants/labels";
import { formatShortDate } from "../dates";
import { getDisplayDate } from "../events/events";
import { formatCount, joinDetails } from "../text";
import { previewReassignment } from "./reassignment";
import { findCurrentGateStatus, listGateItems } from "./stageGates";

/** Example: "PA.V.A • May 11". progress is undefined for an untouched item. */
export function describeChecklistItem(reference, progress, today) {
  return joinDetails(
    reference,
    progress?.complete && progress.completedAt && formatShortDate(progress.completedAt, today),
  );
}

/** Examples: "3 items to go", "Failed May 3", "Passed May 10". */
export function describeGate({ passEvent, latestEvent, remainingItemCount }, progress, today) {
  const formatEventDate = (event) => formatShortDate(getDisplayDate(event), today);
  if (passEvent) return `Passed ${formatEventDate(passEvent)}`;

  const remainingText = remainingItemCount > 0 ? `${formatCount(remainingItemCount, "item")} to go` : null;
  if (latestEvent?.result === "pending") {
    const isOverdue = getDisplayDate(latestEvent) < today;
    return joinDetails(`${isOverdue ? "No result for" : "Scheduled"} ${formatEventDate(latestEvent)}`, remainingText);
  }
  if (latestEvent) return joinDetails(`Failed ${formatEventDate(latestEvent)}`, remainingText);
  if (progress?.complete) return joinDetails("No pass on file", remainingText);
  return remainingText ?? "Needs stage check";
}

/** Examples: "Stage 2 of 3", "Needs stage 2 check". Returns null when template has no gate. */
export function describeStage(studentRecords, template) {
  const gateCount = listGateItems(template).length;
  if (gateCount === 0) return null;
  const gateStatus = findCurrentGateStatus(studentRecords, template);
  if (!gateStatus) return "All stage checks passed";
  const isUnscheduled = gateStatus.remainingItemCount === 0 && gateStatus.latestEvent?.result !== "pending";
  return isUnscheduled ? `Needs stage ${gateStatus.stage} check` : `Stage ${gateStatus.stage} of ${gateCount}`;
}

/** Example: "4 ground, 12 flight, 1 regulatory". */
export function describeItemCounts(items) {
  return Object.entries(ITEM_CATEGORY_LABELS)
    .map(([category, label]) => ({ label, count: items.filter((item) => item.category === category).length }))
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => `${count} ${label.toLowerCase()}`)
    .join(", ");
}

/** Returns { title, message, confirmLabel } for replacing previousTemplate with nextTemplate, which may be null. */
export function describeReassignment(studentRecords, previousTemplate, nextTemplate) {
  const { completedItemCount, transferredPassCount, earlierItemCount } = previewReassignment(
    studentRecords,
    previousTemplate,
    nextTemplate,
  );
  const passText = transferredPassCount > 0 ? ` and ${formatCount(transferredPassCount, "stage check")} passed` : "";
  const message = [
    nextTemplate &&
      `Matching items carry over, so it starts with ${completedItemCount} of ${nextTemplate.items.length} complete${passText}.`,
    earlierItemCount > 0 && `${formatCount(earlierItemCount, "item")} will be kept under Earlier training.`,
    "No dates or notes are lost.",
  ]
    .filter(Boolean)
    .join(" ");
  return nextTemplate
    ? { title: `Switch to ${nextTemplate.name}?`, message, confirmLabel: "Switch template" }
    : { title: `Remove ${previousTemplate.name}?`, message, confirmLabel: "Remove template" };
}
