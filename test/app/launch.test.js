import { render, screen } from "@testing-library/react-native";
import App from "../../app/App";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { buildStudent, STUDENT_STORAGE_KEY } from "../support/builders";
import { createTestServices } from "../support/createTestServices";
import { pressButton } from "../support/interactions";
import { renderApp, restartApp } from "../support/renderApp";

function renderWithStoredValue(text) {
  const adapters = createFakeAdapters();
  adapters.storage.values.set(STUDENT_STORAGE_KEY, text);
  return renderApp({ adapters });
}

test("opens on the Students tab", async () => {
  await renderApp();
  expect(screen.getByRole("tab", { name: "Students" })).toBeSelected();
});

test("tells the user about a corrupt partition", async () => {
  await renderWithStoredValue("{truncated");
  expect(screen.getByText(/records on this device were damaged/)).toBeOnTheScreen();
});

test("does not repeat the corrupt partition notice once it is dismissed", async () => {
  const { adapters } = await renderWithStoredValue("{truncated");
  await pressButton("Dismiss");
  await restartApp(adapters);
  expect(screen.queryByText(/records on this device were damaged/)).toBeNull();
});

test("opens although a malformed record fails the first render", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { adapters } = await createTestServices({ seed: { students: [buildStudent()] } });
  const partition = JSON.parse(adapters.storage.values.get(STUDENT_STORAGE_KEY));
  partition.tables.student[0].lastName = null;
  adapters.storage.values.set(STUDENT_STORAGE_KEY, JSON.stringify(partition));
  const { services } = await renderApp({ adapters });
  expect(services.log.exportText()).toContain("Render failed");
  expect(screen.getByText(/records on this device were damaged/)).toBeOnTheScreen();
});

test("asks for an update when a partition has a newer formatVersion", async () => {
  await renderWithStoredValue('{"formatVersion":2}');
  expect(screen.getByText(/newer version of Shirttail/)).toBeOnTheScreen();
});

test("opens on retry after storage could not be read", async () => {
  const adapters = createFakeAdapters();
  adapters.storage.setReadsFailing(true);
  render(<App adapters={adapters} />);
  await screen.findByText("Your records did not open");
  adapters.storage.setReadsFailing(false);
  await pressButton("Try again");
  expect(await screen.findByRole("tab", { name: "Students" })).toBeOnTheScreen();
});
