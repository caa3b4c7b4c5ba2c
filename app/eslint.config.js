const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const boundaries = require("eslint-plugin-boundaries");
const jestPlugin = require("eslint-plugin-jest");

// A directory of src/ imports only from the directories after it.
const LAYERS = [
  "navigation",
  "components",
  "hooks",
  "atoms",
  "services",
  "api",
  "db",
  "platform",
  "utils",
  "constants",
  "i18n",
  "assets",
  "types",
];
const TEST_FILES = ["**/__tests__/**", "src/test/**"];
const GLOBALS_MISSING_IN_HERMES = ["window", "document", "navigator", "localStorage", "crypto", "Buffer", "DOMParser"];
// tsc accepts these, and Node and Chromium have them.
const PROPERTIES_MISSING_IN_HERMES = [
  ...["DisplayNames", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter", "supportedValuesOf"].map(
    (property) => ({ object: "Intl", property }),
  ),
  ...["formatRange", "formatToParts", "throwIfAborted"].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: "It is missing or incomplete on Android or iOS." }));

const devImport = { regex: "(^|/)(dev|test)/", message: "Production code imports neither dev/ nor test/." };
const deviceImport = { regex: "platform/device", message: "Only index.ts imports the device adapters." };

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "dev/public", "test-results", "src/types/api-schema.ts"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    // tsc reports the same faults, and these rules parse every imported package to find them.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { boundaries },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      "boundaries/elements": LAYERS.map((type) => ({ type, pattern: `src/${type}`, partialMatch: false })),
    },
    rules: {
      "boundaries/dependencies": [
        "error",
        {
          default: "disallow",
          policies: LAYERS.slice(0, -1).map((type, index) => ({
            from: { element: { type } },
            allow: { to: { element: { types: LAYERS.slice(index + 1) } } },
          })),
        },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-console": "error",
      "no-nested-ternary": "error",
      "no-restricted-globals": ["error", ...GLOBALS_MISSING_IN_HERMES],
      "no-restricted-imports": ["error", { patterns: [devImport, deviceImport] }],
      "no-restricted-properties": ["error", ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  { files: ["index.ts"], rules: { "no-restricted-imports": ["error", { patterns: [devImport] }] } },
  { files: TEST_FILES, ...jestPlugin.configs["flat/recommended"] },
]);
