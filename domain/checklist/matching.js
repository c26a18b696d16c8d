import { groupBy } from "../collections";
import { normalizeLine } from "../text";

function getMatchKey({ category, title, reference }) {
  return [category, normalizeLine(title).toLowerCase().replaceAll(" ", ""), reference ?? ""].join("\n");
}

/**
 * Returns [{ sourceItem, targetItem }] for the items that agree on category, reference and title (ignoring case and
 * spacing). Matching is one to one: the nth of several identical source items pairs with the nth identical target.
 *
 * Unrelated syllabi give their gates the same titles, such as "Stage 1 check". Gates therefore match only between two
 * versions of one course, which means that at least half of the other items in the shorter list match.
 */
export function matchItems(sourceItems, targetItems) {
  const pairs = pairIdenticalItems(sourceItems, targetItems);
  const nonGatePairs = pairs.filter((pair) => !pair.targetItem.stageGate);
  const gatePairCount = pairs.length - nonGatePairs.length;
  const otherItemCount = Math.min(sourceItems.length, targetItems.length) - gatePairCount;
  const isSameCourse = nonGatePairs.length * 2 >= otherItemCount;
  return isSameCourse ? pairs : nonGatePairs;
}

function pairIdenticalItems(sourceItems, targetItems) {
  const targetItemsByKey = groupBy(targetItems, getMatchKey);
  return sourceItems.flatMap((sourceItem) => {
    const targetItem = targetItemsByKey.get(getMatchKey(sourceItem))?.shift();
    return targetItem ? [{ sourceItem, targetItem }] : [];
  });
}
