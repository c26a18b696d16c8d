import { openStudent, openTab, pressButton } from "../../dev/screenshots/steps";
import { reloadApp } from "./support/launchPreview";
import { setUpPreview } from "./support/setUpPreview";

const STUDENT_NAME = "Ana María de la Cruz";

const openApp = setUpPreview();

async function addStudentInFourTaps(page) {
  for (const name of ["Add student", "Fill from Contacts", STUDENT_NAME, "Save"]) {
    await page.getByRole("button", { name }).tap();
  }
}

async function markItems(page, itemCount) {
  for (let index = 0; index < itemCount; index += 1) {
    await page.getByRole("checkbox", { checked: false }).first().tap();
    await page.getByRole("checkbox", { checked: true }).nth(index).waitFor();
  }
}

async function saveInstructorProfile(page) {
  await pressButton(page, "Edit profile");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Jordan Reyes");
  await page.getByRole("textbox", { name: "Certificate number" }).fill("1234567CFI");
  await page.getByRole("radio", { name: "No date" }).tap();
  await pressButton(page, "Save");
}

async function issueFirstSolo(page) {
  await openTab(page, "Endorsements");
  await pressButton(page, "Issue");
  await pressButton(page, /^First solo/);
  await saveInstructorProfile(page);
  await page.getByRole("textbox", { name: "Make and model" }).fill("Cessna 172S");
  await pressButton(page, /^Issue \d endorsements$/);
  await pressButton(page, "Issue and lock");
  await page.getByRole("button", { name: "Save PDF" }).first().waitFor();
}

test("keeps a student from Contacts, their progress and their solo endorsement after a reload", async () => {
  const page = await openApp({ now: "2027-03-01T09:41" });
  await addStudentInFourTaps(page);
  await markItems(page, 3);
  await issueFirstSolo(page);

  await reloadApp(page);

  // 3 marked items, and the 3 sign-off items that the endorsements completed.
  await expect(page.getByRole("button", { name: `${STUDENT_NAME} 6% Part 61 • Private Pilot` })).toBeVisible();
  await openStudent(page, STUDENT_NAME, "Endorsements");
  await pressButton(page, /^Solo: first 90 days/);
  await expect(page.getByText("May 30, 2027").first()).toBeVisible();
});
