import { OVERLAY_COLORS } from "@/constants/colors";
import type { LatLon } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import type { PlannedRoute } from "@/types/records";

import { createLineFeatures, createOverlay } from "./features";

const ROUTE_WIDTH = 5;
const TRACK_WIDTH = 4;
const CASING_WIDTH = 3;
const ARROW_SPACING = 56;

const ROUTE_LAYERS: OverlayLayer[] = [
  createLineLayer("route-casing", OVERLAY_COLORS.casing, ROUTE_WIDTH + CASING_WIDTH),
  createLineLayer("route-line", OVERLAY_COLORS.route, ROUTE_WIDTH),
  { ...createLineLayer("route-challenge", OVERLAY_COLORS.challenge, ROUTE_WIDTH), filter: ["has", "isChallenging"] },
  {
    id: "route-direction",
    type: "symbol",
    filter: ["!", ["has", "isChallenging"]],
    layout: {
      "symbol-placement": "line",
      "symbol-spacing": ARROW_SPACING,
      "icon-image": "route-arrow",
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  },
];

const TRACK_LAYERS: OverlayLayer[] = [
  createLineLayer("track-casing", OVERLAY_COLORS.casing, TRACK_WIDTH + CASING_WIDTH),
  createLineLayer("track-line", OVERLAY_COLORS.track, TRACK_WIDTH),
];

/** With a round cap, the tail's casing would cut the track's line where the two join. */
const TRACK_TAIL_LAYERS: OverlayLayer[] = [
  createLineLayer("track-tail-casing", OVERLAY_COLORS.casing, TRACK_WIDTH + CASING_WIDTH, "butt"),
  createLineLayer("track-tail-line", OVERLAY_COLORS.track, TRACK_WIDTH, "butt"),
];

export function createRouteOverlay(route: Pick<PlannedRoute, "geometry" | "challengingSegments"> | null): MapOverlay {
  const { geometry, challengingSegments } = route ?? { geometry: [], challengingSegments: [] };
  const challengingLines = challengingSegments.map(({ startIdx, endIdx }) => geometry.slice(startIdx, endIdx + 1));
  const features = [
    ...createLineFeatures([geometry]),
    ...createLineFeatures(challengingLines, { isChallenging: true }),
  ];
  return createOverlay("route", features, ROUTE_LAYERS);
}

export function createTrackOverlay(lines: LatLon[][]): MapOverlay {
  return createOverlay("track", createLineFeatures(lines), TRACK_LAYERS);
}

/** Continues the track overlay in the same style. */
export function createTrackTailOverlay(lines: LatLon[][]): MapOverlay {
  return createOverlay("track-tail", createLineFeatures(lines), TRACK_TAIL_LAYERS);
}

function createLineLayer(id: string, color: string, width: number, cap: "round" | "butt" = "round"): OverlayLayer {
  return {
    id,
    type: "line",
    layout: { "line-cap": cap, "line-join": "round" },
    paint: { "line-color": color, "line-width": width },
  };
}
