/** Renders the map's icons and textures into src/assets/map-icons, at three densities, and writes their index. */
import { mkdirSync, rmSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import { OVERLAY_COLORS } from "@/constants/colors";
import { MAP_COLORS, POI_COLORS } from "@/constants/map-colors";

const OUTPUT_DIRECTORY = "src/assets/map-icons";
const FILE_SUFFIX_BY_SCALE = { 1: "", 2: "@2x", 3: "@3x" };
const WHITE = OVERLAY_COLORS.casing;

/** SVG elements on a square canvas of `size` dp. */
interface Drawing {
  size: number;
  content: string;
}

const DRAWINGS: Record<string, Drawing> = {
  peak: drawOutlinedShape(14, "M7 2.2 12 11H2z", MAP_COLORS.text),
  climbed_peak: drawOutlinedShape(28, "M13.3 1.4 21 4.3l-6.3 2.5v3L20.4 19H7.6l5.7-9.2z", OVERLAY_COLORS.summit),
  saddle: {
    size: 14,
    content: [
      drawLine("M3 3q4 4 0 8M11 3q-4 4 0 8", WHITE, 3.4),
      drawLine("M3 3q4 4 0 8M11 3q-4 4 0 8", MAP_COLORS.text, 1.4),
    ].join(""),
  },
  hut: drawBadge(POI_COLORS.shelter, `<path d="M11 4.8 17.6 11h-1.8v5.4h-3.4v-3.8H9.6v3.8H6.2V11H4.4z"/>`),
  shelter: drawBadge(POI_COLORS.shelter, drawLine("M5.5 10.6 11 6l5.5 4.6M7.4 9.6v6M14.6 9.6v6", WHITE, 1.7)),
  water: drawBadge(POI_COLORS.water, `<path d="M11 4.8q4.1 5.2 4.1 7.9a4.1 4.1 0 0 1-8.2 0Q6.9 10 11 4.8z"/>`),
  viewpoint: drawBadge(
    POI_COLORS.viewpoint,
    [-66, -22, 22, 66]
      .map((angle) => `<path d="m11 11.8-1.8-5.4h3.6z" transform="rotate(${angle} 11 13.6)"/>`)
      .join("") + `<circle cx="11" cy="14" r="1.5"/>`,
  ),
  parking: drawBadge(POI_COLORS.transport, drawLine("M8.6 15.8V6.4h3.1a2.9 2.9 0 0 1 0 5.8H8.6", WHITE, 1.9)),
  transit_stop: drawBadge(
    POI_COLORS.transport,
    `<path fill-rule="evenodd" d="M8 5.2h6q1.6 0 1.6 1.6v9.8h-2v-1.3H8.4v1.3h-2V6.8Q6.4 5.2 8 5.2zM7.6 7.3v3.8h6.8V7.3zm0 5.2v1.4h1.5v-1.4zm5.3 0v1.4h1.5v-1.4z"/>`,
  ),

  challenge: {
    size: 22,
    content: [
      drawLine("M11 4 18.4 17H3.6z", WHITE, 6),
      drawLine("M11 4 18.4 17H3.6z", OVERLAY_COLORS.challenge, 3),
      `<path d="M11 4 18.4 17H3.6z" fill="${OVERLAY_COLORS.challenge}"/>`,
      drawLine("M11 8v4M11 15.2v.1", WHITE, 2),
    ].join(""),
  },
  photo: drawBadge(
    OVERLAY_COLORS.route,
    `<path fill-rule="evenodd" d="M9.3 6.2h3.4l.9 1.4h1.8q1 0 1 1v5.6q0 1-1 1H6.6q-1 0-1-1V8.6q0-1 1-1h1.8zM8.8 11.2a2.2 2.2 0 1 0 4.4 0 2.2 2.2 0 1 0-4.4 0"/>`,
  ),
  "route-arrow": { size: 8, content: drawLine("M3 2.2 5 4 3 5.8", WHITE, 1.3) },

  "texture-scree": drawScatteredMarks(
    150,
    (variation) => `<circle r="${0.4 + 0.45 * variation}" fill="${MAP_COLORS.rockLine}" opacity=".6"/>`,
  ),
  "texture-rock": drawScatteredMarks(
    80,
    (variation) =>
      `<g opacity=".5" transform="rotate(${70 * variation - 35})">${drawLine("M-1.2 2.2-.4-.2 1.2-2.2", MAP_COLORS.rockLine, 0.6)}</g>`,
  ),
  "texture-wetland": { size: 16, content: drawLine("M1 4.5h6M9 12.5h6", MAP_COLORS.waterLine, 0.6) },
  "texture-orchard": { size: 8, content: `<circle cx="4" cy="4" r=".9" fill="${MAP_COLORS.forestEdge}"/>` },
};

function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawOutlinedShape(size: number, path: string, color: string): Drawing {
  return { size, content: `${drawLine(path, WHITE, 2.2)}<path d="${path}" fill="${color}"/>` };
}

function drawBadge(color: string, symbol: string): Drawing {
  const disc = `<circle cx="11" cy="11" r="10.2" fill="${color}" stroke="${WHITE}" stroke-width="1.4"/>`;
  return { size: 22, content: `${disc}<g fill="${WHITE}">${symbol}</g>` };
}

/** A seamless texture. `drawMark` gets a number from 0 to 1 that differs from mark to mark. */
function drawScatteredMarks(markCount: number, drawMark: (variation: number) => string): Drawing {
  const size = 64;
  const marks = Array.from({ length: markCount }, (_, index) => {
    const [x, y, variation] = [2, 3, 5].map((base) => calculateHaltonValue(index, base));
    return `<g transform="translate(${x * size} ${y * size})">${drawMark(variation)}</g>`;
  }).join("");
  // The copies continue the marks that cross an edge on the opposite side.
  const offsets = [-size, 0, size];
  const copies = offsets.flatMap((x) => offsets.map((y) => `<g transform="translate(${x} ${y})">${marks}</g>`));
  return { size, content: copies.join("") };
}

/** The Halton sequence looks random but leaves neither clusters nor gaps. */
function calculateHaltonValue(index: number, base: number): number {
  return index === 0 ? 0 : ((index % base) + calculateHaltonValue(Math.floor(index / base), base)) / base;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
for (const [name, { size, content }] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${content}</svg>`;
  for (const [scale, suffix] of Object.entries(FILE_SUFFIX_BY_SCALE)) {
    const renderer = new Resvg(svg, {
      fitTo: { mode: "zoom", value: Number(scale) },
      font: { loadSystemFonts: false },
    });
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`, renderer.render().asPng());
  }
}

const entries = Object.keys(DRAWINGS).map((name) => `  "${name}": require("./${name}.png"),`);
writeFileSync(
  `${OUTPUT_DIRECTORY}/index.ts`,
  `// Generated by \`npm run map-icons:generate\`.
import type { ImageRequireSource } from "react-native";

export const MAP_ICONS: Record<string, ImageRequireSource> = {
${entries.join("\n")}
};
`,
);
