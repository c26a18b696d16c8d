/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { getKnowledgeTestStatuses } from "../../../domain/status/knowledgeTestStatus";
import { buildCheckride, buildKnowledgeTest, buildStudentRecords } from "../../support/builders";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

function listStatusNames(events, today = "2027-05-01") {
  return [...getKnowledgeTestStatuses(buildStudentRecords({ events }), today).values()].map(({ status }) => status);
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ["2027-03-30", "current"],
    ["2027-04-30", "expiring"],
    ["2027-05-01", "expired"],
  ])("on %s a test passed on 2025-04-15 is %s", (today, expectedStatus) => {
    expect(listStatusNames([buildKnowledgeTest("2025-04-15")], today)).toEqual([expectedStatus]);
  });

  test("a test passed on the evening of April 30 in Los Angeles does not gain a month", () => {
    expect(listStatusNames([buildKnowledgeTest("2025-04-30", { at: "2025-05-01T01:30:00.000Z" })])).toEqual([
      "expired",
    ]);
  });
});

test.each(["pending", "fail"])("a test with the result %s has no status", (result) => {
  expect(listStatusNames([buildKnowledgeTest("2025-04-15", { result })])).toEqual([]);
});

test.each([
  ["private", "closed"],
  ["sport", "expired"],
])("after a passed %s checkride the private test is %s", (rating, expectedStatus) => {
  const events = [buildKnowledgeTest("2025-04-15"), buildCheckride("2026-01-10", { rating, result: "pass" })];
  expect(listStatusNames(events)).toEqual([expectedStatus]);
});

test("a retake supersedes the earlier pass", () => {
  expect(listStatusNames([buildKnowledgeTest("2025-04-15"), buildKnowledgeTest("2027-04-01")])).toEqual([
    "superseded",
    "current",
  ]);
});

test("the second of the two instructor tests does not supersede the first", () => {
  const events = ["2025-04-15", "2027-04-01"].map((date) => buildKnowledgeTest(date, { rating: "flightInstructor" }));
  expect(listStatusNames(events)).toEqual(["expired", "current"]);
});
