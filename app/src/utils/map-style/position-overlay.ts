import type { Feature } from "geojson";

import { OVERLAY_COLORS } from "@/constants/colors";
import type { LivePosition, UserPosition } from "@/types/location";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import { toCoordinates } from "@/utils/geo/coordinates";
import { offsetPosition } from "@/utils/geo/direction";

import { createOverlay, createPointFeature } from "./features";

const CIRCLE_VERTEX_COUNT = 48;

const LAYERS: OverlayLayer[] = [
  {
    id: "position-accuracy",
    type: "fill",
    filter: ["!", ["has", "isDot"]],
    paint: { "fill-color": OVERLAY_COLORS.position, "fill-opacity": 0.14 },
  },
  {
    id: "position-shadow",
    type: "circle",
    filter: ["has", "isDot"],
    paint: { "circle-color": OVERLAY_COLORS.text, "circle-opacity": 0.35, "circle-radius": 15, "circle-blur": 0.6 },
  },
  {
    id: "position-dot",
    type: "circle",
    filter: ["has", "isDot"],
    paint: {
      "circle-color": ["case", ["==", ["get", "isStale"], true], OVERLAY_COLORS.stalePosition, OVERLAY_COLORS.position],
      "circle-radius": 7,
      "circle-stroke-color": OVERLAY_COLORS.casing,
      "circle-stroke-width": 3,
    },
  },
];

/** The user's position as a dot inside its accuracy circle. A stale position is grey and has no circle. */
export function createPositionOverlay(position: LivePosition | null): MapOverlay {
  const features: Feature[] = [];
  if (position && !position.isStale) features.push(createAccuracyCircle(position));
  if (position) features.push(createPointFeature(position, { isDot: true, isStale: position.isStale }));
  return createOverlay("position", features, LAYERS);
}

function createAccuracyCircle(center: UserPosition): Feature {
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return toCoordinates(
      offsetPosition(center, center.accuracyM * Math.cos(angle), center.accuracyM * Math.sin(angle)),
    );
  });
  return { type: "Feature", properties: {}, geometry: { type: "Polygon", coordinates: [[...ring, ring[0]]] } };
}
