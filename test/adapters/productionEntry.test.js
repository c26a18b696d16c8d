import "./support/mockNativeModules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { enterText, pressButton, pressTab } from "../support/interactions";
import { flushUpdates } from "../support/renderApp";

/** With an empty Jest cache, loading the entry compiles the whole app and Firebase. */
const LOAD_TIMEOUT_MS = 600_000;

let Root;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index");
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === "main");
  Root = getRootComponent();
}, LOAD_TIMEOUT_MS);

afterEach(() => AsyncStorage.clear());

async function launchApp() {
  render(<Root />);
  await screen.findByRole("tab", { name: "Students" });
  await flushUpdates();
}

test("hides the splash screen once the tabs are shown", async () => {
  await launchApp();

  expect(globalThis.expo.modules.ExpoSplashScreen.hide).toHaveBeenCalled();
});

test.each(["Upcoming", "Templates", "Settings"])("opens the %s tab", async (tabName) => {
  await launchApp();

  await pressTab(tabName);

  expect(screen.getByRole("heading", { name: tabName })).toBeOnTheScreen();
});

test("keeps a new student across a restart", async () => {
  await launchApp();
  await pressButton("Add student");
  await enterText("First name", "Maya");
  await enterText("Last name", "Okafor");
  await pressButton("Save");
  await screen.findByRole("tab", { name: "Checklist" });

  screen.unmount();
  await launchApp();

  expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen();
});
