import { OVERLAY_COLORS } from "@/constants/colors";
import type { LatLon } from "@/types/geo";
import type { MapOverlay } from "@/types/map";

import { createOverlay, createPointFeature } from "./features";

/** Plain round markers, such as a track's ends or the position that is scrubbed in the elevation profile. */
export function createDotOverlay(id: string, dots: (LatLon & { color: string })[]): MapOverlay {
  const features = dots.map((dot) => createPointFeature(dot, { color: dot.color }));
  return createOverlay(id, features, [
    {
      id: `${id}-dot`,
      type: "circle",
      paint: {
        "circle-color": ["get", "color"],
        "circle-radius": 6,
        "circle-stroke-color": OVERLAY_COLORS.casing,
        "circle-stroke-width": 2.5,
      },
    },
  ]);
}

export function createScrubOverlay(position: LatLon | null): MapOverlay {
  return createDotOverlay("scrub", position ? [{ ...position, color: OVERLAY_COLORS.text }] : []);
}
