import { fireEvent, render, screen } from "@testing-library/react-native";
import { dateTimePicker } from "../../adapters/dateTimePicker";

test("reports the date of the native change event", () => {
  const chosenDate = new Date(2027, 4, 30, 12);
  const onChange = jest.fn();
  render(<dateTimePicker.Component mode="date" value={new Date(2027, 2, 1, 12)} onChange={onChange} />);

  fireEvent(screen.root, "change", { nativeEvent: { timestamp: chosenDate.getTime(), utcOffset: 0 } });

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
