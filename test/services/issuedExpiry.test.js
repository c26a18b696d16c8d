/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { formatDate } from "../../domain/dates";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { buildInstructor, buildStudent, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";
import { buildDraft, buildDraftContext } from "../support/endorsementDrafts";
import { setTimeZone, TIME_ZONES } from "../support/timeZones";

const COMMON_VALUES = { makeModel: "Cessna 172", airport: "KDVT", airspace: "Phoenix Class B" };

/** Issues the wording at the instant now, with the default issue date. */
async function issueEndorsement(now, wordingId, values) {
  const adapters = createFakeAdapters({ now });
  const seed = { instructor: buildInstructor(), students: [buildStudent()] };
  const { services } = await createTestServices({ adapters, seed });
  const context = buildDraftContext({ today: services.calendar.getToday() });
  const draft = buildDraft({ wordingId, rating: "private", values: { ...COMMON_VALUES, ...values } }, context);
  const [endorsement] = await services.endorsements.issueEndorsements(STUDENT_ID, draft);
  return { adapters, endorsement };
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ["soloInitial", "2027-03-01", "2027-03-01T00:05", "2027-05-30"],
    ["soloInitial", "2027-03-01", "2027-03-01T23:55", "2027-05-30"],
    ["soloNight", "2027-02-20", "2027-03-11T20:00", "2027-05-21"],
    ["soloClassBAirspace", "2027-03-01", "2027-03-10T20:00", "2027-06-08"],
    ["practicalTestPrerequisites", "2026-11-12", "2026-12-01T08:00", "2027-01-31"],
  ])("%s trained on %s and signed at %s is valid through %s", async (wordingId, trainingDate, localTime, expiresAt) => {
    const { endorsement } = await issueEndorsement(new Date(localTime), wordingId, { trainingDate });
    expect(endorsement).toMatchObject({ issuedAt: localTime.slice(0, 10), expiresAt });
  });
});

test("a solo issued at 18:30 on March 1 in Los Angeles keeps its dates in Tokyo", async () => {
  setTimeZone("America/Los_Angeles");
  const { adapters } = await issueEndorsement(new Date("2027-03-01T18:30-08:00"), "soloInitial");
  setTimeZone("Asia/Tokyo");
  const { services } = await createTestServices({ adapters });
  const [{ issuedAt, expiresAt }] = services.store.getStudentRecords(STUDENT_ID).endorsements;
  expect([formatDate(issuedAt), formatDate(expiresAt)]).toEqual(["Mar 1, 2027", "May 30, 2027"]);
});
