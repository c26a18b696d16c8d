// This check also runs on the emulators with the real adapter (test/emulator/) and in two browsers (test/browser/).
import { act, screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../fakes/createFakeCloudServer";
import { enterText, pressButton } from "../support/interactions";
import { flushUpdates, renderApp, restartApp } from "../support/renderApp";

test("a student added in airplane mode uploads on reconnect and appears on a second device", async () => {
  const server = createFakeCloudServer();
  const phone = await renderApp({ adapters: createFakeAdapters({ cloud: server.createClient() }) });
  const { syncKey } = await act(phone.services.sync.getSyncKey);

  await act(async () => phone.adapters.network.setOnline(false));
  await pressButton("Add student");
  await enterText("First name", "Maya");
  await enterText("Last name", "Okafor");
  await pressButton("Save");
  await act(async () => phone.adapters.network.setOnline(true));
  await flushUpdates();

  await restartApp(createFakeAdapters({ cloud: server.createClient() }));
  await pressButton("I have records on another device");
  await enterText("Sync key", syncKey);
  await pressButton("Connect this device");
  await pressButton("See my students");

  expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen();
});
