import { screen } from "@testing-library/react-native";
import { pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

test("a fresh install shows the empty state on the Students tab", async () => {
  await renderApp();
  await pressTab("Students");
  expect(screen.getByRole("heading", { name: "No students yet" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add student" })).toBeOnTheScreen();
});
