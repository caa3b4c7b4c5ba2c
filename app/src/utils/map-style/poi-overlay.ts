import { OVERLAY_COLORS } from "@/constants/colors";
import type { Poi } from "@/types/api";
import type { MapOverlay, OverlayLayer } from "@/types/map";

import { createOverlay, createPointFeature } from "./features";

const LAYERS: OverlayLayer[] = [
  { id: "poi", type: "circle", paint: { "circle-color": OVERLAY_COLORS.text, "circle-radius": 3 } },
];

/** The layers to query for a tap; their features have an `osmId` property. */
export const POI_LAYER_IDS = LAYERS.map((layer) => layer.id);

export function createPoiOverlay(pois: Poi[]): MapOverlay {
  return createOverlay(
    "pois",
    pois.map((poi) => createPointFeature(poi, { osmId: poi.osmId })),
    LAYERS,
  );
}
