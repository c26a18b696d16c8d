import { pressButton } from "../../dev/screenshots/steps";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

test("the dev tools load the sample data", async () => {
  const page = await openApp({ isControlHidden: false });

  await pressButton(page, /^Dev tools/);
  await pressButton(page, "Sample data");

  await expect(page.getByText("Maya Okafor")).toBeVisible();
});

test("the dev tools move the date", async () => {
  const page = await openApp({ isControlHidden: false, sampleData: true });

  await pressButton(page, /^Dev tools/);
  await pressButton(page, "+7 d");

  await expect(page.getByText("Solo ends in 5 days")).toBeVisible();
});
