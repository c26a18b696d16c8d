import { openTab, pressButton } from "../steps";

async function openSettingsRow(page, name) {
  await openTab(page, "Settings");
  await pressButton(page, name);
}

export default [
  {
    name: "first-use",
    options: { sampleData: false },
    run: (page) => openTab(page, "Settings"),
  },
  {
    name: "preferences",
    async run(page) {
      await openTab(page, "Settings");
      await page.getByRole("button", { name: "Help & Support" }).scrollIntoViewIfNeeded();
    },
  },
  { name: "profile", run: (page) => openSettingsRow(page, /CFI/) },
  {
    name: "profile-errors",
    options: { sampleData: false },
    async run(page) {
      await openSettingsRow(page, /Instructor profile/);
      await pressButton(page, "Save");
    },
  },
  {
    name: "help",
    async run(page) {
      await openSettingsRow(page, "Help & Support");
      await pressButton(page, /Valid through/);
    },
  },
  {
    name: "help-privacy",
    async run(page) {
      await openSettingsRow(page, "Help & Support");
      await page.getByText(/Shirttail version/).scrollIntoViewIfNeeded();
    },
  },
];
