import { createItemFormSchema, toItemFormValues, toProgressChanges } from "../../../domain/checklist/itemForm";
import { buildItemProgress, buildStudentRecords, buildTemplate } from "../../support/builders";

const COMPLETED_VALUES = { completedAt: "2027-02-01", note: "" };

test.each([
  [{}, {}],
  [{ note: " Good \n" }, { note: "Good" }],
  [{ completedAt: "2027-01-20" }, { complete: true, completedAt: "2027-01-20" }],
  [{ completedAt: null }, { complete: false }],
])("editing %j saves %j", (edits, expectedChanges) => {
  expect(toProgressChanges(COMPLETED_VALUES, { ...COMPLETED_VALUES, ...edits })).toEqual(expectedChanges);
});

test("shows no date for an item that was marked incomplete", () => {
  const [item] = buildTemplate().items;
  const studentRecords = buildStudentRecords({ itemProgress: [buildItemProgress(item, { complete: false })] });

  expect(toItemFormValues(studentRecords, item).completedAt).toBeNull();
});

test.each([
  ["a note of 1,000 characters", { note: "x".repeat(1_000) }, true],
  ["a note of 1,001 characters", { note: "x".repeat(1_001) }, false],
  ["today", { completedAt: "2027-03-01" }, true],
  ["tomorrow", { completedAt: "2027-03-02" }, false],
])("validates %s", (_description, values, expected) => {
  expect(createItemFormSchema("2027-03-01").isValidSync(values)).toBe(expected);
});
