/** Renders the map's fonts as MapLibre glyph files, and collects them in a JSON file that Metro can bundle. */
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { MAP_FONTS } from "@/constants/map-fonts";

const OUTPUT_DIRECTORY = "src/assets/map-glyphs";
const FONT_DIRECTORY = dirname(require.resolve("@expo-google-fonts/inter/package.json"));
// Run through npx: as a dependency it would need a C++ compiler for every `npm ci` on Windows.
const FONTNIK_PACKAGE = "fontnik@0.7.7";
// Latin, Latin Extended, Greek, Cyrillic, Latin Extended Additional and punctuation.
const RANGES = ["0-255", "256-511", "512-767", "768-1023", "1024-1279", "7680-7935", "8192-8447"];

function renderFont(fontName: string): [path: string, base64: string][] {
  const fontPath = join(FONT_DIRECTORY, fontName.replace("Inter_", ""), `${fontName}.ttf`);
  const directory = mkdtempSync(join(tmpdir(), "cairnbook-glyphs-"));
  try {
    execFileSync("npx", ["--yes", "--package", FONTNIK_PACKAGE, "build-glyphs", fontPath, directory]);
    return RANGES.map((range) => [`${fontName}/${range}.pbf`, readFileSync(join(directory, `${range}.pbf`), "base64")]);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const files = Object.fromEntries(Object.values(MAP_FONTS).flat().flatMap(renderFont));
const version = createHash("sha256").update(JSON.stringify(files)).digest("hex").slice(0, 16);
writeFileSync(`${OUTPUT_DIRECTORY}/glyphs.json`, `${JSON.stringify({ version, files }, null, 2)}\n`);
cpSync(join(FONT_DIRECTORY, "LICENSE_FONT"), `${OUTPUT_DIRECTORY}/LICENSE`);
