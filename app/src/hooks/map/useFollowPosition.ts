import { useEffect, useState, type RefObject } from "react";

import { MAP_ZOOM, NO_PADDING } from "@/constants/map";
import type { MapViewHandle } from "@/platform/map-view";
import type { LatLon } from "@/types/geo";

interface Options {
  position: LatLon | null;
  /** The map's current zoom. Following zooms in if necessary, and never out. */
  zoom: number;
  /** Height of the status bar and the notices that cover the map's top edge. */
  topInset: number;
  /** Height of the panel that covers the map's bottom edge. */
  bottomInset: number;
  /** Following starts by itself when this becomes true. */
  isRecording: boolean;
}

interface Following {
  isFollowing: boolean;
  startFollowing(): void;
  stopFollowing(): void;
}

/** Keeps `position` in the centre of the visible part of the map. */
export function useFollowPosition(
  mapRef: RefObject<MapViewHandle | null>,
  { position, zoom, topInset, bottomInset, isRecording }: Options,
): Following {
  const [followZoom, setFollowZoom] = useState<number | null>(null);
  const [wasRecording, setWasRecording] = useState(false);

  function startFollowing(): void {
    setFollowZoom(Math.max(zoom, MAP_ZOOM.position));
  }

  if (isRecording !== wasRecording) {
    setWasRecording(isRecording);
    if (isRecording) startFollowing();
  }

  useEffect(() => {
    if (followZoom === null || position === null) return;
    const padding = { ...NO_PADDING, top: topInset, bottom: bottomInset };
    mapRef.current?.moveCamera({ center: position, zoom: followZoom, padding });
  }, [mapRef, followZoom, position, topInset, bottomInset]);

  return { isFollowing: followZoom !== null, startFollowing, stopFollowing: () => setFollowZoom(null) };
}
