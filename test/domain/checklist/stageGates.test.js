import { findNeededStageCheck, getCurrentStage, listGateStatuses } from "../../../domain/checklist/stageGates";
import { buildEvent, buildItemProgress, buildStudentRecords, buildTemplate } from "../../support/builders";

const template = buildTemplate({ gateNumbers: [3, 6] });
const firstGate = template.items[2];
const secondGate = template.items[5];

function buildRecords(completedItemCount, events = []) {
  const itemProgress = template.items.slice(0, completedItemCount).map((item) => buildItemProgress(item));
  return buildStudentRecords({ itemProgress, events });
}

function buildStageCheck(gateItem, result, overrides) {
  return buildEvent({ type: "stageCheck", stage: 1, gateItemId: gateItem.id, result, ...overrides });
}

describe("findNeededStageCheck", () => {
  test("is null while an item before the gate is incomplete", () => {
    expect(findNeededStageCheck(buildRecords(1), template)).toBeNull();
  });

  test("is null without a template", () => {
    expect(findNeededStageCheck(buildRecords(2), null)).toBeNull();
  });

  test("finds the gate once every earlier item is complete", () => {
    expect(findNeededStageCheck(buildRecords(2), template)).toMatchObject({ gateItem: firstGate, stage: 1 });
  });

  test("dates the need from the latest completion before the gate", () => {
    const itemProgress = [
      buildItemProgress(template.items[0], { completedAt: "2027-02-20" }),
      buildItemProgress(template.items[1], { completedAt: "2027-02-10" }),
      buildItemProgress(template.items[3], { completedAt: "2027-02-25" }),
    ];

    expect(findNeededStageCheck(buildStudentRecords({ itemProgress }), template).sinceDate).toBe("2027-02-20");
  });

  test("finds a gate that is the first item at once", () => {
    const neededStageCheck = findNeededStageCheck(buildStudentRecords(), buildTemplate({ gateNumbers: [1] }));

    expect(neededStageCheck).toMatchObject({ stage: 1, sinceDate: null });
  });

  test("is null after a pass", () => {
    expect(findNeededStageCheck(buildRecords(3, [buildStageCheck(firstGate, "pass")]), template)).toBeNull();
  });

  test("does not take a marked gate item for a pass", () => {
    expect(findNeededStageCheck(buildRecords(5), template).stage).toBe(1);
  });

  test.each(["fail", "pending"])("still finds the gate after a check whose result is %s", (result) => {
    const event = buildStageCheck(firstGate, result);

    expect(findNeededStageCheck(buildRecords(2, [event]), template).latestEvent).toBe(event);
  });

  test("reports the latest attempt", () => {
    const secondAttempt = buildStageCheck(firstGate, "pending", { at: "2027-03-20T12:00:00.000Z" });
    const studentRecords = buildRecords(2, [secondAttempt, buildStageCheck(firstGate, "fail")]);

    expect(findNeededStageCheck(studentRecords, template).latestEvent).toBe(secondAttempt);
  });

  test("finds the second gate although the first is passed", () => {
    expect(findNeededStageCheck(buildRecords(5, [buildStageCheck(firstGate, "pass")]), template).stage).toBe(2);
  });

  test("finds the first gate although the second is passed", () => {
    expect(findNeededStageCheck(buildRecords(6, [buildStageCheck(secondGate, "pass")]), template).stage).toBe(1);
  });

  test("ignores a pass of the same stage number in another course", () => {
    const otherPass = buildStageCheck({ id: "other-gate" }, "pass");

    expect(findNeededStageCheck(buildRecords(2, [otherPass]), template).stage).toBe(1);
  });
});

describe("listGateStatuses", () => {
  test("counts the incomplete items before each gate", () => {
    expect(listGateStatuses(buildRecords(1), template).map((status) => status.remainingItemCount)).toEqual([1, 4]);
  });

  test("keeps a pass with its gate when the gates are reordered", () => {
    const reorderedTemplate = { ...template, items: [secondGate, firstGate] };

    expect(listGateStatuses(buildRecords(3, [buildStageCheck(firstGate, "pass")]), reorderedTemplate)).toMatchObject([
      { gateItem: secondGate, stage: 1, passEvent: null },
      { gateItem: firstGate, stage: 2, passEvent: { result: "pass" } },
    ]);
  });
});

describe("getCurrentStage", () => {
  test.each([
    [0, 1],
    [1, 2],
    [2, null],
  ])("after %i passed gates is %s", (passCount, expectedStage) => {
    const events = [firstGate, secondGate].slice(0, passCount).map((gate) => buildStageCheck(gate, "pass"));

    expect(getCurrentStage(buildRecords(0, events), template)).toBe(expectedStage);
  });

  test("is null for a template without gates", () => {
    expect(getCurrentStage(buildRecords(0), buildTemplate())).toBeNull();
  });
});
