import { configure } from "@testing-library/react-native";

// The libraries' own replacements for their native modules.
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// A function's first call in the emulator starts a process.
configure({ asyncUtilTimeout: 20_000 });

beforeAll(() => {
  // Real responses and timers update state at any moment, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  // The bottom sheet and Reanimated warn for scroll views, because the test renderer has no native nodes.
  const { warn } = console;
  console.warn = (message, ...details) => {
    if (!/scrollable node handle|animatedRef is not initialized/.test(message))
      warn(message, ...details);
  };
});
