import simplify from "simplify-js";

import type { LatLon, PreviewLine } from "@/types/geo";
import type { ScreenPoint } from "@/types/map";

import { calculateBounds, getCenter } from "./bounds";
import { toLatLon } from "./coordinates";
import { getLongitudeScale } from "./distance";

/** Deviation that the simplification allows, as a share of the track's extent: about 1 dp on a full-width map. */
const TOLERANCE_SHARE = 1 / 400;
const COORDINATE_DECIMALS = 5;

export function createPreviewLine(lines: LatLon[][]): PreviewLine {
  const [west, south, east, north] = calculateBounds(lines.flat());
  const tolerance = Math.max(east - west, north - south) * TOLERANCE_SHARE;
  return lines.map((line) => {
    const points = line.map(({ lat, lon }) => ({ x: lon, y: lat }));
    return simplify(points, tolerance).map(({ x, y }) => [roundCoordinate(x), roundCoordinate(y)]);
  });
}

/** Projects `line` into the centre of a square of `size` dp, north up and without distortion. */
export function fitLineToSquare(line: PreviewLine, size: number, padding: number): ScreenPoint[][] {
  const [west, south, east, north] = calculateBounds(line.flat().map(toLatLon));
  const center = getCenter([west, south, east, north]);
  const lonScale = getLongitudeScale(center.lat);
  const extentDegrees = Math.max((east - west) * lonScale, north - south, Number.EPSILON);
  const dpPerDegree = (size - 2 * padding) / extentDegrees;
  return line.map((segment) =>
    segment.map(([lon, lat]) => ({
      x: size / 2 + (lon - center.lon) * lonScale * dpPerDegree,
      y: size / 2 - (lat - center.lat) * dpPerDegree,
    })),
  );
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}
