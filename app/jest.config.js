const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@exodus",
  "@likashefqet",
  "@maplibre",
  "@miblanchard",
  "@shopify/flash-list",
  "d3-",
  "encoding-sniffer",
  "flatbush",
  "flatqueue",
  "internmap",
  "jotai",
  "p-limit",
  "standard-navigation",
  "uuid",
  "yocto-queue",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/__tests__/**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  // The d3 packages ship .mjs files, which the preset does not transform.
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/src/test/setup.ts"],
  clearMocks: true,
  // The first render in a worker transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
