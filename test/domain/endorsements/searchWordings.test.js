import { BUILT_IN_WORDINGS } from "../../../constants/wordings";
import { searchWordings } from "../../../domain/endorsements/searchWordings";

function searchAcNumbers(query) {
  return searchWordings(BUILT_IN_WORDINGS, query).map((wording) => wording.acNumber);
}

test.each(["A.7", "a7", " A 7 ", "A-7", "A.7.", "AC 61-65K A.7"])("finds only A.7 by the A-number %j", (query) => {
  expect(searchAcNumbers(query)).toEqual(["A.7"]);
});

test.each(["61.87(p)", "61.87p", "§ 61.87(p)", "14 CFR §61.87 (p)", "FAR 61.87(P)", "61.87(p"])(
  "finds only A.7 by the regulation %j",
  (query) => {
    expect(searchAcNumbers(query)).toEqual(["A.7"]);
  },
);

test.each([
  ["solo NIGHT", "A.5"],
  ["presolo", "A.3"],
  ["pre solo", "A.3"],
  ["cross country", "A.9"],
  ["solo renewal", "A.7"],
  ["tsa", "A.14"],
  ["49 CFR 1552.15", "A.14"],
  ["private practical test", "A.37"],
  ["BFR", "A.69"],
  ["ipc", "A.71"],
  ["r22", "A.61"],
  ["SFAR 73", "A.61"],
])("%j finds %s", (query, expectedAcNumber) => {
  expect(searchAcNumbers(query)).toContain(expectedAcNumber);
});

test("finds every wording by its own title", () => {
  const missedWordings = BUILT_IN_WORDINGS.filter(({ title, acNumber }) => !searchAcNumbers(title).includes(acNumber));
  expect(missedWordings).toEqual([]);
});

test("finds nothing for an unknown word", () => {
  expect(searchAcNumbers("zeppelin")).toEqual([]);
});
