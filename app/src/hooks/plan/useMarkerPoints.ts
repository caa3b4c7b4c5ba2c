import { useEffect, useState, type RefObject } from "react";

import type { MapViewHandle } from "@/platform/map-view";
import type { MapViewport, ScreenPoint } from "@/types/map";
import type { WaypointMarker } from "@/utils/map-style/waypoint-overlay";

interface ProjectedMarker {
  marker: WaypointMarker;
  point: ScreenPoint;
}

interface Projection {
  markers: WaypointMarker[];
  viewport: MapViewport;
  points: ScreenPoint[];
}

/** Where `markers` are on screen. Empty while `viewport` is null, and until the map has answered. */
export function useMarkerPoints(
  mapRef: RefObject<MapViewHandle | null>,
  markers: WaypointMarker[],
  viewport: MapViewport | null,
): ProjectedMarker[] {
  const [projection, setProjection] = useState<Projection | null>(null);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !viewport) return;
    let isCurrent = true;
    Promise.all(markers.map(({ position }) => map.project(position))).then(
      (points) => isCurrent && setProjection({ markers, viewport, points }),
      // The native map rejects calls while it unmounts.
      () => isCurrent && setProjection(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [mapRef, markers, viewport]);

  if (projection?.markers !== markers || projection.viewport !== viewport) return [];
  return markers.map((marker, index) => ({ marker, point: projection.points[index] }));
}
