/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { findRetestDeadline } from "../../../domain/events/retestDeadline";
import { buildCheckride, buildKnowledgeTest, buildStudentRecords } from "../../support/builders";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

const buildFailure = (date) => buildCheckride(date, { result: "fail" });
const buildDiscontinuance = (date) => buildCheckride(date, { result: "discontinued" });

function findDeadline(event, ...otherEvents) {
  return findRetestDeadline(buildStudentRecords({ events: [event, ...otherEvents] }), event);
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("the knowledge test's end is the deadline when it comes first", () => {
    expect(findDeadline(buildFailure("2027-03-23"), buildKnowledgeTest("2025-04-15"))).toMatchObject({
      date: "2027-04-30",
      reason: "knowledgeTest",
    });
  });

  test.each(["fail", "discontinued"])("the deadline is 60 days after the result %s", (result) => {
    expect(findDeadline(buildCheckride("2027-01-09", { result }))).toMatchObject({
      date: "2027-03-10",
      reason: "credit",
    });
  });

  test("2 calendar months are the deadline when they are shorter than 60 days", () => {
    expect(findDeadline(buildFailure("2026-12-31"))).toMatchObject({ date: "2027-02-28", reason: "increments" });
  });
});

test("the 2 calendar months count from the first attempt", () => {
  expect(findDeadline(buildFailure("2027-02-20"), buildDiscontinuance("2027-01-05"))).toMatchObject({
    date: "2027-03-31",
    reason: "increments",
    firstCreditEndDate: "2027-03-06",
  });
});

test("an attempt after the previous deadline begins a new test", () => {
  expect(findDeadline(buildFailure("2027-03-20"), buildFailure("2027-01-05"))).toMatchObject({ date: "2027-05-19" });
});

test("a knowledge test for another rating sets no deadline", () => {
  const knowledgeTest = buildKnowledgeTest("2025-04-15", { rating: "instrument" });
  expect(findDeadline(buildFailure("2027-03-23"), knowledgeTest)).toMatchObject({ reason: "credit" });
});

test("a scheduled retest has the deadline of the failure before it", () => {
  expect(findDeadline(buildCheckride("2027-02-01"), buildFailure("2027-01-09"))).toMatchObject({ date: "2027-03-10" });
});

test("a first checkride has no deadline", () => {
  expect(findDeadline(buildCheckride("2027-02-01"))).toBeNull();
});

test.each(["pending", "pass"])("a failure shows no deadline once its retest has the result %s", (result) => {
  expect(findDeadline(buildFailure("2027-01-09"), buildCheckride("2027-02-01", { result }))).toBeNull();
});
