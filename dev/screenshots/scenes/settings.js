const pressButton = (page, name) => page.getByRole("button", { name }).click();

async function openSettingsRow(page, name) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton(page, name);
}

export default [
  {
    name: "first-use",
    options: { sampleData: false },
    run: (page) => page.getByRole("tab", { name: "Settings" }).click(),
  },
  {
    name: "preferences",
    async run(page) {
      await page.getByRole("tab", { name: "Settings" }).click();
      await page.getByRole("button", { name: "Help & Support" }).scrollIntoViewIfNeeded();
    },
  },
  { name: "profile", run: (page) => openSettingsRow(page, /CFI/) },
  {
    name: "profile-errors",
    options: { sampleData: false },
    async run(page) {
      await openSettingsRow(page, "Instructor profile");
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
