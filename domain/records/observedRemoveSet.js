// A set is { [tag]: { member, timestampMs, index, isRemoved } }. Each addition has a unique tag, and a removal marks
// only the tags that this device has seen, so a concurrent addition survives it.
import { compareStrings } from "../text";

function compareEntries(left, right) {
  return left.timestampMs - right.timestampMs || left.index - right.index || compareStrings(left.member, right.member);
}

function listMembers(set) {
  const entries = Object.values(set).filter((entry) => !entry.isRemoved);
  return [...new Set(entries.sort(compareEntries).map((entry) => entry.member))];
}

/** Returns the field value of set: a boolean for setKind "flag", or the members in order of addition for "list". */
export function readSetValue(setKind, set) {
  const members = listMembers(set);
  return setKind === "flag" ? members.length > 0 : members;
}

/** Returns set with the additions and removals that make its field value equal to value. */
export function writeSetValue(setKind, set, value, { timestampMs, createId }) {
  const members = setKind === "flag" ? [value].filter(Boolean) : value;
  const nextSet = {};
  for (const [tag, entry] of Object.entries(set)) {
    nextSet[tag] = members.includes(entry.member) ? entry : { ...entry, isRemoved: true };
  }
  const existingMembers = listMembers(nextSet);
  members.forEach((member, index) => {
    if (!existingMembers.includes(member)) nextSet[createId()] = { member, timestampMs, index, isRemoved: false };
  });
  return nextSet;
}

/** Returns the union of both sets, without the entries added at or before purgedAtMs. */
export function mergeSets(leftSet, rightSet, purgedAtMs) {
  const mergedSet = {};
  for (const [tag, entry] of [...Object.entries(leftSet), ...Object.entries(rightSet)]) {
    if (entry.timestampMs > purgedAtMs && !mergedSet[tag]?.isRemoved) mergedSet[tag] = entry;
  }
  return mergedSet;
}
