import { calculateCompletion } from "../../../domain/checklist/completion";
import { buildItemProgress, buildStudentRecords, buildTemplate } from "../../support/builders";

test.each([
  [0, 10, 0],
  [3, 10, 30],
  [2, 3, 66],
  [29, 100, 29],
  [499, 500, 99],
  [500, 500, 100],
])("%i of %i items is %i percent", (completedItemCount, totalItemCount, percentage) => {
  const template = buildTemplate({ itemCount: totalItemCount });
  const itemProgress = template.items.slice(0, completedItemCount).map((item) => buildItemProgress(item));

  const completion = calculateCompletion(buildStudentRecords({ itemProgress }), template);

  expect(completion).toEqual({ completedItemCount, totalItemCount, percentage });
});

test("has no percentage without a template", () => {
  expect(calculateCompletion(buildStudentRecords(), null).percentage).toBeNull();
});

test("does not count an item that has only a note", () => {
  const template = buildTemplate();
  const itemProgress = [buildItemProgress(template.items[0], { complete: false, note: "Needs work" })];

  expect(calculateCompletion(buildStudentRecords({ itemProgress }), template).completedItemCount).toBe(0);
});

test("does not count earlier training", () => {
  const itemProgress = [buildItemProgress(buildTemplate({ id: "earlier" }).items[0])];

  expect(calculateCompletion(buildStudentRecords({ itemProgress }), buildTemplate()).percentage).toBe(0);
});
