import { act, screen } from "@testing-library/react-native";
import { buildEndorsement, buildInstructor, buildStudent, STUDENT_ID } from "../support/builders";
import { issueAndConfirm, openEditor, openEndorsementsSection } from "../support/endorsementScreens";
import { chooseDate, enterText, pressButton, pressRadio } from "../support/interactions";

async function openFirstSolo(seed) {
  const app = await openEndorsementsSection(seed);
  await openEditor(/^First solo/);
  await enterText("Make and model", "Cessna 172");
  return app;
}

describe("the editor", () => {
  test("updates the end date and the reminders with the training date", async () => {
    const { adapters } = await openFirstSolo();
    await chooseDate(adapters, "Training date", "2027-02-20");

    expect(screen.getByText("May 21, 2027")).toBeOnTheScreen();
    expect(screen.getByText("Apr 21 • May 7 • May 14 • May 21")).toBeOnTheScreen();
  });

  test("refuses an unfilled placeholder beside its field", async () => {
    await openEndorsementsSection();
    await openEditor(/^Solo renewal/);
    await pressButton("Issue");

    expect(screen.getByRole("alert", { name: "Fill in “Make and model”." })).toBeOnTheScreen();
  });

  test("warns of a missing required endorsement and still issues", async () => {
    const { listEndorsements } = await openEndorsementsSection({ endorsements: [buildEndorsement()] });
    await openEditor(/^Solo renewal/);
    expect(screen.getByText(/Pre-solo knowledge test \(A\.3\) isn’t on file/)).toBeOnTheScreen();
    await issueAndConfirm();

    expect(listEndorsements()).toHaveLength(2);
  });

  test("keeps what was typed while the profile is fixed", async () => {
    const { listEndorsements } = await openFirstSolo({ instructor: buildInstructor({ certNumber: "" }) });
    await pressButton("Issue 3 endorsements");
    await pressButton("Edit profile");
    await enterText("Certificate number", "7654321CFI");
    await pressButton("Save");
    await issueAndConfirm();

    expect(listEndorsements()[0]).toMatchObject({
      values: { makeModel: "Cessna 172" },
      signer: { certNumber: "7654321CFI" },
    });
  });

  test("keeps what was typed when the write fails", async () => {
    const { adapters } = await openFirstSolo();
    adapters.storage.failNextWrite();
    await issueAndConfirm();
    await pressButton("Not now");

    expect(screen.getByLabelText("Make and model")).toHaveDisplayValue("Cessna 172");
  });

  test("asks before discarding what was typed", async () => {
    await openFirstSolo();
    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("asks a test bundle's rating and stores it", async () => {
    const { listEndorsements } = await openEndorsementsSection();
    await openEditor(/^Knowledge test/);
    await pressButton(/^Certificate or rating/);
    await pressButton("Commercial Pilot");
    await issueAndConfirm();

    expect(listEndorsements()).toMatchObject([{ code: "commercialKnowledgeTest", rating: "commercial" }]);
  });

  test("records an endorsement under another instructor's name", async () => {
    const { adapters, listEndorsements } = await openFirstSolo();
    await pressRadio("Another instructor");
    await enterText("Their name", "Sam Lee");
    await chooseDate(adapters, "Date they signed", "2027-01-05");
    await issueAndConfirm();

    expect(listEndorsements()[2]).toMatchObject({
      expiresAt: "2027-04-05",
      signer: { name: "Sam Lee", isOtherInstructor: true },
    });
  });

  test("says so when the student is deleted meanwhile", async () => {
    const { services } = await openFirstSolo();
    await act(() => services.students.deleteStudent(STUDENT_ID));

    expect(screen.getByText("This student was deleted")).toBeOnTheScreen();
  });
});

describe("an issued bundle", () => {
  test("goes into one PDF", async () => {
    const { services, listEndorsements } = await openFirstSolo();
    const sharePdf = jest.spyOn(services.pdf, "shareEndorsementsPdf");
    await issueAndConfirm();
    await pressButton("Save all as one PDF");

    const expectedIds = listEndorsements().map((endorsement) => endorsement.id);
    expect(sharePdf).toHaveBeenCalledWith(STUDENT_ID, expectedIds);
  });

  test("goes back to the student, not to the editor", async () => {
    await openFirstSolo();
    await issueAndConfirm();
    await pressButton("Back");

    expect(screen.getByRole("tab", { name: "Endorsements" })).toBeOnTheScreen();
  });

  test("reopens the checklist item of the endorsement that is voided", async () => {
    const { services } = await openFirstSolo({ students: [buildStudent({ templateId: "private-part61" })] });
    await issueAndConfirm();
    await pressButton("Void, Solo: first 90 days");
    await pressButton("Void endorsement");

    const { itemProgress } = services.store.getStudentRecords(STUDENT_ID);
    expect(itemProgress.map((progress) => progress.complete)).toEqual([true, true, false]);
  });
});

test("a voided endorsement shows its mark and reason, and cannot be voided again", async () => {
  await openEndorsementsSection({ endorsements: [buildEndorsement()] });
  await pressButton(/^Solo: first 90 days/);
  await pressButton("Void");
  await enterText("Reason (optional)", "Wrong aircraft");
  await pressButton("Void endorsement");

  expect(screen.getByText("VOID")).toBeOnTheScreen();
  expect(screen.getByText("Wrong aircraft")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Void" })).toBeNull();
});

test("a row's menu renews the endorsement", async () => {
  const { listEndorsements } = await openEndorsementsSection({
    endorsements: [buildEndorsement({ issuedAt: "2026-12-10" })],
  });
  await pressButton("Options for Solo: first 90 days");
  await pressButton(/^Renew/);
  await issueAndConfirm();

  expect(listEndorsements()[1]).toMatchObject({ code: "soloRenewal", expiresAt: "2027-05-30" });
});
