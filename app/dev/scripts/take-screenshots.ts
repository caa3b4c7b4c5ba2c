/** Usage: take-screenshots.ts OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...] */
import { spawnSync } from "node:child_process";
import { resolve } from "node:path";

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error("Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]");
  process.exit(2);
}

const { status } = spawnSync(
  "playwright",
  ["test", "--config=app/e2e", "--project=screenshots", ...playwrightArguments],
  {
    stdio: "inherit",
    env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
