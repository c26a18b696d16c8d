import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// With reduced motion, sheets and dialogs open and close without timers.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: () => true,
}));
