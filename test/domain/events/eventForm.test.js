/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  createDefaultEvent,
  createEventFormSchema,
  toEventChanges,
  toEventFields,
  toEventFormValues,
} from "../../../domain/events/eventForm";
import { buildEvent, buildStudentRecords, buildTemplate } from "../../support/builders";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

const TODAY = "2027-03-01";
const template = buildTemplate({ gateNumbers: [3, 6], rating: "private" });
const [firstGate, secondGate] = template.items.filter((item) => item.stageGate);

function buildValues(overrides) {
  return { ...toEventFormValues(buildEvent({ rating: "private" })), date: TODAY, time: "09:00", ...overrides };
}

function validateValues(overrides) {
  return createEventFormSchema(TODAY).validateSync(buildValues(overrides));
}

describe("validation", () => {
  test.each([
    [{ date: "2019-06-01", result: "pass" }],
    [{ date: "2027-03-02", result: "pending" }],
    [{ type: "knowledgeTest", result: "pass", score: "" }],
    [{ type: "knowledgeTest", result: "pass", score: "70" }],
    [{ type: "knowledgeTest", result: "fail", score: "0" }],
    [{ type: "checkride", stage: "first", score: "high" }],
  ])("accepts %j", (overrides) => {
    expect(() => validateValues(overrides)).not.toThrow();
  });

  test.each([
    [{ date: "2027-02-30" }, "Choose a date."],
    [{ date: "2027-03-02", result: "pass" }, "can’t be in the future"],
    [{ stage: "0" }, "stage number from 1 to 99"],
    [{ stage: "two" }, "stage number from 1 to 99"],
    [{ type: "checkride", rating: null }, "Choose the certificate or rating."],
    [{ type: "knowledgeTest", rating: null }, "Choose the certificate or rating."],
    [{ type: "knowledgeTest", result: "pass", score: "101" }, "whole number from 0 to 100"],
    [{ type: "knowledgeTest", result: "pass", score: "88.5" }, "whole number from 0 to 100"],
    [{ type: "knowledgeTest", result: "pass", score: "69" }, "A score of 69 is a fail."],
    [{ type: "knowledgeTest", result: "pending", score: "90" }, "A score of 90 is a pass."],
    [{ examiner: "x".repeat(201) }, "200 characters or fewer"],
    [{ notes: "x".repeat(10_001) }, "10,000 characters or fewer"],
  ])("rejects case %#", (overrides, expectedMessage) => {
    expect(() => validateValues(overrides)).toThrow(expectedMessage);
  });
});

describe("toEventFields", () => {
  test.each(["85", " 85 ", "85%", "85 %", "８５", "\u200e85"])("reads the score %j", (score) => {
    expect(toEventFields(buildValues({ type: "knowledgeTest", score }), template).score).toBe(85);
  });

  test("numbers a stage check by its gate", () => {
    expect(toEventFields(buildValues({ gateItemId: secondGate.id }), template).stage).toBe(2);
  });

  test("drops the fields that a checkride does not use", () => {
    const values = buildValues({ type: "checkride", gateItemId: firstGate.id, stage: "1", score: "90" });

    expect(toEventFields(values, template)).toMatchObject({ gateItemId: null, stage: null, score: null });
  });

  test.each(TIME_ZONES)("keeps a late evening date and time in %s", (timeZone) => {
    setTimeZone(timeZone);
    const dateAndTime = { date: "2027-04-30", time: "23:30" };

    expect(toEventFormValues(toEventFields(buildValues(dateAndTime), template))).toMatchObject(dateAndTime);
  });
});

describe("toEventChanges", () => {
  test("leaves the date alone when a note is edited in another time zone", () => {
    setTimeZone("America/Los_Angeles");
    const event = toEventFields(buildValues({ date: "2027-01-31", time: "18:30", result: "pass" }), template);
    setTimeZone("Pacific/Auckland");
    const initialValues = toEventFormValues(event);

    expect(toEventChanges(initialValues, { ...initialValues, notes: "Good" }, template)).toEqual({ notes: "Good" });
  });

  test("saves the date with a changed time", () => {
    expect(toEventChanges(buildValues(), buildValues({ time: "10:00" }), template).localDate).toBe(TODAY);
  });
});

describe("createDefaultEvent", () => {
  const now = new Date(2027, 2, 1, 23, 40);

  test("selects the first gate without a pass", () => {
    const events = [buildEvent({ gateItemId: firstGate.id, result: "pass" })];

    expect(createDefaultEvent(buildStudentRecords({ events }), template, now).gateItemId).toBe(secondGate.id);
  });

  test("selects the template's checkride when it has no gate", () => {
    const event = createDefaultEvent(buildStudentRecords(), buildTemplate({ rating: "instrument" }), now);

    expect(event).toMatchObject({ type: "checkride", rating: "instrument" });
  });

  test("stays on today in the last hour of the day", () => {
    expect(toEventFormValues(createDefaultEvent(buildStudentRecords(), null, now)).date).toBe(TODAY);
  });
});
