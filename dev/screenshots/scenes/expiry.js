import { replaceStudents } from "../replaceStudents";
import { openStudent, openTab, pressButton } from "../steps";

const TODAY = "2027-05-18";
const NO_SAMPLE_DATA = { sampleData: false };
const DENIED = { notificationPermission: "denied" };

const EDGE_CASE_STUDENTS = [
  {
    student: { id: "lapsed", firstName: "Maximiliana", lastName: "Featherstonehaugh-Villanueva", status: "soloed" },
    endorsements: [
      { code: "preSoloKnowledge", day: -95 },
      { code: "soloInitial", day: -95 },
      { code: "soloClassBAirspace", day: -20 },
      { code: "soloRenewal", day: 3 },
    ],
    documents: [{ type: "studentPilotCert", day: -125, expiryDay: -4 }],
  },
  {
    student: { id: "retest", firstName: "Omar", lastName: "Haddad", templateId: "private-part61" },
    completedItemCount: 97,
    endorsements: ["practicalTestPrerequisites", "privatePracticalTest", "knowledgeTestDeficiencies"].map((code) => ({
      code,
      day: -55,
    })),
    documents: [{ type: "medical", day: -300, expiryDay: 400 }],
    events: [
      { type: "knowledgeTest", day: -725, result: "pass", score: 82 },
      { type: "checkride", day: -12, result: "fail", examiner: "L. Whitfield" },
      { type: "checkride", day: 16, at: "2027-06-03T15:00:00.000Z", examiner: "L. Whitfield" },
    ],
  },
  {
    student: { id: "failed", firstName: "Tom", lastName: "Varga", templateId: "private-part141" },
    completedItemCount: 43,
    events: [
      { type: "stageCheck", stage: 1, day: -3, result: "fail" },
      { type: "knowledgeTest", day: -1, at: "2027-05-17T20:00:00.000Z" },
    ],
  },
];

const openUpcoming = (page) => openTab(page, "Upcoming");
const openSoloCard = (page) => openStudent(page, "Maya Okafor", "Endorsements");

async function openReminders(page) {
  await openTab(page, "Settings");
  await pressButton(page, /^Reminders/);
}

function createEdgeCaseScene(name, runSteps) {
  return {
    name,
    options: NO_SAMPLE_DATA,
    async run(page) {
      await replaceStudents(page, EDGE_CASE_STUDENTS, TODAY, { certExpiry: "2027-05-31" });
      await runSteps(page);
    },
  };
}

export default [
  createEdgeCaseScene("upcoming-every-section", openUpcoming),
  createEdgeCaseScene("upcoming-events", async (page) => {
    await openUpcoming(page);
    await page.getByRole("heading", { name: "Expired" }).hover();
    await page.mouse.wheel(0, 2000);
  }),
  { name: "upcoming-denied", options: DENIED, run: openUpcoming },
  {
    name: "upcoming-all-clear",
    options: NO_SAMPLE_DATA,
    async run(page) {
      await replaceStudents(page, [{ student: {} }], TODAY);
      await openUpcoming(page);
    },
  },
  {
    name: "upcoming-first-use",
    options: { ...NO_SAMPLE_DATA, notificationPermission: "undetermined" },
    run: openUpcoming,
  },
  { name: "permission-request", options: { notificationPermission: "undetermined" } },
  { name: "solo-card", run: openSoloCard },
  {
    name: "solo-card-menu",
    async run(page) {
      await openSoloCard(page);
      await pressButton(page, /^More for Solo/);
    },
  },
  createEdgeCaseScene("solo-card-lapsed", (page) => openStudent(page, "Maximiliana", "Endorsements")),
  { name: "checkride-ready", run: (page) => openStudent(page, "Priya Nair", "Events") },
  createEdgeCaseScene("checkride-retest", (page) => openStudent(page, "Omar Haddad", "Events")),
  { name: "reminders", run: openReminders },
  { name: "reminders-denied", options: DENIED, run: openReminders },
  {
    name: "reminders-invalid-day",
    async run(page) {
      await openReminders(page);
      await pressButton(page, "Other");
      await pressButton(page, "Add reminder");
    },
  },
];
