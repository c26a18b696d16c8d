import { groupEndorsements } from "../../../domain/endorsements/groupEndorsements";
import { buildEndorsement, buildStudentRecords } from "../../support/builders";

const STUDENT_RECORDS = buildStudentRecords({
  endorsements: [
    buildEndorsement({ code: "preSoloKnowledge" }),
    buildEndorsement({ code: "soloClassBAirspace", issuedAt: "2027-04-01" }),
    buildEndorsement({ code: "soloInitial" }),
    buildEndorsement({ code: "soloNight", voidedAt: "2027-03-02T12:00:00.000Z" }),
  ],
});

function listCodesByGroup(today) {
  const groups = groupEndorsements(STUDENT_RECORDS, today);
  return Object.fromEntries(groups.map(({ title, rows }) => [title, rows.map((row) => row.endorsement.code)]));
}

test("lists current endorsements by end date, soonest first", () => {
  expect(listCodesByGroup("2027-05-01").Current).toEqual(["soloInitial", "soloClassBAirspace", "preSoloKnowledge"]);
});

test("keeps a void endorsement in the history", () => {
  expect(listCodesByGroup("2027-05-01").History).toEqual(["soloNight"]);
});

test("does not list an endorsement as current once its solo has lapsed", () => {
  expect(listCodesByGroup("2027-05-31")).toMatchObject({
    Current: ["preSoloKnowledge"],
    "Not in effect": ["soloClassBAirspace"],
  });
});
