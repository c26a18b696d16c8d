import "./support/mockNativeModules";
import { render, screen, waitFor } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { dateTimePicker } from "../../adapters/dateTimePicker";

const nativeDialog = NativeModules.RNCDatePicker;
const CHOSEN_DATE = new Date(2027, 4, 30, 12);

function buildPicker(callbacks) {
  const value = new Date(2027, 2, 1, 12);
  return (
    <dateTimePicker.Component mode="date" value={value} onChange={jest.fn()} onDismiss={jest.fn()} {...callbacks} />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeDialog.open.mockResolvedValue({ action: "dateSetAction", timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 });
});

test("reports the chosen date to the latest onChange", async () => {
  const onChange = jest.fn();
  render(buildPicker());

  screen.rerender(buildPicker({ onChange }));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE));
});

test("reports a cancelled dialog", async () => {
  nativeDialog.open.mockResolvedValue({ action: "dismissedAction" });
  const onDismiss = jest.fn();

  render(buildPicker({ onDismiss }));

  await waitFor(() => expect(onDismiss).toHaveBeenCalled());
});

test("does not reopen the dialog on a re-render", () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(nativeDialog.open).toHaveBeenCalledTimes(1);
});

test("closes the dialog on unmount", () => {
  render(buildPicker());

  screen.unmount();

  expect(nativeDialog.dismiss).toHaveBeenCalled();
});
