import { listExaminers, suggestExaminers } from "../../../domain/events/examiners";
import { buildEvent, buildStudentRecords } from "../../support/builders";

function buildRecordsWithEvent(type, examiner, date) {
  return buildStudentRecords({ events: [buildEvent({ type, examiner, at: `${date}T12:00:00.000Z` })] });
}

const examiners = listExaminers(
  [
    buildRecordsWithEvent("checkride", "l. whitfield", "2027-01-01"),
    buildRecordsWithEvent("checkride", "José Peña", "2027-01-02"),
    buildRecordsWithEvent("checkride", "L. Whitfield", "2027-01-03"),
    buildRecordsWithEvent("checkride", "", "2027-01-04"),
    buildRecordsWithEvent("stageCheck", "R. Santos", "2027-01-05"),
  ],
  "checkride",
);

test.each([
  ["", ["L. Whitfield", "José Peña"]],
  [" pena", ["José Peña"]],
  ["l. whitfield", ["L. Whitfield"]],
  ["L. Whitfield", []],
  ["Santos", []],
])("the typed text %j suggests the checkride examiners %j", (typedText, expectedNames) => {
  expect(suggestExaminers(examiners, typedText)).toEqual(expectedNames);
});
