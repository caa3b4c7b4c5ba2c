import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, SPACING } from "@/constants/dimensions";
import { MAP_ZOOM } from "@/constants/map";
import type { MapViewHandle } from "@/platform/map-view";
import type { LatLon } from "@/types/geo";
import type { CameraTarget } from "@/types/map";
import { calculateBounds } from "@/utils/geo/bounds";
import { fitPoints } from "@/utils/geo/camera";

interface Options {
  mapRef: RefObject<MapViewHandle | null>;
  size: { width: number; height: number };
  /** Height of the map's bottom edge that the sheet may cover. */
  coveredHeight: number;
  /** What the editor opens on: a saved route's geometry, a destination, or nothing. */
  initialPoints: LatLon[];
  /** The displayed route's geometry. */
  geometry: LatLon[] | undefined;
}

interface EditorCamera {
  /** Null without `initialPoints`. */
  initialCamera: CameraTarget | null;
  centerOn(position: LatLon, zoom?: number): void;
}

/** Aims the camera at the map above the sheet. Only the first route moves it: later edits leave it to the user. */
export function useEditorCamera({ mapRef, size, coveredHeight, initialPoints, geometry }: Options): EditorCamera {
  const insets = useSafeAreaInsets();
  const sideInset = SIZE.touchTarget + SPACING.xl;
  const padding = {
    top: insets.top + SIZE.touchTarget,
    right: sideInset,
    bottom: coveredHeight + SIZE.touchTarget,
    left: sideInset,
  };
  const [initialCamera] = useState(() => {
    if (initialPoints.length === 0) return null;
    if (initialPoints.length === 1) return { center: initialPoints[0], zoom: MAP_ZOOM.surroundings, padding };
    return fitPoints(initialPoints, padding);
  });

  const revealRoute = useEffectEvent(async () => {
    const map = mapRef.current;
    if (!map || !geometry) return;
    const [west, south, east, north] = calculateBounds(geometry);
    const corners = await Promise.all([map.project({ lat: north, lon: west }), map.project({ lat: south, lon: east })]);
    const isVisible = corners.every(
      ({ x, y }) => x >= 0 && x <= size.width && y >= insets.top && y <= size.height - coveredHeight,
    );
    if (!isVisible) map.moveCamera(fitPoints(geometry, padding));
  });

  // A saved route is in view from the start, and its map may not have loaded when the router answers.
  const hasNewRoute = geometry !== undefined && initialPoints.length <= 1;
  useEffect(() => {
    // The native map rejects calls while it unmounts.
    if (hasNewRoute) revealRoute().catch(() => undefined);
  }, [hasNewRoute]);

  return {
    initialCamera,
    centerOn: (center, zoom = MAP_ZOOM.position) => mapRef.current?.moveCamera({ center, zoom, padding }),
  };
}
