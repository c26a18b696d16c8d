import { launchPreview } from "./launchPreview";

function createStateMatcher(state) {
  return async (locator) => {
    await locator.waitFor({ state });
    return { pass: true, message: () => `Expected ${locator} not to be ${state}` };
  };
}

/**
 * Registers the hooks of a browser test file and returns `openApp`. A console error fails the test that caused it.
 * Adds `await expect(locator).toBeVisible()` and `.toBeHidden()`, which wait for that state.
 */
export function setUpPreview() {
  let preview;
  expect.extend({ toBeVisible: createStateMatcher("visible"), toBeHidden: createStateMatcher("hidden") });
  beforeAll(async () => {
    preview = await launchPreview();
  });
  afterEach(() => preview.closeApps());
  afterAll(() => preview.close());
  return (options) => preview.openApp(options);
}
