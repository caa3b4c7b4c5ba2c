import { useMemo, type ReactElement } from "react";

import { ExpandedMap } from "@/components/map/expanded-map";
import { MAP_ZOOM } from "@/constants/map";
import type { LatLon, Track } from "@/types/geo";
import { createIconOverlay } from "@/utils/map-style/icon-overlay";
import { createTrackOverlay } from "@/utils/map-style/line-overlays";

interface Props {
  position: LatLon;
  /** Of the photo's hike; undefined while it loads. */
  track: Track | undefined;
  onClose(): void;
}

/** Shows where one photo was taken. */
export function PhotoMap({ position, track, onClose }: Props): ReactElement {
  const trackOverlay = useMemo(() => createTrackOverlay(track ?? []), [track]);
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
