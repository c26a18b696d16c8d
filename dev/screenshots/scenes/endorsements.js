import * as sharedSteps from "../steps";

// Each helper returns a step: a function of the page.
const pressButton = (name) => (page) => sharedSteps.pressButton(page, name);
const pressRadio = (name) => (page) => page.getByRole("radio", { name, exact: true }).click();
const enterText = (name, text) => (page) => page.getByRole("textbox", { name, exact: true }).fill(text);
const enterQuery = (query) => (page) => page.getByRole("searchbox").fill(query);
const scrollToText = (text) => (page) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

const runSteps =
  (...steps) =>
  async (page) => {
    for (const runStep of steps) await runStep(page);
  };

const chooseDate = (label, date) =>
  runSteps(pressButton(new RegExp(`^${label},`)), (page) => sharedSteps.chooseDate(page, date));
const openSection = (name) => (page) => sharedSteps.openStudent(page, name, "Endorsements");
const openPicker = (name) => runSteps(openSection(name), pressButton("Issue"));
const openEditor = (name, title) => runSteps(openPicker(name), pressButton(new RegExp(`^${title}`)));

const openRenewal = runSteps(
  openEditor("Maya", "Solo renewal"),
  enterText("Limitations (optional)", "crosswind up to 8 kt"),
);
const issueAndConfirm = runSteps(pressButton(/^Issue( \d endorsements)?$/), pressButton("Issue and lock"));
const openVoidSheet = runSteps(openSection("Maya"), pressButton(/^Solo: first 90 days.*172S/), pressButton("Void"));
const openWordingList = runSteps(openPicker("Maya"), pressRadio("Mine"), pressButton("Write your own wording"));
const writeWording = runSteps(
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
  { name: "section-history", run: runSteps(openSection("Priya"), scrollToText("History")) },
  { name: "section-without-solo", run: runSteps(openVoidSheet, pressButton("Void endorsement"), pressButton("Back")) },
  { name: "section-empty", run: openSection("Noah") },
  { name: "picker", run: openPicker("Maya") },
  { name: "picker-search", run: runSteps(openPicker("Maximiliana"), enterQuery("61.93")) },
  { name: "picker-no-results", run: runSteps(openPicker("Maya"), enterQuery("zeppelin")) },
  { name: "editor-renewal", run: openRenewal },
  {
    name: "editor-carried-over",
    run: runSteps(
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
  { name: "editor-bundle-texts", run: runSteps(openEditor("Priya", "Checkride,"), scrollToText("Issue date")) },
  { name: "editor-no-rating", run: openEditor("Noah", "Checkride,") },
  { name: "editor-retest", run: openEditor("Priya", "Retest") },
  { name: "editor-on-file", run: openEditor("Tom", "First solo") },
  { name: "editor-refused", run: runSteps(openEditor("Noah", "Night solo"), pressButton("Issue")) },
  {
    name: "editor-lapsed-instructor",
    run: runSteps(
      openEditor("Maya", "Pre-solo knowledge"),
      chooseDate("Issue date", "2028-10-02"),
      pressButton("Issue"),
    ),
  },
  {
    name: "editor-other-instructor",
    run: runSteps(
      openRenewal,
      pressButton("Set an earlier end date"),
      pressRadio("Another instructor"),
      scrollToText("Signed by"),
    ),
  },
  { name: "confirm-future", run: runSteps(openRenewal, chooseDate("Issue date", "2027-05-28"), pressButton("Issue")) },
  { name: "issued", run: runSteps(openRenewal, issueAndConfirm) },
  {
    name: "issued-bundle",
    run: runSteps(openEditor("Maximiliana", "First solo"), pressRadio("Cessna 172S"), issueAndConfirm),
  },
  { name: "void-sheet", run: openVoidSheet },
  {
    name: "voided",
    run: runSteps(openVoidSheet, enterText("Reason (optional)", "Wrong aircraft"), pressButton("Void endorsement")),
  },
  { name: "wordings-empty", run: openWordingList },
  { name: "wordings-editor", run: writeWording },
  { name: "wordings-list", run: runSteps(writeWording, pressButton("Save wording")) },
  {
    name: "wordings-duplicate",
    run: runSteps(openWordingList, pressButton("Duplicate a built-in"), pressButton(/^Solo: first 90 days/)),
  },
];
