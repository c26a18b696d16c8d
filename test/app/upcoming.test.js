import { act, screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import {
  buildCheckride,
  buildDocument,
  buildEndorsement,
  buildEvent,
  buildInstructor,
  buildItemProgress,
  buildStudent,
  buildTemplate,
} from "../support/builders";
import { chooseDate, pressButton, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const solo = buildEndorsement({ issuedAt: "2027-03-01" });

async function openUpcoming(seed) {
  const adapters = createFakeAdapters({ now: new Date(2027, 4, 18, 10) });
  const app = await renderApp({
    adapters,
    seed: { instructor: buildInstructor(), students: [buildStudent()], ...seed },
  });
  await pressTab("Upcoming");
  return app;
}

async function enterForegroundAt({ clock, appState }, now) {
  clock.setNow(now);
  await act(async () => appState.setActive(true));
}

test("shows the all-clear state when nothing is due", async () => {
  await openUpcoming();
  expect(screen.getByRole("heading", { name: "All clear" })).toBeOnTheScreen();
});

test("moves a solo to Expired when the app returns after its last valid day", async () => {
  const { adapters } = await openUpcoming({ endorsements: [solo] });
  expect(screen.getByRole("heading", { name: "Expiring soon" })).toBeOnTheScreen();
  await enterForegroundAt(adapters, new Date(2027, 4, 31, 0, 1));
  expect(screen.getByRole("heading", { name: "Expired" })).toBeOnTheScreen();
});

test("renews a solo in three taps", async () => {
  const { services } = await openUpcoming({ endorsements: [solo] });
  await pressButton(/Renew: Maya Okafor/);
  await pressButton("Issue");
  await pressButton("Issue and lock");
  expect(services.store.listStudentRecords()[0].endorsements).toContainEqual(
    expect.objectContaining({ code: "soloRenewal", expiresAt: "2027-08-16" }),
  );
});

test("a new medical clears the expired one", async () => {
  const { adapters } = await openUpcoming({ documents: [buildDocument({ type: "medical", expiresAt: "2027-04-30" })] });
  await pressButton(/Add new: Maya Okafor/);
  await chooseDate(adapters, "Valid through", "2032-05-31");
  await pressButton("Save");
  expect(await screen.findByRole("heading", { name: "All clear" })).toBeOnTheScreen();
});

test("No longer needed removes the row until it is undone", async () => {
  await openUpcoming({ endorsements: [solo] });
  await pressButton(/^Options for Maya Okafor/);
  await pressButton(/No longer needed/);
  expect(screen.queryByText("Solo • Cessna 172")).toBeNull();
  await pressButton("Undo");
  expect(screen.getByText("Solo • Cessna 172")).toBeOnTheScreen();
});

test("lists the instructor's own date", async () => {
  await openUpcoming({ instructor: buildInstructor({ certExpiry: "2027-05-31" }) });
  expect(
    screen.getByRole("button", { name: "13 days left. Update: Recent experience, Ends May 31" }),
  ).toBeOnTheScreen();
});

test.each([
  ["fail", 12, "Stage 1 • failed May 12", 1],
  ["pending", 27, "Stage 1 • scheduled May 27", 0],
])("a stage check with the result %s leaves the student listed", async (result, day, expectedText, buttonCount) => {
  const template = buildTemplate({ itemCount: 2, gateNumbers: [2] });
  await openUpcoming({
    templates: [template],
    students: [buildStudent({ templateId: template.id })],
    itemProgress: [buildItemProgress(template.items[0])],
    events: [buildEvent({ result, gateItemId: template.items[1].id, at: new Date(2027, 4, day, 9).toISOString() })],
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /^Schedule stage 1/ })).toHaveLength(buttonCount);
});

test("asks for the result once an event's time has passed", async () => {
  const { adapters } = await openUpcoming({ events: [buildCheckride("2027-05-18")] });
  await enterForegroundAt(adapters, new Date(2027, 4, 18, 15));
  expect(screen.getByRole("button", { name: "Add result: Maya Okafor, Checkride" })).toBeOnTheScreen();
});

test("flags a checkride with missing prerequisites", async () => {
  await openUpcoming({ events: [buildCheckride("2027-05-27")] });
  expect(screen.getByText("5 prerequisites missing")).toBeOnTheScreen();
});

test("lists a failed checkride with its deadline until the retest is scheduled", async () => {
  await openUpcoming({ events: [buildCheckride("2027-05-10", { result: "fail" })] });
  expect(screen.getByText("Finish by Jul 9")).toBeOnTheScreen();
  await pressButton("Schedule checkride for Maya Okafor");
  await pressButton("Save");
  await pressButton("Change status");
  expect(screen.queryByText("Finish by Jul 9")).toBeNull();
});
