import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

test("keeps the focus in the search field while the header above it collapses", async () => {
  const page = await openApp({ sampleData: true });
  const searchField = page.getByRole("searchbox", { name: "Search students" });
  await searchField.tap();
  await page.keyboard.type("okafor maya");
  expect(await searchField.inputValue()).toBe("okafor maya");
});
