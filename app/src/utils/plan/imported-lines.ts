import simplify from "simplify-js";

import type { LatLonEle } from "@/types/geo";
import { calculateDistance, METERS_PER_DEGREE } from "@/utils/geo/distance";
import { calculateStatistics } from "@/utils/track/statistics";

/** Up to this gap between two track segments, the hiker only paused and the way continues. */
const MAX_BRIDGED_GAP_M = 200;
/** A shorter line beside longer ones is an outlier, such as from switching on the device at home. */
const MIN_LINE_LENGTH_M = 50;
const MAX_UNSIMPLIFIED_POINT_COUNT = 10_000;
const SIMPLIFICATION_TOLERANCE_M = 2;

/** Joins track segments across short gaps only, since a straight line across a long gap is no way to walk. */
export function joinTrackSegments(segments: LatLonEle[][]): LatLonEle[][] {
  const lines: LatLonEle[][] = [];
  for (const segment of segments.filter((points) => points.length > 0)) {
    const previousPoint = lines.at(-1)?.at(-1);
    if (!previousPoint || calculateDistance(previousPoint, segment[0]) > MAX_BRIDGED_GAP_M) lines.push([]);
    const line = lines[lines.length - 1];
    for (const { lat, lon, ele } of segment) line.push({ lat, lon, ele });
  }
  if (lines.length === 1) return lines;
  const longLines = lines.filter((line) => calculateStatistics([line]).distanceM >= MIN_LINE_LENGTH_M);
  return longLines.length > 0 ? longLines : lines.slice(0, 1);
}

/** Removes the redundant points of a very dense line; any other line is returned as it is. */
export function simplifyDenseLine(line: LatLonEle[]): LatLonEle[] {
  if (line.length <= MAX_UNSIMPLIFIED_POINT_COUNT) return line;
  const points = line.map(({ lat, lon }) => ({ x: lon, y: lat }));
  const keptPoints = new Set(simplify(points, SIMPLIFICATION_TOLERANCE_M / METERS_PER_DEGREE));
  return line.filter((_, index) => keptPoints.has(points[index]));
}
