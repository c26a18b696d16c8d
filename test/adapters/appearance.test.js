import { Appearance } from "react-native";
import { appearance } from "../../adapters/appearance";

test.each([
  ["system", "unspecified"],
  ["dark", "dark"],
])("passes the color scheme %s to the system as %s", (colorScheme, expectedValue) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  appearance.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedValue);
});
