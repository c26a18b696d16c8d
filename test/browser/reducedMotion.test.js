import { waitUntilIdle } from "../../dev/screenshots/sceneRunner";
import { openStudent, pressButton } from "../../dev/screenshots/steps";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

const MARK_ITEM = {
  name: "marking an item",
  prepare: (page) => pressButton(page, /^Next up/),
  interact: (page) => page.getByRole("checkbox").filter({ hasText: "Next up" }).click(),
};
const INTERACTIONS = [
  { name: "opening a sheet", interact: (page) => pressButton(page, "More options") },
  MARK_ITEM,
  { name: "scrolling to the next item", interact: (page) => pressButton(page, /^Next up/) },
  {
    name: "zooming a photo",
    sectionName: "Documents",
    prepare: (page) => pressButton(page, /^Medical,/),
    interact: (page) => pressButton(page, "Zoom in"),
  },
];

/** Runs in the page. Sets hasAnimated on a CSS transition, or when a property takes a value between its first and last. */
function watchAnimations() {
  const valueSetsByElement = new Map();
  function recordValue(element, propertyName, value) {
    const valueSets = valueSetsByElement.get(element) ?? {};
    valueSets[propertyName] = (valueSets[propertyName] ?? new Set()).add(value);
    valueSetsByElement.set(element, valueSets);
    if (valueSets[propertyName].size > 2) globalThis.hasAnimated = true;
  }

  const { document, MutationObserver } = globalThis;
  globalThis.hasAnimated = false;
  document.addEventListener("transitionrun", () => (globalThis.hasAnimated = true));
  document.addEventListener("scroll", ({ target }) => recordValue(target, "scrollTop", target.scrollTop), true);
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      recordValue(target, "transform", target.style.transform);
      recordValue(target, "opacity", target.style.opacity);
      recordValue(target, "strokeDashoffset", target.getAttribute("stroke-dashoffset"));
    }
  }).observe(document.body, { attributes: true, subtree: true });
}

async function detectAnimation({ sectionName, prepare, interact }, reducedMotion) {
  const page = await openApp({ sampleData: true, reducedMotion });
  await openStudent(page, "Maya", sectionName);
  await prepare?.(page);
  await waitUntilIdle(page);
  await page.evaluate(watchAnimations);
  await interact(page);
  await waitUntilIdle(page);
  return page.evaluate(() => globalThis.hasAnimated);
}

test.each(INTERACTIONS)("$name does not animate with reduced motion", async (interaction) => {
  expect(await detectAnimation(interaction, "reduce")).toBe(false);
});

// Only this interaction has a CSS transition, which is detected at any frame rate.
test("marking an item animates by default", async () => {
  expect(await detectAnimation(MARK_ITEM, "no-preference")).toBe(true);
});
