import { act, screen, waitFor } from "@testing-library/react-native";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../fakes/createFakeCloudServer";
import { buildEndorsement, buildStudent, STUDENT_ID } from "../support/builders";
import { enterText, pressButton, pressTab } from "../support/interactions";
import { flushUpdates, renderApp } from "../support/renderApp";
import { createDevice, createDevicePair, syncDevices } from "../support/sync/devices";

const UNKNOWN_KEY = "000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6";
const seed = { students: [buildStudent()] };

let server;
let adapters;

beforeEach(() => {
  server = createFakeCloudServer();
  adapters = createFakeAdapters({ cloud: server.createClient() });
});

async function submitKey(syncKey) {
  await pressTab("Settings");
  await pressButton(/^Enter a sync key/);
  await enterText("Sync key", syncKey);
  await pressButton("Connect this device");
}

describe("Use on another device", () => {
  async function openSyncKey() {
    await renderApp({ adapters, seed });
    await pressTab("Settings");
    await pressButton(/^Use on another device/);
  }

  test("copies a key that another device can join with", async () => {
    await openSyncKey();
    await pressButton("Copy key");
    const tablet = await createDevice(server);

    expect(await tablet.sync.joinWithKey(adapters.clipboard.copiedTexts[0])).toBe("joined");
  });

  test("withholds the key until the device is online", async () => {
    adapters.network.setOnline(false);
    await openSyncKey();
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();

    await act(async () => adapters.network.setOnline(true));
    await pressButton("Try again");
    expect(screen.getByLabelText(/^Sync key: /)).toBeOnTheScreen();
  });
});

describe("Enter a sync key", () => {
  test.each([
    ["a mistyped key", UNKNOWN_KEY.replace("G", "6"), true, /has a typo/],
    ["an unknown key", UNKNOWN_KEY, true, /was not found/],
    ["being offline", UNKNOWN_KEY, false, /offline/],
  ])("has its own message for %s", async (_description, syncKey, isOnline, expectedMessage) => {
    adapters.network.setOnline(isOnline);
    await renderApp({ adapters });
    await submitKey(syncKey);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test.each([
    ["Merge records", [STUDENT_ID, "student-2"]],
    ["Cancel", [STUDENT_ID]],
  ])("asks first on a device that has records, and obeys %s", async (buttonName, expectedIds) => {
    const { tablet } = await createDevicePair(server);
    await renderApp({ adapters, seed: { students: [buildStudent({ id: "student-2" })] } });
    await submitKey(await tablet.getSyncKey());
    await pressButton(buttonName);
    await syncDevices(tablet);

    expect(tablet.listStudentIds()).toEqual(expectedIds);
  });
});

describe("another device's edit", () => {
  let phone;
  let tablet;

  beforeEach(async () => {
    const devices = await createDevicePair(server);
    tablet = devices.tablet;
    phone = await renderApp({ adapters: devices.phone.adapters });
  });

  async function pushFromTablet() {
    await act(() => syncDevices(tablet));
    await flushUpdates();
  }

  test("appears live", async () => {
    await tablet.updateStudent({ lastName: "Brooks" });
    await pushFromTablet();

    expect(screen.getByText("Maya Brooks")).toBeOnTheScreen();
  });

  test("reschedules this device's reminders", async () => {
    await tablet.createRecord("endorsement", buildEndorsement());
    await pushFromTablet();

    await waitFor(() => expect(phone.adapters.notifications.listScheduled()).toHaveLength(4));
  });

  test("survives a form that was open at the time, as does the form's own change", async () => {
    await pressButton(/^Maya Okafor/);
    await pressButton("Edit student");
    await enterText("First name", "Amaya");
    await tablet.updateStudent({ lastName: "Brooks" });
    await pushFromTablet();
    await pressButton("Save");

    const { student } = phone.services.store.getStudentRecords(STUDENT_ID);
    expect(student).toMatchObject({ firstName: "Amaya", lastName: "Brooks" });
  });
});
