import { openTab, pressButton } from "../steps";

async function openRecord(page) {
  await openTab(page, "Settings");
  await pressButton(page, /^Instructor record/);
}

export default [
  { name: "empty", options: { sampleData: false }, run: openRecord },
  { name: "solo", run: openRecord },
  {
    name: "tests",
    async run(page) {
      await openRecord(page);
      await page.getByRole("radio", { name: "Tests" }).click();
    },
  },
];
