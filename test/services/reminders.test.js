/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addDaysToDate, getCalendarMonthsEnd, toLocalDate } from "../../domain/dates";
import { buildDocument, buildEndorsement, buildInstructor, buildStudent } from "../support/builders";
import { createTestServices } from "../support/createTestServices";
import { setTimeZone } from "../support/timeZones";

const instructor = buildInstructor({ certExpiryKind: "none" });
const student = buildStudent();
const solo = buildEndorsement({ issuedAt: "2027-03-01" });
const SOLO_DATES = ["2027-04-30", "2027-05-16", "2027-05-23", "2027-05-30"];
const INSTANT = "2027-03-01T12:00:00.000Z";

const flushUpdates = () => jest.advanceTimersByTimeAsync(1000);

async function startReminders({ permission = "granted", ...seed } = { endorsements: [solo] }) {
  const { adapters, services } = await createTestServices({ seed: { instructor, students: [student], ...seed } });
  const { notifications, appState } = adapters;
  notifications.setPermissionStatus(permission);
  services.calendar.start();
  services.reminders.start();
  await flushUpdates();
  return {
    ...adapters,
    reminders: services.reminders,
    store: services.store,
    listDates: () => notifications.listScheduled().map(({ fireAt }) => toLocalDate(fireAt)),
    async applyEdit(editRecords) {
      await services.store.edit(editRecords);
      await flushUpdates();
    },
    async enterForeground() {
      appState.setActive(true);
      await flushUpdates();
    },
  };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

describe("scheduling", () => {
  test("saving a solo schedules four reminders", async () => {
    const { applyEdit, listDates } = await startReminders({});
    await applyEdit((transaction) => transaction.create("endorsement", solo));
    expect(listDates()).toEqual(SOLO_DATES);
  });

  test.each([
    ["voiding", "endorsement", solo, { voidedAt: INSTANT }],
    ["dismissing", "endorsement", solo, { dismissedAt: INSTANT }],
    ["archiving", "student", student, { status: "archived" }],
    ["deleting", "student", student, { deleted: true, deletedAt: INSTANT }],
  ])("%s cancels the reminders", async (_, recordType, record, changes) => {
    const { applyEdit, listDates } = await startReminders();
    await applyEdit((transaction) => transaction.update(recordType, record, changes));
    expect(listDates()).toEqual([]);
  });

  test("a renewal replaces the first solo's reminders", async () => {
    const renewal = buildEndorsement({ code: "soloRenewal", issuedAt: "2027-03-02" });
    const { applyEdit, listDates } = await startReminders();
    await applyEdit((transaction) => transaction.create("endorsement", renewal));
    expect(listDates()).toEqual(["2027-05-01", "2027-05-17", "2027-05-24", "2027-05-31"]);
  });

  test("voiding the renewal brings back the first solo's reminders", async () => {
    const renewal = buildEndorsement({ code: "soloRenewal", issuedAt: "2027-03-02" });
    const { applyEdit, listDates } = await startReminders({ endorsements: [solo, renewal] });
    await applyEdit((transaction) => transaction.update("endorsement", renewal, { voidedAt: INSTANT }));
    expect(listDates()).toEqual(SOLO_DATES);
  });

  test("changing the lead days reschedules", async () => {
    const { applyEdit, listDates } = await startReminders();
    await applyEdit((transaction) => transaction.update("instructor", instructor, { reminderLeadDays: [3, 0] }));
    expect(listDates()).toEqual(["2027-05-27", "2027-05-30"]);
  });

  test("renaming the student rewrites the notifications", async () => {
    const { applyEdit, notifications } = await startReminders();
    await applyEdit((transaction) => transaction.update("student", student, { lastName: "Lee" }));
    expect(notifications.listScheduled().map(({ title }) => title)).toEqual(Array(4).fill("Maya Lee"));
  });

  test("an unrelated edit schedules nothing again", async () => {
    const { applyEdit, notifications } = await startReminders();
    const scheduleSpy = jest.spyOn(notifications, "schedule");
    await applyEdit((transaction) => transaction.update("student", student, { notes: "Flares late" }));
    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  test("leaving the app right after an edit schedules without waiting for the delay", async () => {
    const { store, appState, listDates } = await startReminders({});
    await store.edit((transaction) => transaction.create("endorsement", solo));
    appState.setActive(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(listDates()).toEqual(SOLO_DATES);
  });

  test("reminders move to 09:00 in the new time zone on foreground", async () => {
    setTimeZone("America/Los_Angeles");
    const { enterForeground, notifications } = await startReminders();
    setTimeZone("Asia/Tokyo");
    await enterForeground();
    expect(notifications.listScheduled().at(-1)).toMatchObject({
      fireAt: new Date("2027-05-30T09:00:00+09:00"),
      body: "Solo in Cessna 172 ends May 30",
    });
  });
});

describe("with 15 medicals and 8 solos", () => {
  const students = Array.from({ length: 15 }, (_, index) => buildStudent({ id: `student-${index}` }));
  const documents = students.map(({ id }, index) =>
    buildDocument({ studentId: id, type: "medical", expiresAt: getCalendarMonthsEnd("2027-07-01", index * 2) }),
  );
  const endorsements = students
    .slice(0, 8)
    .map(({ id }, index) => buildEndorsement({ studentId: id, issuedAt: addDaysToDate("2027-01-20", index * 5) }));
  const allDates = [...documents, ...endorsements].flatMap(({ expiresAt }) =>
    [30, 14, 7, 0].map((dayCount) => addDaysToDate(expiresAt, -dayCount)),
  );
  const expectedDates = [...new Set(allDates)].sort();

  test("schedules the earliest 60 mornings", async () => {
    const { listDates } = await startReminders({ students, documents, endorsements });
    expect(expectedDates.length).toBeGreaterThan(64);
    expect(listDates()).toEqual(expectedDates.slice(0, 60));
  });

  test("schedules the rest on a later foreground", async () => {
    const { clock, enterForeground, listDates } = await startReminders({ students, documents, endorsements });
    clock.setNow(new Date(2027, 8, 1, 10));
    await enterForeground();
    expect(listDates()).toEqual(expectedDates.filter((date) => date > "2027-09-01"));
  });
});

describe("when the system refuses a notification", () => {
  async function startWithFailure() {
    const context = await startReminders({});
    jest.spyOn(context.notifications, "schedule").mockRejectedValueOnce(new Error("Scheduling failed"));
    await context.applyEdit((transaction) => transaction.create("endorsement", solo));
    return context;
  }

  test("schedules the others and reports the failure", async () => {
    const { listDates, reminders } = await startWithFailure();
    expect(listDates()).toEqual(SOLO_DATES.slice(1));
    expect(reminders.getState().hasFailed).toBe(true);
  });

  test("recovers on the next foreground", async () => {
    const { enterForeground, listDates, reminders } = await startWithFailure();
    await enterForeground();
    expect(listDates()).toEqual(SOLO_DATES);
    expect(reminders.getState().hasFailed).toBe(false);
  });
});

describe("permission", () => {
  test("is not asked for while nothing expires", async () => {
    const { reminders } = await startReminders({ permission: "undetermined" });
    expect(reminders.getState().shouldAskPermission).toBe(false);
  });

  test("is asked for when the first expiring item is saved", async () => {
    const { applyEdit, reminders } = await startReminders({ permission: "undetermined" });
    await applyEdit((transaction) => transaction.create("endorsement", solo));
    expect(reminders.getState().shouldAskPermission).toBe(true);
  });

  test("is not asked for again after it is postponed", async () => {
    const { reminders, enterForeground } = await startReminders({ permission: "undetermined", endorsements: [solo] });
    await reminders.postponePermission();
    await enterForeground();
    expect(reminders.getState().shouldAskPermission).toBe(false);
  });

  test("granting it schedules the reminders", async () => {
    const { reminders, listDates } = await startReminders({ permission: "undetermined", endorsements: [solo] });
    await reminders.requestPermission();
    expect(listDates()).toEqual(SOLO_DATES);
  });

  test("granting it in system settings schedules the reminders on foreground", async () => {
    const { notifications, enterForeground, listDates } = await startReminders({
      permission: "denied",
      endorsements: [solo],
    });
    notifications.setPermissionStatus("granted");
    await enterForeground();
    expect(listDates()).toEqual(SOLO_DATES);
  });
});
