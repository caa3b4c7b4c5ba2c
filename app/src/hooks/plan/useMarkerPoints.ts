import { useEffect, useState, type RefObject } from "react";

import type { MapViewHandle } from "@/platform/map-view";
import type { MapViewport, ScreenPoint } from "@/types/map";
import type { WaypointMarker } from "@/utils/map-style/waypoint-overlay";

interface ProjectedMarker {
  /** In `markers`. It differs from the waypoint's `order` while a destination has no start. */
  index: number;
  marker: WaypointMarker;
  point: ScreenPoint;
}

/** Where `markers` are on screen. A marker is missing while `viewport` is null, and until the map has answered. */
export function useMarkerPoints(
  mapRef: RefObject<MapViewHandle | null>,
  markers: WaypointMarker[],
  viewport: MapViewport | null,
): ProjectedMarker[] {
  const [projection, setProjection] = useState<{ viewport: MapViewport; items: ProjectedMarker[] } | null>(null);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !viewport) return;
    let isCurrent = true;
    Promise.all(
      markers.map(async (marker, index) => ({ index, marker, point: await map.project(marker.position) })),
    ).then(
      (items) => isCurrent && setProjection({ viewport, items }),
      // The native map rejects calls while it unmounts.
      () => isCurrent && setProjection(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [mapRef, markers, viewport]);

  if (projection?.viewport !== viewport) return [];
  // A marker outlives a change of its snap, so that a late answer of the router does not end a drag.
  return projection.items.filter(({ index, marker }) => marker.waypoint === markers.at(index)?.waypoint);
}
