import { act, screen } from "@testing-library/react-native";
import { buildInstructor } from "../support/builders";
import { chooseDate, enterText, pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp, restartApp } from "../support/renderApp";

async function openSettings(seed) {
  const app = await renderApp({ seed });
  await pressTab("Settings");
  return app;
}

async function openSavedProfile() {
  const app = await openSettings({ instructor: buildInstructor() });
  await pressButton(/Jordan Reyes/);
  return app;
}

describe("instructor profile", () => {
  test("shows a saved profile as a signature line", async () => {
    const { adapters } = await openSettings();
    await pressButton(/Instructor profile/);
    await enterText("Name", " Jordan  Reyes");
    await enterText("Certificate number", "1234567 cfi");
    await chooseDate(adapters, "Recent experience ends", "2028-08-31");
    await pressButton("Save");
    expect(await screen.findByRole("button", { name: /1234567CFI RE 08-31-2028/ })).toHaveTextContent(/Jordan Reyes/);
  });

  test("names each missing field", async () => {
    await openSettings();
    await pressButton(/Instructor profile/);
    await pressButton("Save");
    expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
    expect(screen.getByText("Enter your certificate number.")).toBeOnTheScreen();
  });

  test("saves a signature image", async () => {
    const { services } = await openSavedProfile();
    await pressButton("Add signature image");
    await pressButton(/Choose from library/);
    await pressButton("Save");
    expect(await services.media.listStoredImageIds()).toEqual([services.store.getInstructor().signatureImageId]);
  });

  test("keeps a field that changed elsewhere while the form was open", async () => {
    const { services } = await openSavedProfile();
    await enterText("Name", "Jordan A. Reyes");
    await act(() => services.instructor.updateProfile({ certExpiry: "2030-08-31" }));
    await pressButton("Save");
    expect(services.store.getInstructor()).toMatchObject({ name: "Jordan A. Reyes", certExpiry: "2030-08-31" });
  });

  test("asks before discarding an edit", async () => {
    await openSavedProfile();
    await pressRadio("No date");
    await pressButton("Cancel");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

test("applies the chosen theme at launch before the splash screen hides", async () => {
  const { adapters } = await openSettings();
  await pressRadio("Dark");
  const calls = [];
  adapters.appearance.setColorScheme = (colorScheme) => calls.push(colorScheme);
  adapters.splashScreen.hide = () => calls.push("hide");
  await restartApp(adapters);
  expect(calls).toEqual(["dark", "hide"]);
});

describe("Help & Support", () => {
  test("shows the notice, the privacy statement and the version", async () => {
    await openSettings();
    await pressButton("Help & Support");
    expect(screen.getByText(/not a logbook, and it does not replace your judgment/)).toBeOnTheScreen();
    expect(screen.getByText(/holds only IDs, record types, times and encrypted data/)).toBeOnTheScreen();
    expect(screen.getByText("Shirttail version 1.0.0")).toBeOnTheScreen();
  });

  test("expands an answer", async () => {
    await openSettings();
    await pressButton("Help & Support");
    await pressButton(/What is in a backup/);
    expect(screen.getByText(/Your sync key is never in it/)).toBeOnTheScreen();
  });
});
