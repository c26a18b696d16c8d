import * as instructorSteps from "../../../test/browser/support/instructorSteps";
import * as sharedSteps from "../steps";

const { combineSteps } = sharedSteps;

// Each helper returns a step: a function of the page.
const pressButton = (name) => (page) => sharedSteps.pressButton(page, name);
const pressRadio = (name) => (page) => instructorSteps.pressRadio(page, name);
const enterText = (name, text) => (page) => instructorSteps.enterText(page, name, text);
const enterQuery = (query) => (page) => page.getByRole("searchbox").fill(query);
const scrollToText = (text) => (page) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

const enterDate = (label, date) => (page) => instructorSteps.enterDate(page, label, date);
const openSection = (name) => (page) => sharedSteps.openStudent(page, name, "Endorsements");
const openPicker = (name) => combineSteps(openSection(name), pressButton("Issue"));
const openEditor = (name, title) => combineSteps(openPicker(name), pressButton(new RegExp(`^${title}`)));

const openRenewal = combineSteps(
  openEditor("Maya", "Solo renewal"),
  enterText("Limitations (optional)", "crosswind up to 8 kt"),
);
const issueAndConfirm = combineSteps(pressButton(/^Issue( \d endorsements)?$/), pressButton("Issue and lock"));
const openVoidSheet = combineSteps(openSection("Maya"), pressButton(/^Solo: first 90 days.*172S/), pressButton("Void"));
const openWordingList = combineSteps(openPicker("Maya"), pressRadio("Mine"), pressButton("Write your own wording"));
const writeWording = combineSteps(
  openWordingList,
  pressButton("New wording"),
  enterText("Title", "Club checkout"),
  enterText("Wording", "I certify that {Student name} has completed the club checkout in the"),
  pressButton("Insert Make and model"),
  pressRadio("Calendar months"),
  enterText("Number of calendar months", "12"),
);

export default [
  { name: "section", run: openSection("Maya") },
  { name: "section-history", run: combineSteps(openSection("Priya"), scrollToText("History")) },
  {
    name: "section-without-solo",
    run: combineSteps(openVoidSheet, pressButton("Void endorsement"), pressButton("Back")),
  },
  { name: "section-empty", run: openSection("Noah") },
  { name: "picker", run: openPicker("Maya") },
  { name: "picker-search", run: combineSteps(openPicker("Maximiliana"), enterQuery("61.93")) },
  { name: "picker-no-results", run: combineSteps(openPicker("Maya"), enterQuery("zeppelin")) },
  { name: "editor-renewal", run: openRenewal },
  {
    name: "editor-carried-over",
    run: combineSteps(
      openRenewal,
      (page) => page.getByRole("textbox", { name: "Wording" }).press("Control+End"),
      (page) => page.keyboard.insertText(" Valid for two weeks."),
      issueAndConfirm,
      (page) => page.getByRole("button", { name: "Save PDF" }).waitFor(),
      pressButton("Back"),
      pressButton("Renew"),
    ),
  },
  { name: "editor-bundle", run: openEditor("Noah", "First solo") },
  { name: "editor-bundle-texts", run: combineSteps(openEditor("Priya", "Checkride,"), scrollToText("Issue date")) },
  { name: "editor-no-rating", run: openEditor("Noah", "Checkride,") },
  { name: "editor-retest", run: openEditor("Priya", "Retest") },
  { name: "editor-on-file", run: openEditor("Tom", "First solo") },
  { name: "editor-refused", run: combineSteps(openEditor("Noah", "Night solo"), pressButton("Issue")) },
  {
    name: "editor-lapsed-instructor",
    run: combineSteps(
      openEditor("Maya", "Pre-solo knowledge"),
      enterDate("Issue date", "2028-10-02"),
      pressButton("Issue"),
    ),
  },
  {
    name: "editor-other-instructor",
    run: combineSteps(
      openRenewal,
      pressButton("Set an earlier end date"),
      pressRadio("Another instructor"),
      scrollToText("Signed by"),
    ),
  },
  {
    name: "confirm-future",
    run: combineSteps(openRenewal, enterDate("Issue date", "2027-05-28"), pressButton("Issue")),
  },
  { name: "issued", run: combineSteps(openRenewal, issueAndConfirm) },
  {
    name: "issued-bundle",
    run: combineSteps(openEditor("Maximiliana", "First solo"), pressRadio("Cessna 172S"), issueAndConfirm),
  },
  { name: "void-sheet", run: openVoidSheet },
  {
    name: "voided",
    run: combineSteps(openVoidSheet, enterText("Reason (optional)", "Wrong aircraft"), pressButton("Void endorsement")),
  },
  { name: "wordings-empty", run: openWordingList },
  { name: "wordings-editor", run: writeWording },
  { name: "wordings-list", run: combineSteps(writeWording, pressButton("Save wording")) },
  {
    name: "wordings-duplicate",
    run: combineSteps(openWordingList, pressButton("Duplicate a built-in"), pressButton(/^Solo: first 90 days/)),
  },
];
