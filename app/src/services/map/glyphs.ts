import { fromBase64 } from "@exodus/bytes/base64.js";

import glyphs from "@/assets/map-glyphs/glyphs.json";
import { MAP_FONTS } from "@/constants/map-fonts";
import type { FileStorage } from "@/platform/file-storage";

const GLYPH_DIRECTORY = "glyphs";
const VERSION_PATH = `${GLYPH_DIRECTORY}/${glyphs.version}`;
const BASE64_BY_PATH: Record<string, string | undefined> = glyphs.files;
const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

export function getGlyphsUrl(documents: FileStorage): string {
  return documents.rootUrl + GLYPH_DIRECTORY;
}

/**
 * Writes the bundled glyphs to `documents`, once per glyph version, because MapLibre loads glyphs only by URL.
 * Each range that is not bundled gets an empty file: MapLibre Native fails to render when a range is missing.
 */
export async function installGlyphs(documents: FileStorage): Promise<void> {
  if (await documents.hasFile(VERSION_PATH)) return;
  await documents.deleteDirectory(GLYPH_DIRECTORY);
  const paths = Object.values(MAP_FONTS).flatMap(([fontName]) => listRangePaths(fontName));
  await Promise.all(
    paths.map((path) => documents.writeFile(`${GLYPH_DIRECTORY}/${path}`, fromBase64(BASE64_BY_PATH[path] ?? ""))),
  );
  // Written last, so that an interrupted installation is repeated.
  await documents.writeFile(VERSION_PATH, "");
}

function listRangePaths(fontName: string): string[] {
  return Array.from({ length: RANGE_COUNT }, (_, index) => {
    const firstCodePoint = index * RANGE_SIZE;
    return `${fontName}/${firstCodePoint}-${firstCodePoint + RANGE_SIZE - 1}.pbf`;
  });
}
