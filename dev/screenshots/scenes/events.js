import { pressRadio } from "../../../test/browser/support/instructorSteps";
import { chooseDate, openStudent, pressButton } from "../steps";

async function openNewEvent(page, studentName, radioNames = []) {
  await openStudent(page, studentName, "Events");
  await pressButton(page, "Add event");
  for (const name of radioNames) await pressRadio(page, name);
}

export default [
  { name: "empty", run: (page) => openStudent(page, "Tom", "Events") },
  { name: "results", run: (page) => openStudent(page, "Maya", "Events") },
  {
    name: "checkride",
    async run(page) {
      await openStudent(page, "Priya");
      await pressButton(page, /^Next up/);
      await page.getByRole("checkbox").filter({ hasText: "Next up" }).hover();
      await page.getByRole("tab", { name: "Events" }).click();
    },
  },
  {
    name: "failed-checkride",
    async run(page) {
      await openNewEvent(page, "Elena", ["Discontinued"]);
      await pressButton(page, /^Date, /);
      await chooseDate(page, "2027-05-10");
      await pressButton(page, "Use L. Whitfield");
      await pressButton(page, "Save");
    },
  },
  { name: "editor-stage-check", run: (page) => openNewEvent(page, "Tom") },
  {
    name: "editor-invalid-score",
    async run(page) {
      await openNewEvent(page, "Maximiliana", ["Knowledge test", "Pass"]);
      await page.getByLabel("Score (optional)").fill("65");
      await pressButton(page, "Save");
    },
  },
  {
    name: "status-offer",
    async run(page) {
      await openNewEvent(page, "Elena");
      await pressButton(page, "Save");
    },
  },
];
