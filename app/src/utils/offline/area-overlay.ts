import { OVERLAY_COLORS } from "@/constants/colors";
import type { BoundingBox } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import { getCenter } from "@/utils/geo/bounds";
import { createBoxFeature, createOverlay, createPointFeature } from "@/utils/map-style/features";

const AREA_LAYERS: OverlayLayer[] = [
  { id: "offline-area-fill", type: "fill", paint: { "fill-color": OVERLAY_COLORS.route, "fill-opacity": 0.1 } },
  { id: "offline-area-casing", type: "line", paint: { "line-color": OVERLAY_COLORS.casing, "line-width": 5 } },
  { id: "offline-area-outline", type: "line", paint: { "line-color": OVERLAY_COLORS.route, "line-width": 2 } },
  {
    id: "offline-area-dot",
    type: "circle",
    // Below this zoom the outline of a day's hike is too small to see.
    maxzoom: 6,
    filter: ["==", ["geometry-type"], "Point"],
    paint: {
      "circle-color": OVERLAY_COLORS.route,
      "circle-radius": 5,
      "circle-stroke-color": OVERLAY_COLORS.casing,
      "circle-stroke-width": 2,
    },
  },
];

export function createAreaOverlay(boxes: BoundingBox[]): MapOverlay {
  const features = boxes.flatMap((bbox) => [createBoxFeature(bbox), createPointFeature(getCenter(bbox))]);
  return createOverlay("offline-areas", features, AREA_LAYERS);
}
