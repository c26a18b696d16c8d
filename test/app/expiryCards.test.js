import { screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import {
  buildCheckride,
  buildDocument,
  buildEndorsement,
  buildInstructor,
  buildKnowledgeTest,
  buildStudent,
} from "../support/builders";
import { pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const endorsements = [buildEndorsement({ issuedAt: "2027-03-01" })];

async function openSection(sectionName, seed) {
  const adapters = createFakeAdapters({ now: new Date(2027, 2, 25, 10) });
  await renderApp({ adapters, seed: { instructor: buildInstructor(), students: [buildStudent()], ...seed } });
  await pressButton(/Maya Okafor/);
  await pressTab(sectionName);
}

async function issueAndGoBack() {
  await pressButton("Issue");
  await pressButton("Issue and lock");
  await pressButton("Back");
}

describe("the solo card", () => {
  test("renews in three taps", async () => {
    await openSection("Endorsements", { endorsements });
    await pressButton("Renew for 90 days");
    await issueAndGoBack();
    expect(screen.getByText("Valid through Jun 23")).toBeOnTheScreen();
  });

  test("issues a missing pre-solo test for its aircraft", async () => {
    await openSection("Endorsements", { endorsements });
    await pressButton("Pre-solo test: Not on file. Issue");
    await issueAndGoBack();
    expect(screen.getByLabelText("Pre-solo test, on file")).toBeOnTheScreen();
  });

  test("marks the student No medical required", async () => {
    await openSection("Endorsements", { endorsements });
    await pressButton("Medical: Not on file. Add");
    await pressButton(/No medical required/);
    expect(screen.getByRole("listitem", { name: "No medical required" })).toBeOnTheScreen();
  });

  test("names a medical that ends before the solo", async () => {
    await openSection("Endorsements", {
      endorsements,
      documents: [buildDocument({ type: "medical", expiresAt: "2027-04-30" })],
    });
    expect(screen.getByRole("listitem", { name: "Medical ends Apr 30" })).toBeOnTheScreen();
  });
});

describe("a checkride", () => {
  const failure = buildCheckride("2027-03-23", { result: "fail" });

  test.each(["Checkride preparation", "Recommendation", "Review of missed questions"])(
    "has %s on file after its fix",
    async (label) => {
      await openSection("Events", { events: [failure, buildCheckride("2027-04-05")] });
      await pressButton(`${label}: Not on file. Issue`);
      await issueAndGoBack();
      expect(screen.getByLabelText(`${label}, on file`)).toBeOnTheScreen();
    },
  );

  test("has the retest endorsement on file after its fix", async () => {
    await openSection("Events", { events: [failure, buildCheckride("2027-04-05")] });
    await pressButton("Retest endorsement: Not on file. Issue");
    await pressRadio("ground and flight");
    await issueAndGoBack();
    expect(screen.getByLabelText("Retest endorsement, on file")).toBeOnTheScreen();
  });

  test("shows the deadline after a failure, with its reason", async () => {
    await openSection("Events", { events: [buildKnowledgeTest("2025-04-15"), failure] });
    expect(screen.getByText("Finish by Apr 30, 2027")).toBeOnTheScreen();
    expect(screen.getByText(/The knowledge test ends that day/)).toBeOnTheScreen();
  });
});
