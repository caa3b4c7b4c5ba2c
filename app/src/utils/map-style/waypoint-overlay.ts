import { OVERLAY_COLORS } from "@/constants/colors";
import { MAP_FONTS } from "@/constants/map-fonts";
import type { LatLon } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import type { WaypointSnap } from "@/types/plan";
import type { Waypoint } from "@/types/records";
import { isDistantSnap } from "@/utils/plan/waypoints";

import { createLineFeatures, createOverlay, createPointFeature } from "./features";

export interface WaypointMarker {
  waypoint: Waypoint;
  position: LatLon;
  /** Where the route passes, if that is far from `position`. */
  distantSnap: WaypointSnap | null;
  hasError: boolean;
}

const MARKER_RADIUS: Record<Waypoint["kind"], number> = { start: 10, destination: 10, via: 8 };

const LAYERS: OverlayLayer[] = [
  {
    id: "waypoint-snap",
    type: "line",
    filter: ["!", ["has", "number"]],
    layout: { "line-cap": "round" },
    paint: { "line-color": OVERLAY_COLORS.text, "line-width": 2.5, "line-dasharray": [0.1, 2] },
  },
  {
    id: "waypoint-shadow",
    type: "circle",
    filter: ["has", "number"],
    paint: {
      "circle-color": OVERLAY_COLORS.text,
      "circle-opacity": 0.45,
      "circle-radius": ["+", ["get", "radius"], 7],
      "circle-blur": 0.6,
      "circle-translate": [0, 1],
    },
  },
  {
    id: "waypoint-disc",
    type: "circle",
    filter: ["has", "number"],
    paint: {
      "circle-color": ["get", "color"],
      "circle-radius": ["get", "radius"],
      "circle-stroke-color": OVERLAY_COLORS.casing,
      "circle-stroke-width": 2,
    },
  },
  {
    id: "waypoint-number",
    type: "symbol",
    filter: ["has", "number"],
    layout: {
      "text-field": ["to-string", ["get", "number"]],
      "text-font": MAP_FONTS.bold,
      "text-size": ["+", ["get", "radius"], 2],
      "text-allow-overlap": true,
      // The name of the peak or hut under a marker stays visible.
      "text-ignore-placement": true,
    },
    paint: { "text-color": OVERLAY_COLORS.casing },
  },
];

/** A marker sits on the route, or at its waypoint if that has no snap or a distant one. */
export function createWaypointMarkers(
  waypoints: Waypoint[],
  snaps: WaypointSnap[],
  errorIndex: number | null = null,
): WaypointMarker[] {
  return waypoints.map((waypoint, index) => {
    const snap = snaps.at(index) ?? null;
    const hasError = index === errorIndex;
    if (snap && !isDistantSnap(snap)) return { waypoint, position: snap, distantSnap: null, hasError };
    return { waypoint, position: waypoint, distantSnap: snap, hasError };
  });
}

export function getMarkerColor({ waypoint, hasError }: WaypointMarker): string {
  if (hasError) return OVERLAY_COLORS.challenge;
  return waypoint.kind === "start" ? OVERLAY_COLORS.start : OVERLAY_COLORS.route;
}

export function createWaypointOverlay(markers: WaypointMarker[]): MapOverlay {
  const snapLines = markers.map(({ position, distantSnap }) => (distantSnap ? [position, distantSnap] : []));
  const points = markers.map((marker) =>
    createPointFeature(marker.position, {
      number: marker.waypoint.order + 1,
      color: getMarkerColor(marker),
      radius: MARKER_RADIUS[marker.waypoint.kind],
    }),
  );
  return createOverlay("waypoints", [...createLineFeatures(snapLines), ...points], LAYERS);
}
