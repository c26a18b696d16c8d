import { AppState } from "react-native";
import { appState } from "../../adapters/appState";

test.each([
  ["a system prompt", ["inactive", "active"], []],
  ["leaving and returning", ["inactive", "background", "active"], [false, true]],
])("reports %s, states %j, as %j", (_, states, expectedValues) => {
  const reportedValues = [];
  appState.subscribe((isActive) => reportedValues.push(isActive));

  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach(emitState);

  expect(reportedValues).toEqual(expectedValues);
});
