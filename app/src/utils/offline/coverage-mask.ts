import { MAP_COLORS } from "@/constants/map-colors";
import type { BoundingBox } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import { MAX_MERCATOR_LATITUDE } from "@/utils/geo/bounds";
import { createBoxFeature, createOverlay } from "@/utils/map-style/features";

const MASK_LAYERS: OverlayLayer[] = [
  {
    id: "offline-mask",
    type: "fill",
    paint: { "fill-color": MAP_COLORS.noData, "fill-opacity": 0.75, "fill-antialias": false },
  },
];

/**
 * Fades the map outside `coverage`, where a missing tile would look like gentle ground without paths.
 * A null `coverage` fades nothing.
 */
export function createCoverageMask(coverage: BoundingBox[] | null): MapOverlay {
  return createOverlay("offline-mask", coverage ? invertBoxes(coverage).map(createBoxFeature) : [], MASK_LAYERS);
}

/** Disjoint boxes that cover the world outside `boxes`. Unlike the holes of a polygon, `boxes` may overlap. */
export function invertBoxes(boxes: BoundingBox[]): BoundingBox[] {
  const longitudes = [...new Set([-180, 180, ...boxes.flatMap(([west, , east]) => [west, east])])];
  longitudes.sort((first, second) => first - second);
  return longitudes.slice(1).flatMap((east, index) => listColumnGaps(longitudes[index], east, boxes));
}

/** No edge of `boxes` may lie between `west` and `east`. */
function listColumnGaps(west: number, east: number, boxes: BoundingBox[]): BoundingBox[] {
  const columnBoxes = boxes.filter(([boxWest, , boxEast]) => boxWest <= west && boxEast >= east);
  columnBoxes.sort(([, firstSouth], [, secondSouth]) => firstSouth - secondSouth);
  const gaps: BoundingBox[] = [];
  let gapSouth = -MAX_MERCATOR_LATITUDE;
  for (const [, south, , north] of columnBoxes) {
    if (south > gapSouth) gaps.push([west, gapSouth, east, south]);
    gapSouth = Math.max(gapSouth, north);
  }
  return [...gaps, [west, gapSouth, east, MAX_MERCATOR_LATITUDE]];
}
