import type { Feature } from "geojson";

import { OVERLAY_COLORS } from "@/constants/colors";
import type { BoundingBox } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import { listCorners } from "@/utils/geo/bounds";
import { toCoordinates } from "@/utils/geo/coordinates";
import { interpolateByZoom } from "@/utils/map-style/expressions";
import { createOverlay } from "@/utils/map-style/features";

const AREA_LAYERS: OverlayLayer[] = [
  {
    id: "offline-area-fill",
    type: "fill",
    // The tint fades out before the zoom at which the map is read on the trail.
    paint: { "fill-color": OVERLAY_COLORS.route, "fill-opacity": interpolateByZoom({ 6: 0.3, 11: 0.04, 12: 0 }) },
  },
  { id: "offline-area-casing", type: "line", paint: { "line-color": OVERLAY_COLORS.casing, "line-width": 5 } },
  { id: "offline-area-outline", type: "line", paint: { "line-color": OVERLAY_COLORS.route, "line-width": 2 } },
];

export function createAreaOverlay(boxes: BoundingBox[]): MapOverlay {
  return createOverlay("offline-areas", boxes.map(createAreaFeature), AREA_LAYERS);
}

function createAreaFeature(bbox: BoundingBox): Feature {
  const corners = listCorners(bbox).map(toCoordinates);
  return { type: "Feature", properties: {}, geometry: { type: "Polygon", coordinates: [[...corners, corners[0]]] } };
}
