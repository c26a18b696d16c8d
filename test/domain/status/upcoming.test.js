import { listStudentBadges, summarizeStudent } from "../../../domain/status/studentSummary";
import { buildUpcoming } from "../../../domain/status/upcoming";
import {
  buildCheckride,
  buildDocument,
  buildEndorsement,
  buildEvent,
  buildInstructor,
  buildItemProgress,
  buildStudent,
  buildStudentRecords,
  buildTemplate,
} from "../../support/builders";

const TODAY = "2027-05-18";
const NOW = new Date(2027, 4, 18, 10);
const template = buildTemplate({ itemCount: 2, gateNumbers: [2] });
const itemProgress = [buildItemProgress(template.items[0])];
const solo = buildEndorsement({ issuedAt: "2027-03-01" });
const expiredMedical = buildDocument({ type: "medical", expiresAt: "2027-04-30" });

const createSummary = (overrides) => summarizeStudent(buildStudentRecords(overrides), template, TODAY);
const getUpcoming = (...overridesList) =>
  buildUpcoming(overridesList.map(createSummary), buildInstructor(), TODAY, NOW);
const buildStageCheck = (instant) =>
  buildEvent({ at: instant.toISOString(), stage: 1, gateItemId: template.items[1].id });

describe("Upcoming", () => {
  test("orders expiring items of all students by end date", () => {
    const { expiring } = getUpcoming(
      { endorsements: [solo] },
      { documents: [buildDocument({ expiresAt: "2027-05-20" })] },
    );
    expect(expiring.map(({ daysLeft }) => daysLeft)).toEqual([2, 12]);
  });

  test("counts expired items, expiring items and needed stage checks", () => {
    expect(getUpcoming({ endorsements: [solo], documents: [expiredMedical] }, { itemProgress }).attentionCount).toBe(3);
  });

  test("an archived student raises nothing", () => {
    const student = buildStudent({ status: "archived" });
    const events = [buildCheckride("2027-05-20")];
    expect(getUpcoming({ student, itemProgress, events, documents: [expiredMedical] })).toEqual(getUpcoming());
  });

  test.each([
    ["failed 60 days ago", [["2027-03-19", "fail"]], 1],
    ["failed 61 days ago", [["2027-03-18", "fail"]], 0],
    ["discontinued", [["2027-05-10", "discontinued"]], 1],
    [
      "failed and then passed",
      [
        ["2027-05-10", "fail"],
        ["2027-05-12", "pass"],
      ],
      0,
    ],
  ])("counts the retests for a checkride %s", (_, attempts, expectedCount) => {
    const events = attempts.map(([date, result]) => buildCheckride(date, { result }));
    expect(getUpcoming({ events }).retests).toHaveLength(expectedCount);
  });

  test("lists the instructor's own date within 30 days", () => {
    expect(buildUpcoming([], buildInstructor({ certExpiry: "2027-05-31" }), TODAY, NOW)).toMatchObject({
      instructorAlerts: [{ daysLeft: 13 }],
      attentionCount: 1,
    });
  });

  test.each([
    ["last month", new Date(2027, 3, 1, 9), 1, 0],
    ["an hour ago", new Date(2027, 4, 18, 9), 1, 0],
    ["in an hour", new Date(2027, 4, 18, 11), 0, 1],
    ["late on day 30", new Date(2027, 5, 17, 23), 0, 1],
    ["on day 31", new Date(2027, 5, 18, 0), 0, 0],
  ])("sorts a pending event %s into its section", (_, instant, awaitingCount, scheduledCount) => {
    const { awaitingResult, scheduled } = getUpcoming({ events: [buildStageCheck(instant)] });
    expect([awaitingResult.length, scheduled.length]).toEqual([awaitingCount, scheduledCount]);
  });

  test("a checkride with missing prerequisites needs attention", () => {
    expect(getUpcoming({ events: [buildCheckride("2027-05-27")] }).attentionCount).toBe(1);
  });

  test("flags a retest that is scheduled after its deadline", () => {
    const events = [buildCheckride("2027-03-23", { result: "fail" }), buildCheckride("2027-05-23")];
    expect(getUpcoming({ events }).scheduled).toMatchObject([{ isPastDeadline: true }]);
  });
});

describe("badges", () => {
  test.each([
    [["Solo ends in 12 days"], { endorsements: [solo] }],
    [["Solo ends today"], { endorsements: [{ ...solo, expiresAt: TODAY }] }],
    [["Medical expired Apr 30", "Solo ends in 12 days"], { endorsements: [solo], documents: [expiredMedical] }],
    [["2 expiring"], { endorsements: [solo], documents: [buildDocument({ expiresAt: TODAY })] }],
    [["Needs stage 1 check"], { itemProgress }],
    [["Stage 1 check May 27"], { itemProgress, events: [buildStageCheck(new Date(2027, 4, 27, 8))] }],
  ])("read %j", (expectedLabels, overrides) => {
    expect(listStudentBadges(createSummary(overrides), TODAY).map(({ label }) => label)).toEqual(expectedLabels);
  });
});

test("an unchanged student is not summarized again", () => {
  const studentRecords = buildStudentRecords();
  expect(summarizeStudent(studentRecords, template, TODAY)).toBe(summarizeStudent(studentRecords, template, TODAY));
});
