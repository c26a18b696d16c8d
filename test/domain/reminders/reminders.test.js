/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addDaysToDate, toLocalDate } from "../../../domain/dates";
import { planNotifications } from "../../../domain/reminders/notificationPlan";
import { listInstructorReminders, listReminderDates, listStudentReminders } from "../../../domain/reminders/reminders";
import {
  buildDocument,
  buildEndorsement,
  buildInstructor,
  buildKnowledgeTest,
  buildStudent,
  buildStudentRecords,
} from "../../support/builders";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

const LEAD_DAYS = [30, 14, 7, 0];
const TODAY = "2027-03-01";
const solo = buildEndorsement({ issuedAt: TODAY });
const buildMedical = (expiresAt) => buildDocument({ type: "medical", expiresAt });

const listReminders = (overrides, today = TODAY) =>
  listStudentReminders(buildStudentRecords(overrides), LEAD_DAYS, today);
const listDates = (...args) => listReminders(...args).map(({ date }) => date);
const createPlan = (reminders) => planNotifications(reminders, new Date(2027, 2, 1, 10));

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("a solo of March 1 is announced at 09:00 on four mornings", () => {
    expect(createPlan(listReminders({ endorsements: [solo] })).map(({ fireAt }) => fireAt)).toEqual([
      new Date(2027, 3, 30, 9),
      new Date(2027, 4, 16, 9),
      new Date(2027, 4, 23, 9),
      new Date(2027, 4, 30, 9),
    ]);
  });

  test("a solo of January 5 entered on March 20 skips the reminder that has passed", () => {
    const endorsements = [buildEndorsement({ issuedAt: "2027-01-05" })];
    expect(listDates({ endorsements }, "2027-03-20")).toEqual(["2027-03-22", "2027-03-29", "2027-04-05"]);
  });

  test.each(["2027-03-14", "2027-04-04"])("a reminder fires at 09:00 on the daylight saving day %s", (expiresAt) => {
    const { fireAt } = createPlan(listReminders({ documents: [buildMedical(expiresAt)] })).at(-1);
    expect([toLocalDate(fireAt), fireAt.getHours()]).toEqual([expiresAt, 9]);
  });

  test.each([
    [8, ["2027-05-30"]],
    [9, []],
  ])("at %i:00 on the last valid day the remaining dates are %j", (hour, expectedDates) => {
    expect(listReminderDates(solo, LEAD_DAYS, new Date(2027, 4, 30, hour))).toEqual(expectedDates);
  });
});

describe("which reminders exist", () => {
  test("a future renewal ends the earlier solo's reminders on its start date", () => {
    const renewal = buildEndorsement({ code: "soloRenewal", issuedAt: "2027-05-23" });
    const soloReminders = listReminders({ endorsements: [solo, renewal] }).filter(({ item }) => item.record === solo);
    expect(soloReminders.map(({ date }) => date)).toEqual(["2027-04-30", "2027-05-16"]);
  });

  test("the editor's preview and the schedule both omit the days before an endorsement starts", () => {
    const endorsement = buildEndorsement({ issuedAt: "2027-04-01", expiresAt: "2027-04-10" });
    expect(listDates({ endorsements: [endorsement] })).toEqual(["2027-04-03", "2027-04-10"]);
    expect(listReminderDates(endorsement, LEAD_DAYS, new Date(2027, 2, 1))).toEqual(["2027-04-03", "2027-04-10"]);
  });

  test.each(["voidedAt", "dismissedAt"])("an endorsement with %s has none", (fieldName) => {
    expect(listDates({ endorsements: [{ ...solo, [fieldName]: "2027-03-01T12:00:00.000Z" }] })).toEqual([]);
  });

  test("a superseded medical has none", () => {
    const documents = [buildMedical("2027-04-30"), buildMedical("2032-02-29")];
    expect(listDates({ documents })).toEqual(["2032-01-30", "2032-02-15", "2032-02-22", "2032-02-29"]);
  });

  test("a passed knowledge test has the usual four", () => {
    expect(listDates({ events: [buildKnowledgeTest("2025-04-15")] })).toEqual([
      "2027-03-31",
      "2027-04-16",
      "2027-04-23",
      "2027-04-30",
    ]);
  });

  test("an instructor certificate without a date has none", () => {
    expect(listInstructorReminders(buildInstructor({ certExpiryKind: "none" }), TODAY)).toEqual([]);
  });
});

describe("notifications", () => {
  test("one student's items on one morning share a notification that opens the student", () => {
    expect(
      createPlan(listReminders({ endorsements: [solo], documents: [buildMedical("2027-05-30")] }))[0],
    ).toMatchObject({
      title: "Maya Okafor",
      body: "Solo in Cessna 172 ends May 30\nMedical ends May 30",
      data: { studentId: "student-1" },
    });
  });

  test("a notification for several students names the first four and no studentId", () => {
    const reminders = ["Al", "Bo", "Cy", "Di", "Ed"].flatMap((firstName) =>
      listReminders({ student: buildStudent({ id: firstName, firstName }), documents: [buildMedical("2027-05-30")] }),
    );
    const [{ title, body, data }] = createPlan(reminders);
    expect(title).toBe("5 items are expiring");
    expect(body.split("\n").slice(-2)).toEqual(["Di Okafor: Medical ends May 30", "and 1 more"]);
    expect(data).toEqual({});
  });

  test("the instructor's own date is announced", () => {
    expect(createPlan(listInstructorReminders(buildInstructor(), TODAY))[0]).toMatchObject({
      title: "Your certificate",
      body: "Recent experience ends Aug 31",
    });
  });

  test("only the earliest 60 mornings after now are planned", () => {
    const [{ item }] = listReminders({ endorsements: [solo] });
    const reminders = Array.from({ length: 90 }, (_, index) => ({ item, date: addDaysToDate(TODAY, 89 - index) }));
    const dates = createPlan(reminders).map(({ fireAt }) => toLocalDate(fireAt));
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, "2027-03-02", "2027-04-30"]);
  });
});
