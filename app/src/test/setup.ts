import "react-native-gesture-handler/jestSetup";

import { timeoutManager } from "@tanstack/react-query";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The real component loads its font asynchronously, and would set state after a test has ended.
jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "MaterialCommunityIcons");
jest.mock("expo-localization", () => {
  const getLocales = () => [{ languageCode: "en", languageTag: "en-GB" }];
  return { getLocales, useLocales: getLocales };
});
// Seeing Node's Buffer, this library takes Expo's UTF-8-only TextDecoder for Node's. It is loaded as on a phone.
jest.mock("@exodus/bytes/crc.js", () => mockLoadWithoutBuffer("@exodus/bytes/crc.js"));
jest.mock("@exodus/bytes/encoding.js", () => mockLoadWithoutBuffer("@exodus/bytes/encoding.js"));

function mockLoadWithoutBuffer(moduleName: string): unknown {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual(moduleName);
  globalThis.Buffer = nodeBuffer;
  return library;
}

// The query cache's timers run for minutes, and must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
