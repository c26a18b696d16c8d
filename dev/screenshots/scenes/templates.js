import { pressButtons } from "../../../test/browser/support/instructorSteps";
import { openTab } from "../steps";

const OWN_TEMPLATE = /^Tailwheel transition/;
const SYLLABUS =
  "1. Mountain weather\n2. Density altitude\n3. 91.211 oxygen rules\n\n4. Ridge crossings\n5. Canyon turns";

async function openFromTab(page, ...buttonNames) {
  await openTab(page, "Templates");
  await pressButtons(page, ...buttonNames);
}

export default [
  { name: "tab-empty", options: { sampleData: false }, run: (page) => openFromTab(page) },
  { name: "built-in", run: (page) => openFromTab(page, /^Private Pilot \(Part 141\)/) },
  { name: "editor", run: (page) => openFromTab(page, OWN_TEMPLATE) },
  { name: "editor-new", run: (page) => openFromTab(page, "Create template") },
  { name: "editor-errors", run: (page) => openFromTab(page, "Create template", "Save") },
  { name: "editor-menu", run: (page) => openFromTab(page, OWN_TEMPLATE, "More options") },
  { name: "item", run: (page) => openFromTab(page, OWN_TEMPLATE, /^3\. /) },
  { name: "item-menu", run: (page) => openFromTab(page, OWN_TEMPLATE, /^Move or remove Taxiing/) },
  { name: "delete", run: (page) => openFromTab(page, OWN_TEMPLATE, "More options", "Delete template") },
  {
    name: "paste",
    async run(page) {
      await openFromTab(page, "Create template", "Paste a list");
      await page.getByLabel("One item per line").fill(SYLLABUS);
    },
  },
];
