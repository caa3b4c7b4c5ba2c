import { useMemo, type ReactElement } from "react";

import { ExpandedMap } from "@/components/map/expanded-map";
import { MAP_ZOOM } from "@/constants/map";
import type { LatLon } from "@/types/geo";
import type { MapOverlay } from "@/types/map";
import { createIconOverlay } from "@/utils/map-style/icon-overlay";

interface Props {
  position: LatLon;
  trackOverlay: MapOverlay;
  onClose(): void;
}

/** Shows where one photo was taken. */
export function PhotoMap({ position, trackOverlay, onClose }: Props): ReactElement {
  const photoOverlay = useMemo(() => createIconOverlay("photo", [position]), [position]);
  return (
    <ExpandedMap
      initialCamera={{ center: position, zoom: MAP_ZOOM.position }}
      lineOverlays={[trackOverlay]}
      markerOverlays={[photoOverlay]}
      onClose={onClose}
    />
  );
}
