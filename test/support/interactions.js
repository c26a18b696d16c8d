import { act, fireEvent, screen } from "@testing-library/react-native";
import { toLocalInstant } from "../../domain/dates";
import { flushUpdates } from "./renderApp";

/** React Navigation updates its state on a timer shortly after a tab changes. */
const TAB_TRANSITION_MS = 100;

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressByRole("button", name);
export const pressRadio = (name) => pressByRole("radio", name);

export async function pressTab(name) {
  await pressByRole("tab", name);
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens the DateField with label and picks date, YYYY-MM-DD. */
export async function chooseDate(adapters, label, date) {
  fireEvent.press(await screen.findByLabelText(`${label}, `, { exact: false }));
  act(() => adapters.dateTimePicker.choose(toLocalInstant(date)));
  await flushUpdates();
}
