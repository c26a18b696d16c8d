import { openStudent, pressButton } from "../../dev/screenshots/steps";
import { setUpPreview } from "./support/setUpPreview";

const openApp = setUpPreview();

test("text typed into a renewal survives a change of aircraft and is issued", async () => {
  const page = await openApp({ sampleData: true });
  await openStudent(page, "Maya Okafor", "Endorsements");
  await pressButton(page, /^Renew for 90 days/);

  const wordingInput = page.getByRole("textbox", { name: "Wording" });
  await wordingInput.press("Control+End");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.type(", day VFR");
  await page.keyboard.press("ArrowRight");
  await page.keyboard.type(" Call first.");
  await page.getByRole("radio", { name: "Piper PA-28-161" }).click();
  await pressButton(page, "Issue");
  await pressButton(page, "Issue and lock");

  await expect(page.getByText("Valid through Aug 16, 2027")).toBeVisible();
  await expect(page.getByText(/in the Piper PA-28-161\..*up to 8 kt, day VFR\. Call first\.$/)).toBeVisible();
});
