import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildEvent, buildTemplate, STUDENT_ID } from "../support/builders";
import { chooseDate, enterText, pressButton, pressRadio, pressTab } from "../support/interactions";
import { openStudentDetail } from "../support/openStudentDetail";

const template = buildTemplate({ itemCount: 4, gateNumbers: [2, 4], rating: "private" });
const checkride = buildEvent({ type: "checkride", rating: "private", examiner: "L. Whitfield" });

async function openEvents(events = []) {
  const app = await openStudentDetail({ template, events });
  await pressTab("Events");
  return app;
}

test("Schedule on a gate's row records the stage check for that gate", async () => {
  await openStudentDetail({ template });

  await pressButton("Schedule Item 4");
  await pressRadio("Pass");
  await pressButton("Save");

  expect(await screen.findByRole("checkbox", { checked: true })).toHaveTextContent(/Item 4Passed Mar 1/);
});

test("saves a checkride's date, time, suggested examiner and notes", async () => {
  const { adapters, getRecords } = await openEvents([checkride]);
  await pressButton("Add event");

  await pressRadio("Checkride");
  await chooseDate(adapters, "Date", "2027-04-02");
  await pressButton(/^Time, /);
  act(() => adapters.dateTimePicker.choose(new Date(2027, 0, 1, 13, 30)));
  await pressButton("Use L. Whitfield");
  await enterText("Notes", "Bring the logbooks");
  await pressButton("Save");

  expect(getRecords().events.find(({ id }) => id !== checkride.id)).toMatchObject({
    type: "checkride",
    rating: "private",
    at: new Date(2027, 3, 2, 13, 30).toISOString(),
    examiner: "L. Whitfield",
    notes: "Bring the logbooks",
  });
});

test.each([
  ["Pending", "Checkride pending"],
  ["Pass", "Certificated"],
])("a checkride with the result %s offers the status %s", async (result, status) => {
  await openEvents();
  await pressButton("Add event");
  await pressRadio("Checkride");
  await pressRadio(result);
  await pressButton("Save");

  await pressButton("Change status");

  expect(screen.getByText(`${status} • Part 61`)).toBeOnTheScreen();
});

test("a passed knowledge test shows its score and how long it lasts", async () => {
  const { adapters } = await openEvents();
  await pressButton("Add event");

  await pressRadio("Knowledge test");
  await pressButton(/^Certificate or rating, /);
  await pressButton("Instrument Rating");
  await chooseDate(adapters, "Date", "2026-04-15");
  await pressRadio("Pass");
  await enterText("Score (optional)", "88%");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Knowledge test" })).toHaveTextContent(/88%Instrument Rating/);
  expect(screen.getByText("Valid through Apr 30, 2028")).toBeOnTheScreen();
});

test("refuses a result for a future date", async () => {
  const { getRecords } = await openEvents([checkride]);
  await pressButton("Checkride");

  await pressRadio("Pass");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/can’t be in the future/);
  expect(getRecords().events).toEqual([checkride]);
});

test("a double tap on Save creates one event", async () => {
  const { getRecords } = await openEvents();
  await pressButton("Add event");
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText("Stage 1 check saved");

  expect(getRecords().events).toHaveLength(1);
});

test("saving keeps a field that changed while the editor was open", async () => {
  const { services, getRecords } = await openEvents([checkride]);
  await pressButton("Checkride");
  await enterText("Notes", "Bring the logbooks");
  await act(() => services.events.updateEvent(STUDENT_ID, checkride.id, { examiner: "R. Santos" }));

  await pressButton("Save");

  expect(getRecords().events).toMatchObject([{ examiner: "R. Santos", notes: "Bring the logbooks" }]);
});

test("deleting an event can be undone", async () => {
  const { getRecords } = await openEvents([checkride]);
  await pressButton("Checkride");

  await pressButton("Delete event");
  expect(screen.getByText("No events yet")).toBeOnTheScreen();

  await pressButton("Undo");
  expect(getRecords().events).toEqual([checkride]);
});

test("a scheduled checkride lists its prerequisites", async () => {
  await openEvents([checkride]);

  expect(screen.getByText(/^\d missing$/)).toBeOnTheScreen();
});

test("a discontinued checkride shows the deadline to finish", async () => {
  await openEvents();
  await pressButton("Add event");

  await pressRadio("Checkride");
  await pressRadio("Discontinued");
  await pressButton("Save");

  expect(await screen.findByText("Finish by Apr 30, 2027")).toBeOnTheScreen();
});
