import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { scrubbedPositionAtom } from "@/atoms/scrubbed-position-atom";
import type { MapOverlay } from "@/types/map";
import type { Challenge, RouteLine } from "@/types/plan";
import { createScrubOverlay } from "@/utils/map-style/dot-overlay";
import { createIconOverlay } from "@/utils/map-style/icon-overlay";
import { createRouteOverlay } from "@/utils/map-style/line-overlays";
import { createWaypointOverlay, type WaypointMarker } from "@/utils/map-style/waypoint-overlay";

/** A route with its challenges, its waypoints, and a dot at the position that is scrubbed in the profile. */
export function useRouteOverlays(
  route: RouteLine | null,
  challenges: Challenge[],
  markers: WaypointMarker[],
): { lineOverlays: MapOverlay[]; markerOverlays: MapOverlay[] } {
  const routeOverlay = useMemo(() => createRouteOverlay(route), [route]);
  const challengeOverlay = useMemo(() => createIconOverlay("challenge", challenges), [challenges]);
  const waypointOverlay = useMemo(() => createWaypointOverlay(markers), [markers]);
  const scrubbedPosition = useAtomValue(scrubbedPositionAtom);
  const scrubOverlay = useMemo(() => createScrubOverlay(scrubbedPosition), [scrubbedPosition]);
  return { lineOverlays: [routeOverlay], markerOverlays: [challengeOverlay, waypointOverlay, scrubOverlay] };
}
