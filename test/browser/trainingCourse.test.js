import { openStudent, openTab, pressButton } from "../../dev/screenshots/steps";
import { chooseBackupFile, downloadBackup, openBackupScreen } from "./support/backupSteps";
import {
  enterDate,
  enterText,
  issueEndorsements,
  pressButtons,
  pressRadio,
  relaunchAt,
} from "./support/instructorSteps";
import { setUpPreview } from "./support/setUpPreview";

const STUDENT_NAME = "Ana María de la Cruz";
const TIMEOUT_MS = 240_000;

const openApp = setUpPreview();

async function addStudentFromContacts(page) {
  await pressButtons(page, "Add student", /Fill from Contacts/, new RegExp(STUDENT_NAME));
  await pressRadio(page, "Part 141");
  await pressButton(page, "Save");
}

async function issueFirstSolo(page) {
  await openTab(page, "Endorsements");
  await pressButtons(page, "Issue", /^First solo/, "Edit profile");
  await enterText(page, "Name", "Jordan Reyes");
  await enterText(page, "Certificate number", "1234567CFI");
  await enterDate(page, "Recent experience ends", "2028-08-31");
  await pressButton(page, "Save");
  await enterText(page, "Make and model", "Cessna 172S");
  await issueEndorsements(page);
}

async function addMedicalFromSoloCard(page) {
  await pressButtons(page, /^Medical/, "Add a medical");
  await enterDate(page, "Valid through", "2027-05-31");
  await pressButton(page, "Save");
}

async function issueSoloInSecondAircraft(page) {
  await pressButtons(page, "Issue", /^First solo/);
  await enterText(page, "Make and model", "Piper PA-28");
  await issueEndorsements(page);
}

async function renewSoloAndMedical(page) {
  await openTab(page, "Upcoming");
  await pressButton(page, /Renew: .*Cessna/);
  await issueEndorsements(page);
  await pressButton(page, /Add new: .*Medical/);
  await enterDate(page, "Exam date", "2027-05-19");
  await pressRadio(page, "40 or older");
  await pressButton(page, "Save");
  await openTab(page, "Students");
}

async function issueCrossCountry(page) {
  await openStudent(page, STUDENT_NAME, "Endorsements");
  await pressButtons(page, "Issue", /^Cross-country/);
  await pressRadio(page, "airplane");
  await enterText(page, "Departure airport", "KDVT");
  await enterText(page, "Destination airport", "KDVT");
  await enterText(page, "Route", "KDVT-KCGZ-KDVT");
  await enterText(page, "Landing airports", "KCGZ");
  await issueEndorsements(page);
}

async function addEventWithResult(page, type, date, result) {
  await openTab(page, "Events");
  await pressButton(page, "Add event");
  await pressRadio(page, type);
  await enterDate(page, "Date", date);
  await pressRadio(page, result);
  await pressButton(page, "Save");
}

async function scheduleCheckride(page) {
  await openTab(page, "Endorsements");
  await pressButtons(page, "Issue", /^Checkride,/);
  await issueEndorsements(page);
  await addEventWithResult(page, "Checkride", "2027-05-28", "Pending");
  await pressButton(page, "Change status");
}

async function addResultFromUpcoming(page, result) {
  await openTab(page, "Upcoming");
  await pressButton(page, /^Add result/);
  await pressRadio(page, result);
  await pressButton(page, "Save");
}

async function scheduleRetest(page) {
  await pressButton(page, /^Schedule checkride/);
  await enterDate(page, "Date", "2027-06-10");
  await pressButtons(page, "Save", /1 prerequisite missing/, /^Retest endorsement/);
  await pressRadio(page, "flight");
  await issueEndorsements(page);
}

async function startInstrumentRating(page) {
  await openTab(page, "Students");
  await openStudent(page, STUDENT_NAME);
  await pressButtons(page, "More options", "Assign template");
  await page.getByText("Instrument Rating").click();
  await pressButtons(page, "Switch template", "Back");
}

/** Resolves with the page of the new device. */
async function restoreOnNewDevice(sourcePage) {
  await openBackupScreen(sourcePage);
  const archivePath = await downloadBackup(sourcePage);
  const page = await openApp({ now: "2027-06-11T09:00" });
  await openBackupScreen(page);
  await chooseBackupFile(page, archivePath);
  await pressButtons(page, "Restore everything", "Replace my records", "Back");
  return page;
}

test(
  "an instructor takes a student from first solo to the instrument rating with no signal",
  async () => {
    const page = await openApp({ now: "2027-03-01T09:41", settings: { isOffline: true } });
    await addStudentFromContacts(page);
    await issueFirstSolo(page);
    await addMedicalFromSoloCard(page);
    await issueSoloInSecondAircraft(page);

    await relaunchAt(page, "2027-05-20T09:00");
    await expect(page.getByText("3 need attention")).toBeVisible();
    await renewSoloAndMedical(page);
    await expect(page.getByText("1 needs attention")).toBeVisible();
    await issueCrossCountry(page);
    await addEventWithResult(page, "Stage check", "2027-05-17", "Fail");
    await addEventWithResult(page, "Stage check", "2027-05-18", "Pass");
    await expect(page.getByText("Stage 2 of 3")).toBeVisible();
    await addEventWithResult(page, "Knowledge test", "2027-05-19", "Pass");
    await scheduleCheckride(page);
    await expect(page.getByText("All on file")).toBeVisible();

    await relaunchAt(page, "2027-05-28T15:00");
    await addResultFromUpcoming(page, "Fail");
    await expect(page.getByText("Finish by Jul 27")).toBeVisible();
    await scheduleRetest(page);
    await expect(page.getByText("All on file")).toBeVisible();

    await relaunchAt(page, "2027-06-10T20:00");
    await addResultFromUpcoming(page, "Pass");
    await pressButton(page, "Change status");
    await expect(page.getByText("All clear")).toBeVisible();
    await startInstrumentRating(page);

    const restoredPage = await restoreOnNewDevice(page);
    await openTab(restoredPage, "Students");
    await expect(restoredPage.getByText("Part 141 • Instrument Rating")).toBeVisible();
  },
  TIMEOUT_MS,
);
