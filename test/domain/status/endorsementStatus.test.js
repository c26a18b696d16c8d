/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { getEndorsementStatuses } from "../../../domain/status/endorsementStatus";
import {
  buildCheckride,
  buildEndorsement,
  buildEvent,
  buildStudent,
  buildStudentRecords,
} from "../../support/builders";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

function listStatuses(endorsements, today, overrides) {
  const statuses = getEndorsementStatuses(buildStudentRecords({ endorsements, ...overrides }), today);
  return endorsements.map(({ id }) => statuses.get(id));
}

const listStatusNames = (...args) => listStatuses(...args).map(({ status }) => status);
const buildSolo = (issuedAt, makeModel = "Cessna 172") => buildEndorsement({ issuedAt, values: { makeModel } });
const buildRenewal = (issuedAt, overrides) => buildEndorsement({ code: "soloRenewal", issuedAt, ...overrides });
const INSTANT = "2027-04-02T12:00:00.000Z";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ["2027-02-28", "notStarted", null],
    ["2027-03-01", "current", 90],
    ["2027-04-29", "current", 31],
    ["2027-04-30", "expiring", 30],
    ["2027-05-30", "expiring", 0],
    ["2027-05-31", "expired", -1],
  ])("on %s a solo of March 1 is %s", (today, status, daysLeft) => {
    expect(listStatuses([buildSolo("2027-03-01")], today)).toMatchObject([
      { status, daysLeft, expiresAt: "2027-05-30" },
    ]);
  });

  test("solos in two aircraft are both current", () => {
    const solos = [buildSolo("2027-03-04"), buildSolo("2027-03-09", "Piper PA-28")];
    expect(listStatuses(solos, "2027-03-10")).toMatchObject([
      { status: "current", expiresAt: "2027-06-02" },
      { status: "current", expiresAt: "2027-06-07" },
    ]);
  });

  test("a night solo expires 90 days after its training, not its signature", () => {
    const nightSolo = buildEndorsement({
      code: "soloNight",
      issuedAt: "2027-03-11",
      values: { trainingDate: "2027-02-20" },
    });
    expect(listStatuses([nightSolo], "2027-05-22")).toMatchObject([{ status: "expired", expiresAt: "2027-05-21" }]);
  });

  test.each([
    ["2027-03-13", "expiring"],
    ["2027-03-14", "closed"],
  ])("on %s cross-country training is current and the flight of March 13 is %s", (today, expectedStatus) => {
    const training = buildEndorsement({ code: "soloCrossCountryTraining" });
    const flight = buildEndorsement({ code: "soloCrossCountryFlight", values: { flightDate: "2027-03-13" } });
    expect(listStatusNames([training, flight], today)).toEqual(["current", expectedStatus]);
  });
});

describe("superseding", () => {
  test.each(["cessna  172", "CESSNA-172", " Cessna172 ", "Cessna\u00a0172", "Cessna\u2013172", "Cessna\u200b 172"])(
    "a renewal in %j supersedes a first solo in Cessna 172",
    (makeModel) => {
      const endorsements = [buildSolo("2027-03-01"), buildRenewal("2027-05-20", { values: { makeModel } })];
      expect(listStatusNames(endorsements, "2027-05-21")).toEqual(["superseded", "current"]);
    },
  );

  test("a 172S does not supersede a 172N", () => {
    const endorsements = [buildSolo("2027-03-01", "Cessna 172N"), buildSolo("2027-05-20", "Cessna 172S")];
    expect(listStatusNames(endorsements, "2027-05-31")).toEqual(["expired", "current"]);
  });

  test("voiding the renewal brings back the first solo", () => {
    const endorsements = [buildSolo("2027-03-01"), buildRenewal("2027-04-01", { voidedAt: INSTANT })];
    expect(listStatusNames(endorsements, "2027-05-21")).toEqual(["expiring", "void"]);
  });

  test("a back-dated renewal does not supersede one with a later issue date", () => {
    const endorsements = [buildRenewal("2027-04-01"), buildRenewal("2027-03-01", { createdAt: INSTANT })];
    expect(listStatusNames(endorsements, "2027-04-03")).toEqual(["current", "superseded"]);
  });

  test("on one issue date the later createdAt governs", () => {
    const endorsements = [buildRenewal("2027-04-01", { createdAt: INSTANT }), buildRenewal("2027-04-01")];
    expect(listStatusNames(endorsements, "2027-04-03")).toEqual(["current", "superseded"]);
  });

  test.each([
    ["2027-05-30", ["expiring", "notStarted"]],
    ["2027-06-01", ["expired", "notStarted"]],
    ["2027-06-05", ["superseded", "current"]],
  ])("on %s a solo and its renewal of June 5 are %j", (today, expectedStatuses) => {
    expect(listStatusNames([buildSolo("2027-03-01"), buildRenewal("2027-06-05")], today)).toEqual(expectedStatuses);
  });

  test("a renewal that ends sooner does not fall back to the longer solo", () => {
    const endorsements = [buildSolo("2027-03-01"), buildRenewal("2027-03-10", { expiresAt: "2027-03-20" })];
    expect(listStatusNames(endorsements, "2027-03-21")).toEqual(["superseded", "expired"]);
  });

  test("dismissing the renewal does not bring back the first solo", () => {
    const endorsements = [buildSolo("2027-03-01"), buildRenewal("2027-04-01", { dismissedAt: INSTANT })];
    expect(listStatusNames(endorsements, "2027-04-03")).toEqual(["superseded", "closed"]);
  });

  test("preparation for one rating does not supersede preparation for another", () => {
    const endorsements = ["private", "commercial"].map((rating) =>
      buildEndorsement({ code: "practicalTestPrerequisites", rating }),
    );
    expect(listStatusNames(endorsements, "2027-03-02")).toEqual(["current", "current"]);
  });
});

describe("closing", () => {
  const certificated = { student: buildStudent({ status: "certificated" }) };
  const preparation = buildEndorsement({ code: "practicalTestPrerequisites", rating: "commercial" });

  test.each([
    ["a later pass", "2027-04-01", "pass", "closed"],
    ["a pass on its issue date", "2027-03-01", "pass", "closed"],
    ["an earlier pass", "2027-02-01", "pass", "expired"],
    ["a pass dated in the future", "2027-07-01", "pass", "expired"],
    ["a later failure", "2027-04-01", "fail", "expired"],
  ])("a lapsed solo with %s (%s, %s) is %s", (_, date, result, expectedStatus) => {
    const events = [buildCheckride(date, { result })];
    expect(listStatusNames([buildSolo("2027-03-01")], "2027-06-01", { events })).toEqual([expectedStatus]);
  });

  test("a passed stage check closes nothing", () => {
    const events = [buildEvent({ type: "stageCheck", result: "pass" })];
    expect(listStatusNames([buildSolo("2027-03-01")], "2027-04-01", { events })).toEqual(["current"]);
  });

  test.each([
    ["soloInitial", "closed"],
    ["soloClassBAirspace", "closed"],
    ["soloWithoutRating", "current"],
    ["robinsonR22Solo", "current"],
    ["instrumentPracticalTestPrerequisites", "current"],
    ["flightReview", "current"],
    ["tsaCitizenship", "current"],
  ])("%s of a certificated student is %s", (code, expectedStatus) => {
    expect(listStatusNames([buildEndorsement({ code })], "2027-03-02", certificated)).toEqual([expectedStatus]);
  });

  test("archiving a certificated student does not reopen the solo", () => {
    const student = buildStudent({ status: "archived", statusBeforeArchive: "certificated" });
    expect(listStatusNames([buildSolo("2027-03-01")], "2027-03-02", { student })).toEqual(["closed"]);
  });

  test.each([
    ["commercial", "closed"],
    ["instrument", "expired"],
  ])("after a passed %s checkride, commercial preparation is %s", (rating, expectedStatus) => {
    const events = [buildCheckride("2027-04-01", { result: "pass", rating })];
    expect(listStatusNames([preparation], "2027-06-01", { events })).toEqual([expectedStatus]);
  });

  test.each([
    ["2027-09-30", "expiring"],
    ["2027-10-01", "closed"],
  ])("on %s a proficiency check of March 1 is %s", (today, expectedStatus) => {
    expect(listStatusNames([buildEndorsement({ code: "instrumentProficiencyCheck" })], today)).toEqual([
      expectedStatus,
    ]);
  });
});

describe("required endorsements", () => {
  const training = buildEndorsement({ code: "soloCrossCountryTraining" });
  const solo = buildSolo("2027-03-01");

  test.each([
    ["current", [solo], "2027-05-30", [], []],
    ["expired", [solo], "2027-05-31", ["soloFlight"], []],
    ["renewed", [solo, buildRenewal("2027-05-20")], "2027-05-31", [], []],
    ["renewed from a future date", [solo, buildRenewal("2027-06-05")], "2027-05-31", ["soloFlight"], []],
    ["current only in another aircraft", [solo, buildSolo("2027-05-20", "PA-28")], "2027-05-31", ["soloFlight"], []],
    ["dismissed", [{ ...solo, dismissedAt: INSTANT }], "2027-04-03", ["soloFlight"], []],
    ["void", [{ ...solo, voidedAt: INSTANT }], "2027-04-03", [], ["soloFlight"]],
  ])("cross-country training whose solo is %s", (_, solos, today, lapsedRequiredGroups, missingRequiredGroups) => {
    expect(listStatuses([training, ...solos], today)[0]).toMatchObject({ lapsedRequiredGroups, missingRequiredGroups });
  });

  test("a planned flight needs its solo on the flight date", () => {
    const flight = buildEndorsement({ code: "soloCrossCountryFlight", values: { flightDate: "2027-06-01" } });
    expect(listStatuses([flight, training, solo], "2027-05-29")[0].lapsedRequiredGroups).toContain("soloFlight");
  });

  test("a repeated route needs its training and its solo in one aircraft", () => {
    const route = buildEndorsement({ code: "soloCrossCountryRepeated" });
    const [status] = listStatuses([route, training, solo, buildSolo("2027-05-20", "PA-28")], "2027-05-31");
    expect(status.lapsedRequiredGroups).toEqual(["soloCrossCountryTraining"]);
  });

  test("preparation for another rating does not support a recommendation", () => {
    const recommendation = buildEndorsement({ code: "commercialPracticalTest" });
    const preparation = buildEndorsement({ code: "practicalTestPrerequisites", rating: "private" });
    const [status] = listStatuses([recommendation, preparation], "2027-03-02");
    expect(status.missingRequiredGroups).toEqual(["practicalTestPrerequisites"]);
  });
});

test.each(["privateKnowledgeTest", "retest"])("%s closes when the checkride for its rating is passed", (code) => {
  const endorsement = buildEndorsement({ code, rating: "private" });
  const events = [buildCheckride("2027-03-10", { result: "pass" })];
  const statuses = getEndorsementStatuses(buildStudentRecords({ endorsements: [endorsement], events }), "2027-03-11");
  expect(statuses.get(endorsement.id).status).toBe("closed");
});
