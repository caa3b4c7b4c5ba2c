import { NO_PADDING } from "@/constants/map";
import type { BoundingBox, LatLon } from "@/types/geo";
import type { CameraTarget, EdgePadding } from "@/types/map";

import { calculateBounds, expandBounds, getCenter } from "./bounds";
import { getLongitudeScale, METERS_PER_DEGREE } from "./distance";

const DEFAULT_PADDING: EdgePadding = { top: 32, right: 32, bottom: 40, left: 32 };
/** Without a margin, the bounds of a single point would zoom the map to its maximum. */
const MARGIN_M = 100;
const WORLD_WIDTH_DP_AT_ZOOM_0 = 512;

/** The camera that shows all of `points`, which must not be empty. */
export function fitPoints(points: LatLon[], padding: Partial<EdgePadding> = {}): CameraTarget {
  return { bounds: expandBounds(calculateBounds(points), MARGIN_M), padding: { ...DEFAULT_PADDING, ...padding } };
}

/** The camera at which `bounds` fills the height of the map. A wide region is cropped at its sides. */
export function fitHeight(bounds: BoundingBox): CameraTarget {
  const [, south, , north] = bounds;
  const [west, , east] = expandBounds(calculateBounds([getCenter(bounds)]), MARGIN_M);
  return { bounds: [west, south, east, north], padding: NO_PADDING };
}

export function calculateMetersPerDp(lat: number, zoom: number): number {
  return (360 * METERS_PER_DEGREE * getLongitudeScale(lat)) / (WORLD_WIDTH_DP_AT_ZOOM_0 * 2 ** zoom);
}
