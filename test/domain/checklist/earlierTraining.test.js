import { listEarlierTraining } from "../../../domain/checklist/earlierTraining";
import { buildItemProgress, buildStudentRecords, buildTemplate } from "../../support/builders";

const template = buildTemplate();
const earlierItems = buildTemplate({ id: "earlier" }).items;

function listTitles(itemProgress, assignedTemplate = template) {
  const earlierTraining = listEarlierTraining(buildStudentRecords({ itemProgress }), assignedTemplate);
  return earlierTraining.map((progress) => progress.titleSnapshot);
}

test.each([
  ["completed", {}, ["Item 1"]],
  ["annotated", { complete: false, note: "Needs work" }, ["Item 1"]],
  ["neither completed nor annotated", { complete: false }, []],
])("an item outside the template that is %s gives %j", (_description, overrides, expectedTitles) => {
  expect(listTitles([buildItemProgress(earlierItems[0], overrides)])).toEqual(expectedTitles);
});

test("omits the items of the template", () => {
  expect(listTitles([buildItemProgress(template.items[0])])).toEqual([]);
});

test("lists all progress when there is no template", () => {
  expect(listTitles([buildItemProgress(template.items[0])], null)).toEqual(["Item 1"]);
});

test("sorts by completion date, with note-only items last", () => {
  const itemProgress = [
    buildItemProgress(earlierItems[0], { complete: false, note: "Needs work" }),
    buildItemProgress(earlierItems[1], { completedAt: "2027-02-02" }),
    buildItemProgress(earlierItems[2], { completedAt: "2027-02-01" }),
  ];

  expect(listTitles(itemProgress)).toEqual(["Item 3", "Item 2", "Item 1"]);
});
