import type { LatLon } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";

import { createTrackOverlay } from "./line-overlays";

/** With a round cap, the casing would cut the line of the track overlay where the two join. */
const LAYERS = createTrackOverlay([]).layers.flatMap((layer): OverlayLayer[] =>
  layer.type === "line" ? [{ ...layer, id: `${layer.id}-tail`, layout: { ...layer.layout, "line-cap": "butt" } }] : [],
);

/** Continues the track overlay in the same style. */
export function createTrackTailOverlay(lines: LatLon[][]): MapOverlay {
  return { ...createTrackOverlay(lines), id: "track-tail", layers: LAYERS };
}
