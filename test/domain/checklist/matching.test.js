import { matchItems } from "../../../domain/checklist/matching";

const STEEP_TURNS = { category: "flight", title: "Steep turns", reference: "PA.V.A" };

/** A title that starts with "Stage" is a gate. */
function buildItems(titles) {
  return titles.map((title, index) => ({ id: index, category: "flight", title, stageGate: title.startsWith("Stage") }));
}

function listIndexPairs(sourceTitles, targetTitles) {
  const pairs = matchItems(buildItems(sourceTitles), buildItems(targetTitles));
  return pairs.map(({ sourceItem, targetItem }) => [sourceItem.id, targetItem.id]);
}

test.each([
  [{ title: "STEEP TURNS" }, 1],
  [{ title: "  Steep \u00a0turns\t" }, 1],
  [{ title: "Steep turn" }, 0],
  [{ category: "ground" }, 0],
  [{ reference: "CA.V.A" }, 0],
  [{ reference: null }, 0],
])("a target that differs by %j gives %i matches", (difference, expectedCount) => {
  expect(matchItems([STEEP_TURNS], [{ ...STEEP_TURNS, ...difference }])).toHaveLength(expectedCount);
});

test("treats an absent reference as null", () => {
  const item = { category: "flight", title: "Go-around" };

  expect(matchItems([item], [{ ...item, reference: null }])).toHaveLength(1);
});

test("pairs identical items in order", () => {
  expect(listIndexPairs(["Solo", "Solo"], ["Taxi", "Solo", "Solo"])).toEqual([
    [0, 1],
    [1, 2],
  ]);
});

test("uses each target once", () => {
  expect(listIndexPairs(["Solo", "Solo"], ["Solo"])).toEqual([[0, 0]]);
});

test("matches a gate between two versions of one course", () => {
  expect(listIndexPairs(["Taxi", "Stalls", "Stage 1"], ["Taxi", "Slips", "Spins", "Stage 1"])).toContainEqual([2, 3]);
});

test("does not match a gate of the same title in another course", () => {
  const privateTitles = ["Preflight", "Taxi", "Stalls", "Stage 1"];
  const instrumentTitles = ["Preflight", "Holds", "Approaches", "Stage 1"];

  expect(listIndexPairs(privateTitles, instrumentTitles)).toEqual([[0, 0]]);
});
