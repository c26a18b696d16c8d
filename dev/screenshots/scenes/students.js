import { openStudent, openTab, pressButton } from "../steps";

async function openNewStudent(page) {
  await pressButton(page, "Add student");
}

async function fillFromContact(page, name) {
  await openNewStudent(page);
  await pressButton(page, "Fill from Contacts");
  await page.getByRole("dialog", { name: "Contacts" }).getByRole("button", { name }).click();
}

async function openDeleteDialog(page, name) {
  await openStudent(page, name);
  await pressButton(page, "More options");
  await pressButton(page, "Delete student");
}

function createFormScene(name, buttonName, options) {
  async function runSteps(page) {
    await openNewStudent(page);
    await pressButton(page, buttonName);
  }
  return { name, options, run: runSteps };
}

export default [
  { name: "list-empty", options: { sampleData: false } },
  { name: "list-offline", options: { settings: { isOffline: true } } },
  { name: "list-search", run: (page) => page.getByLabel("Search students").fill("im") },
  { name: "list-no-matches", run: (page) => page.getByLabel("Search students").fill("grace") },
  { name: "list-archived", run: (page) => page.getByRole("radio", { name: "Archived" }).click() },
  { name: "form-new", run: openNewStudent },
  { name: "form-filled", run: (page) => fillFromContact(page, "Ana María de la Cruz") },
  { name: "form-one-name", run: (page) => fillFromContact(page, "Skip") },
  createFormScene("form-contacts-denied", "Fill from Contacts", { settings: { isContactsDenied: true } }),
  createFormScene("form-errors", "Save"),
  createFormScene("form-template-picker", /^Checklist/),
  {
    name: "form-duplicate",
    async run(page) {
      await fillFromContact(page, "Maya Okafor");
      await pressButton(page, "Save");
    },
  },
  {
    name: "form-discard",
    async run(page) {
      await fillFromContact(page, "Skip");
      await pressButton(page, "Cancel");
    },
  },
  {
    name: "form-details",
    async run(page) {
      await fillFromContact(page, "Ben Carter");
      await pressButton(page, /^More details/);
      await page.getByRole("textbox", { name: "Notes" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "edit",
    async run(page) {
      await openStudent(page, "Maya Okafor");
      await pressButton(page, "Edit student");
    },
  },
  { name: "delete", run: (page) => openDeleteDialog(page, "Noah Kim") },
  { name: "delete-retention", run: (page) => openDeleteDialog(page, "Maya Okafor") },
  {
    name: "deleted-list-empty",
    options: { sampleData: false },
    async run(page) {
      await openTab(page, "Settings");
      await pressButton(page, /^Recently deleted/);
    },
  },
  {
    name: "deleted-list",
    async run(page) {
      await openDeleteDialog(page, "Noah Kim");
      await pressButton(page, "Delete");
      await pressButton(page, /^Recently deleted/);
    },
  },
];
