import { screen } from "@testing-library/react-native";
import { buildEndorsement, buildEvent, buildInstructor, buildStudent } from "../support/builders";
import { pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const SEED = {
  instructor: buildInstructor(),
  students: [buildStudent({ status: "archived" })],
  endorsements: [
    buildEndorsement(),
    buildEndorsement({ code: "privatePracticalTest", rating: "private", issuedAt: "2027-02-01" }),
  ],
  events: [
    buildEvent({ type: "checkride", rating: "private", result: "pass", at: new Date(2027, 1, 10, 9).toISOString() }),
  ],
};

async function openRecord(seed) {
  const app = await renderApp({ seed });
  await pressTab("Settings");
  await pressButton(/^Instructor record/);
  return app;
}

test("explains an empty record", async () => {
  await openRecord();
  expect(screen.getByText("Nothing to keep yet")).toBeOnTheScreen();
});

test("shows a test endorsement with its result", async () => {
  await openRecord(SEED);
  await pressRadio("Tests 1");
  expect(screen.getByText("Pass • Feb 10, 2027")).toBeOnTheScreen();
});

test("shares the record as a PDF", async () => {
  const { adapters } = await openRecord(SEED);
  await pressButton("Save PDF");
  expect(adapters.share.sharedFiles[0].fileName).toMatch(/^Jordan-Reyes-instructor-record-2027-03-01-\w+\.pdf$/);
});
