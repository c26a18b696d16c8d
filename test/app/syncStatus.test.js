import { act, screen } from "@testing-library/react-native";
import { strToU8 } from "fflate";
import * as searchFieldModule from "../../components/SearchField";
import { deriveEncryptionKey } from "../../domain/sync/syncKey";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../fakes/createFakeCloudServer";
import { buildStudent, buildTemplate, STUDENT_ID } from "../support/builders";
import { pressButton, pressTab } from "../support/interactions";
import { flushUpdates, renderApp, restartApp } from "../support/renderApp";
import { createDevice, failNextCall, stallNextCall } from "../support/sync/devices";

const UNAVAILABLE_BANNER = "Cloud unavailable. Saving locally.";
const seed = { students: [buildStudent()] };

let server;
let adapters;

beforeEach(() => {
  server = createFakeCloudServer();
  adapters = createFakeAdapters({ cloud: server.createClient() });
});

async function uploadNewerFormatRecord() {
  const tablet = await createDevice(server);
  const syncKey = await tablet.getSyncKey();
  const { cloud, crypto } = tablet.adapters;
  const plaintext = strToU8('{"formatVersion":999}');
  const payload = await crypto.encrypt(deriveEncryptionKey(syncKey), plaintext, strToU8(`student/${STUDENT_ID}`));
  const document = { id: STUDENT_ID, recordType: "student", updatedAt: 1, deleted: false, payload };
  await cloud.commitDocuments(await tablet.getUserId(), 0, [document]);
  return { syncKey };
}

describe("the banner", () => {
  test("does not show while a launch waits for its sign-in", async () => {
    let finishSignIn;
    const { createAnonymousUser } = adapters.cloud;
    const signIn = new Promise((resolve) => (finishSignIn = resolve)).then(createAnonymousUser);
    adapters.cloud.createAnonymousUser = () => signIn;
    await renderApp({ adapters, seed });

    expect(screen.getByText("Maya Okafor")).toBeOnTheScreen();
    expect(screen.queryByText(UNAVAILABLE_BANNER)).toBeNull();
    finishSignIn();
    await flushUpdates();
  });

  test("can be dismissed until the next launch in a build without Firebase", async () => {
    const app = await renderApp({ seed });
    await pressButton("Dismiss");
    expect(screen.queryByText(UNAVAILABLE_BANNER)).toBeNull();

    await restartApp(app.adapters);
    expect(screen.getByText(UNAVAILABLE_BANNER)).toBeOnTheScreen();
  });

  test("asks for free space when a sync cannot write to storage", async () => {
    const { services } = await renderApp({ adapters });
    await act(() => services.store.edit((transaction) => transaction.create("student", buildStudent())));
    adapters.storage.setWritesFailing(true);
    await act(services.sync.syncNow);

    expect(screen.getByText("Free up space on this device to keep syncing.")).toBeOnTheScreen();
  });

  test("asks for an update when a cloud record has a newer formatVersion", async () => {
    const { syncKey } = await uploadNewerFormatRecord();
    const { services } = await renderApp({ adapters });
    await act(() => services.sync.joinWithKey(syncKey));
    await act(services.sync.syncNow);

    expect(screen.getByText("Update Shirttail to see the latest from your other device.")).toBeOnTheScreen();
  });

  test("suggests saving the key only once there is a student", async () => {
    const { services } = await renderApp({ adapters });
    expect(screen.queryByRole("button", { name: "Show key" })).toBeNull();

    await act(() => services.store.edit((transaction) => transaction.create("student", buildStudent())));
    expect(await screen.findByRole("button", { name: "Show key" })).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("shows the changes that wait while offline", async () => {
    adapters.network.setOnline(false);
    await renderApp({ adapters, seed });
    await pressTab("Settings");

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("1 change waiting")).toBeOnTheScreen();
  });

  test("is up to date after Sync now", async () => {
    const { services } = await renderApp({ adapters });
    await pressTab("Settings");
    await act(() => services.store.edit((transaction) => transaction.create("student", buildStudent())));
    expect(screen.getByText("1 change waiting")).toBeOnTheScreen();

    await pressButton("Sync now");
    expect(screen.getByText("Up to date")).toBeOnTheScreen();
  });

  test("shows the progress of an upload of several batches", async () => {
    const { services } = await renderApp({ adapters, seed: { templates: [buildTemplate({ itemCount: 399 })] } });
    await act(services.sync.syncNow);
    await act(services.store.markAllDirty);
    await pressTab("Settings");

    const firstCommit = stallNextCall({ adapters }, "commitDocuments");
    await pressButton("Sync now");
    const sendFirstCommit = await act(() => firstCommit);
    const secondCommit = stallNextCall({ adapters }, "commitDocuments");
    await act(sendFirstCommit);
    const sendSecondCommit = await act(() => secondCommit);

    expect(screen.getByRole("progressbar", { name: "Upload progress" })).toHaveAccessibilityValue({ now: 50 });
    await act(sendSecondCommit);
    await flushUpdates();
  });

  test("offers no Sync now after a refusal", async () => {
    failNextCall({ adapters }, "getHead", "permission-denied");
    await renderApp({ adapters });
    await pressTab("Settings");

    expect(screen.getByText("Sync refused")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Sync now" })).toBeNull();
  });
});

test("a change of sync status does not render the student list", async () => {
  // The list renders its SearchField whenever it renders.
  const renderSearchField = jest.spyOn(searchFieldModule, "default");
  const { services } = await renderApp({ adapters, seed });
  expect(renderSearchField).toHaveBeenCalled();
  renderSearchField.mockClear();

  await act(services.store.markAllDirty);
  await act(services.sync.syncNow);
  await act(async () => adapters.network.setOnline(false));

  expect(await screen.findByText(UNAVAILABLE_BANNER)).toBeOnTheScreen();
  expect(renderSearchField).not.toHaveBeenCalled();
});
