import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from "./support/addresses";

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser", { encoding: "utf8" }).trim()
  );
}

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  // The map is rendered in software, which takes about two cores per browser.
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Zurich",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
  },
  projects: [
    // Half the resolution keeps the layout and saves three quarters of the pixels.
    { name: "tests", testMatch: "*.spec.ts", use: { deviceScaleFactor: 0.5 } },
    { name: "screenshots", testMatch: "*.screens.ts", timeout: 600_000, use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev --temporary --port ${API_PORT}`,
      url: `${API_URL}/health`,
      cwd: "../..",
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
      timeout: 180_000,
    },
    {
      command: `npm run build -w cairnbook-preview && npm run serve -w cairnbook-preview -- --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      cwd: "../..",
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
