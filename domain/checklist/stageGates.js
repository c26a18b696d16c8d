import { compareEventsByTime } from "../events/events";
import { memoizeByObject } from "../memoize";
import { indexItemProgress } from "./progress";

const filterGateItems = memoizeByObject((template) => template.items.filter((item) => item.stageGate));

/** Returns the gate items of template, which may be null. A gate's stage number is its index plus 1. */
export function listGateItems(template) {
  return template ? filterGateItems(template) : [];
}

/** Returns the stage checks recorded for gateItemId, oldest first. An event's stage number never selects a gate. */
export function listGateEvents(events, gateItemId) {
  return events
    .filter((event) => event.type === "stageCheck" && event.gateItemId === gateItemId)
    .sort(compareEventsByTime);
}

/** Returns the earliest passed stage check recorded for gateItemId, or null. */
export function findGatePass(events, gateItemId) {
  return listGateEvents(events, gateItemId).find((event) => event.result === "pass") ?? null;
}

/**
 * Returns { gateItem, stage, remainingItemCount, sinceDate, passEvent, latestEvent } for each gate, in template order.
 * remainingItemCount counts the incomplete items before the gate, and sinceDate is the latest completion date before it.
 * Marking the gate item complete is not a pass, and leaves passEvent null.
 */
export const listGateStatuses = memoizeByObject((studentRecords, template) => {
  if (listGateItems(template).length === 0) return [];
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);
  const gateStatuses = [];
  let remainingItemCount = 0;
  let sinceDate = null;
  for (const item of template.items) {
    if (item.stageGate) {
      gateStatuses.push({
        gateItem: item,
        stage: gateStatuses.length + 1,
        remainingItemCount,
        sinceDate,
        passEvent: findGatePass(studentRecords.events, item.id),
        latestEvent: listGateEvents(studentRecords.events, item.id).at(-1) ?? null,
      });
    }
    const progress = progressByItemId.get(item.id);
    if (!progress?.complete) remainingItemCount += 1;
    else if (sinceDate === null || progress.completedAt > sinceDate) sinceDate = progress.completedAt;
  }
  return gateStatuses;
});

/** Returns the status of the first gate that has every earlier item complete and no passed stage check, or null. */
export function findNeededStageCheck(studentRecords, template) {
  const gateStatus = findCurrentGateStatus(studentRecords, template);
  return gateStatus?.remainingItemCount === 0 ? gateStatus : null;
}

/** Returns the status of the first gate without a passed stage check, or null. */
export function findCurrentGateStatus(studentRecords, template) {
  return listGateStatuses(studentRecords, template).find((gateStatus) => !gateStatus.passEvent) ?? null;
}

/** Returns the stage that the student is working on; null when template has no gate or every gate is passed. */
export function getCurrentStage(studentRecords, template) {
  return findCurrentGateStatus(studentRecords, template)?.stage ?? null;
}
