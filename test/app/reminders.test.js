import { act, screen, waitFor } from "@testing-library/react-native";
import { toLocalDate } from "../../domain/dates";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { buildEndorsement, buildInstructor, buildStudent, STUDENT_ID } from "../support/builders";
import { enterText, pressButton, pressByRole, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const solo = buildEndorsement({ issuedAt: "2027-03-01" });
const seed = { students: [buildStudent()], endorsements: [solo] };

const listDates = ({ notifications }) => notifications.listScheduled().map(({ fireAt }) => toLocalDate(fireAt));

function createAdapters(permission) {
  const adapters = createFakeAdapters();
  adapters.notifications.setPermissionStatus(permission);
  return adapters;
}

describe("permission", () => {
  test("is requested after its reason is shown, when the first expiring item is saved", async () => {
    const { adapters, services } = await renderApp({
      adapters: createAdapters("undetermined"),
      seed: { students: seed.students },
    });
    await act(() => services.store.edit((transaction) => transaction.create("endorsement", solo)));
    await screen.findByRole("heading", { name: "Get a reminder before it expires?" });
    expect(adapters.notifications.getPermissionRequestCount()).toBe(0);
    await pressButton("Turn on reminders");
    await waitFor(() => expect(listDates(adapters)).toHaveLength(4));
  });

  test("can be granted from Upcoming after Not now", async () => {
    const { adapters } = await renderApp({ adapters: createAdapters("undetermined"), seed });
    await pressButton("Not now");
    await pressTab("Upcoming");
    await pressButton("Turn on");
    await waitFor(() => expect(listDates(adapters)).toHaveLength(4));
  });

  test("when denied, Upcoming has a banner that opens system settings", async () => {
    const { adapters } = await renderApp({ adapters: createAdapters("denied"), seed });
    const openSettingsSpy = jest.spyOn(adapters.linking, "openSettings");
    await pressTab("Upcoming");
    await pressButton("Open Settings");
    expect(openSettingsSpy).toHaveBeenCalledTimes(1);
  });
});

describe("tapping a notification", () => {
  test.each([
    ["one student", { studentId: STUDENT_ID, sourceType: "endorsement" }, "Solo • Cessna 172"],
    ["several students", {}, "Upcoming"],
    ["a deleted student", { studentId: "student-2" }, "Upcoming"],
  ])("for %s opens its screen from a cold start", async (_, data, expectedHeading) => {
    const adapters = createFakeAdapters();
    adapters.notifications.simulateTap(data);
    await renderApp({ adapters, seed });
    expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });

  test("opens Upcoming from another screen", async () => {
    const { adapters } = await renderApp({ seed });
    await pressButton(/Maya Okafor/);
    await act(async () => adapters.notifications.simulateTap({}));
    expect(await screen.findByRole("heading", { name: "Upcoming" })).toBeOnTheScreen();
  });

  async function tapDuringSheet() {
    const { adapters } = await renderApp({ seed });
    await pressButton(/Maya Okafor/);
    await pressTab("Documents");
    await pressButton("Add document");
    await act(async () => adapters.notifications.simulateTap({}));
  }

  test("leaves an open sheet open", async () => {
    await tapDuringSheet();
    expect(screen.getByRole("heading", { name: "Add document" })).toBeOnTheScreen();
  });

  test("opens its screen once the sheet closes", async () => {
    await tapDuringSheet();
    await pressButton("Close");
    expect(await screen.findByRole("heading", { name: "Upcoming" })).toBeOnTheScreen();
  });
});

describe("lead days", () => {
  async function openReminderSettings(instructor) {
    const { adapters } = await renderApp({ seed: { ...seed, instructor } });
    await pressTab("Settings");
    await pressButton(/Reminders/);
    return adapters;
  }

  test("switching one off cancels its reminder", async () => {
    const adapters = await openReminderSettings();
    await pressByRole("checkbox", "30 days");
    await waitFor(() => expect(listDates(adapters)).toEqual(["2027-05-16", "2027-05-23", "2027-05-30"]));
  });

  test("adding another schedules it", async () => {
    const adapters = await openReminderSettings();
    await pressButton("Other");
    await enterText("Days before the last valid day", "45");
    await pressButton("Add reminder");
    await waitFor(() => expect(listDates(adapters)).toContain("2027-04-15"));
  });

  test("the last one stays on", async () => {
    await openReminderSettings(buildInstructor({ reminderLeadDays: [7] }));
    await pressByRole("checkbox", "7 days");
    expect(screen.getByRole("checkbox", { name: "7 days" })).toBeChecked();
  });
});
