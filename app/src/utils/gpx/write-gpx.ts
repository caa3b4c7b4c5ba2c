import { escapeUTF8 } from "entities";

import type { LinePoint } from "@/types/geo";

const COORDINATE_DECIMALS = 7;
const ELEVATION_DECIMALS = 2;

/** XML 1.0 cannot hold these, even as references: most control characters, lone surrogates, U+FFFE and U+FFFF. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Readers trim a value and turn a carriage return into a line feed, unless these are written as references. */
const FRAGILE_WHITESPACE_PATTERN = /^\s|\s$|\r/g;

interface GpxContent {
  name: string;
  notes?: string;
  /** Written to the metadata, where it dates a track without times. */
  startedAt?: number;
  segments: LinePoint[][];
}

/** Writes a GPX 1.1 document with one track. */
export function writeGpx({ name, notes, startedAt, segments }: GpxContent): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Cairnbook" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${formatText("name", name)}${formatTime(startedAt)}</metadata>`,
    "  <trk>",
    `    ${formatText("name", name)}${formatText("desc", notes)}<type>hiking</type>`,
    ...segments.map((points) => `    <trkseg>\n${points.map(formatPoint).join("")}    </trkseg>`),
    "  </trk>",
    "</gpx>\n",
  ].join("\n");
}

function formatPoint({ lat, lon, ele, t }: LinePoint): string {
  const position = `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
  const elevation = ele === null ? "" : `<ele>${ele.toFixed(ELEVATION_DECIMALS)}</ele>`;
  return `      <trkpt ${position}>${elevation}${formatTime(t)}</trkpt>\n`;
}

function formatTime(time: number | null | undefined): string {
  return typeof time === "number" ? `<time>${new Date(time).toISOString().replace(".000Z", "Z")}</time>` : "";
}

function formatText(elementName: string, text: string | undefined): string {
  if (!text) return "";
  const escapedText = escapeUTF8(text.replace(FORBIDDEN_CHARACTER_PATTERN, "")).replace(
    FRAGILE_WHITESPACE_PATTERN,
    (character) => `&#${character.charCodeAt(0)};`,
  );
  return `<${elementName}>${escapedText}</${elementName}>`;
}
