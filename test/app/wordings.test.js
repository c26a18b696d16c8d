import { fireEvent, screen } from "@testing-library/react-native";
import { applyDefaults } from "../../domain/records/schema";
import { openEndorsementsSection } from "../support/endorsementScreens";
import { enterText, pressButton, pressRadio } from "../support/interactions";

const OWN_WORDING = applyDefaults("wording", {
  id: "wording-1",
  code: "wording-1",
  supersessionGroup: "wording-1",
  title: "Club checkout",
  body: "{studentName} is checked out.",
});

async function openWordingList(wordings = []) {
  const { services } = await openEndorsementsSection({ wordings });
  await pressButton("Issue");
  await pressRadio("Mine");
  await pressButton(/your (own )?wording/);
  return services.store;
}

test("creates a wording with a placeholder and a validity", async () => {
  const store = await openWordingList();
  await pressButton("New wording");
  await enterText("Title", "Club checkout");
  await enterText("Wording", "I have checked out");
  await pressButton("Insert Student name");
  await pressRadio("Calendar months");
  await enterText("Number of calendar months", "12");
  await pressButton("Save wording");

  expect(store.listOwnWordings()).toMatchObject([
    { body: "I have checked out {studentName}", validity: { kind: "calendarMonths", periodCount: 12 } },
  ]);
});

test("inserts a placeholder at the cursor", async () => {
  await openWordingList([OWN_WORDING]);
  await pressButton(/^Club checkout/);
  await enterText("Wording", "Flies the solo.");
  fireEvent(screen.getByLabelText("Wording"), "selectionChange", {
    nativeEvent: { selection: { start: 10, end: 10 } },
  });
  await pressButton("Insert Make and model");

  expect(screen.getByLabelText("Wording")).toHaveDisplayValue("Flies the {Make and model} solo.");
});

test("duplicates a built-in found by its A-number", async () => {
  const store = await openWordingList();
  await pressButton("Duplicate a built-in");
  await enterText("Title, regulation or A-number", "a75");
  await pressButton(/^Tailwheel/);
  await pressButton("Save wording");

  expect(store.listOwnWordings()).toMatchObject([{ supersessionGroup: "tailwheel", builtIn: false }]);
});

test("deletes a wording after confirmation", async () => {
  const store = await openWordingList([OWN_WORDING]);
  await pressButton("Options for Club checkout");
  await pressButton("Delete");
  await pressButton("Delete wording");

  expect(store.listOwnWordings()).toEqual([]);
});

test("the picker's search opens an own wording in the editor", async () => {
  await openEndorsementsSection({ wordings: [OWN_WORDING] });
  await pressButton("Issue");
  await enterText("Title, regulation or A-number", "club");
  await pressButton(/^Club checkout/);

  expect(screen.getByLabelText("Wording")).toHaveDisplayValue("Maya Okafor is checked out.");
});
