/** Exports the Android and iOS bundles, and fails if either holds development code or a browser-only package. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const PLATFORMS = ["android", "ios"];
const FORBIDDEN_SOURCE =
  /(^|\/)app\/(dev|e2e|benchmarks|src\/test)\/|node_modules\/(maplibre-gl|sql\.js|react-dom|react-native-web)\//;

function listBundledSources(platform: string): string[] {
  const directory = join("dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources);
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// The Hermes compiler, which also rejects syntax that Hermes lacks, has no build for Linux on Arm.
const bytecodeArguments = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
execFileSync("expo", ["export", "--source-maps", ...platformArguments, ...bytecodeArguments], {
  stdio: ["ignore", "ignore", "inherit"],
  env: { EXPO_PUBLIC_API_URL: "https://cairnbook.example", ...process.env, EXPO_OFFLINE: "1" },
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => source.endsWith("app/index.ts"))) {
    throw new Error(`The ${platform} source map does not list app/index.ts, so its paths cannot be checked.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${forbiddenSources.join("\n")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
