import { describeGate, describeReassignment, describeStage } from "../../../domain/checklist/descriptions";
import { listGateStatuses } from "../../../domain/checklist/stageGates";
import { toLocalInstant } from "../../../domain/dates";
import { buildEvent, buildItemProgress, buildStudentRecords, buildTemplate } from "../../support/builders";

const TODAY = "2027-03-01";
const template = buildTemplate({ itemCount: 4, gateNumbers: [3] });

function buildRecords(completedItemCount, result, date = TODAY) {
  const itemProgress = template.items.slice(0, completedItemCount).map((item) => buildItemProgress(item));
  const stageCheck = buildEvent({ gateItemId: template.items[2].id, result, at: toLocalInstant(date).toISOString() });
  return buildStudentRecords({ itemProgress, events: result ? [stageCheck] : [] });
}

test.each([
  ["2 items to go", buildRecords(0)],
  ["Needs stage check", buildRecords(2)],
  ["No pass on file", buildRecords(3)],
  ["Scheduled Mar 5 • 1 item to go", buildRecords(1, "pending", "2027-03-05")],
  ["No result for Feb 20", buildRecords(2, "pending", "2027-02-20")],
  ["Failed Feb 20", buildRecords(2, "fail", "2027-02-20")],
  ["Passed Dec 20, 2026", buildRecords(3, "pass", "2026-12-20")],
])("describes a gate as %j", (expectedText, studentRecords) => {
  const [gateStatus] = listGateStatuses(studentRecords, template);

  expect(describeGate(gateStatus, studentRecords.itemProgress[2], TODAY)).toBe(expectedText);
});

test.each([
  ["Stage 1 of 1", buildRecords(1)],
  ["Needs stage 1 check", buildRecords(2, "fail")],
  ["All stage checks passed", buildRecords(3, "pass")],
])("describes the stage as %j", (expectedText, studentRecords) => {
  expect(describeStage(studentRecords, template)).toBe(expectedText);
});

test("a reassignment names what carries over and what is kept", () => {
  const nextTemplate = buildTemplate({ id: "next", itemCount: 3, gateNumbers: [3] });

  expect(describeReassignment(buildRecords(4, "pass"), template, nextTemplate).message).toBe(
    "Matching items carry over, so it starts with 3 of 3 complete and 1 stage check passed. " +
      "1 item will be kept under Earlier training. No dates or notes are lost.",
  );
});
