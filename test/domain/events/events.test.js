import { toLocalInstant } from "../../../domain/dates";
import { findNextEvent, getEventTitle, getOfferedStatus, listEventResults } from "../../../domain/events/events";
import { buildEvent, buildStudent } from "../../support/builders";

const TODAY = "2027-03-01";

function buildEventOn(date, overrides) {
  return buildEvent({ at: toLocalInstant(date, 8).toISOString(), ...overrides });
}

describe("findNextEvent", () => {
  test("finds the earliest pending event, today's included", () => {
    const events = [buildEventOn("2027-03-05"), buildEventOn(TODAY)];

    expect(findNextEvent(events, TODAY)).toBe(events[1]);
  });

  test("skips an event before today", () => {
    expect(findNextEvent([buildEventOn("2027-02-28")], TODAY)).toBeNull();
  });

  test("skips an event that has a result", () => {
    expect(findNextEvent([buildEventOn(TODAY, { result: "pass" })], TODAY)).toBeNull();
  });
});

test.each([
  [{ type: "stageCheck", stage: 2 }, "Stage 2 check"],
  [{ type: "stageCheck" }, "Stage check"],
  [{ type: "checkride" }, "Checkride"],
  [{ type: "knowledgeTest" }, "Knowledge test"],
])("the title of %j is %s", (fields, expectedTitle) => {
  expect(getEventTitle(buildEvent(fields))).toBe(expectedTitle);
});

test.each([
  ["stageCheck", false],
  ["knowledgeTest", false],
  ["checkride", true],
])("whether a %s can be discontinued is %s", (eventType, expected) => {
  expect(listEventResults(eventType).includes("discontinued")).toBe(expected);
});

describe("getOfferedStatus", () => {
  test.each([
    ["soloed", undefined, "pending", "checkridePending"],
    ["certificated", undefined, "pending", "checkridePending"],
    ["soloed", undefined, "pass", "certificated"],
    ["checkridePending", "pending", "pass", "certificated"],
    ["checkridePending", undefined, "pending", null],
    ["soloed", "pending", "pending", null],
    ["checkridePending", "pending", "fail", null],
    ["checkridePending", "pending", "discontinued", null],
    ["archived", undefined, "pass", null],
  ])("status %s with a checkride going from %s to %s offers %s", (status, previousResult, result, expected) => {
    const previousEvent = previousResult && buildEvent({ type: "checkride", result: previousResult });
    const event = buildEvent({ type: "checkride", result });

    expect(getOfferedStatus(buildStudent({ status }), previousEvent, event)).toBe(expected);
  });

  test("offers nothing for a passed knowledge test", () => {
    expect(
      getOfferedStatus(buildStudent(), undefined, buildEvent({ type: "knowledgeTest", result: "pass" })),
    ).toBeNull();
  });
});
