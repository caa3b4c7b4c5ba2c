import { useMemo, type ReactElement } from "react";

import { MapHeader } from "@/components/map/map-header";
import { OVERLAY_COLORS } from "@/constants/colors";
import type { LatLon, Track } from "@/types/geo";
import type { IsoDate, Photo } from "@/types/records";
import { fitPoints } from "@/utils/geo/camera";
import { createDotOverlay, createScrubOverlay } from "@/utils/map-style/dot-overlay";
import { createIconOverlay } from "@/utils/map-style/icon-overlay";
import { createTrackOverlay } from "@/utils/map-style/line-overlays";
import { locatePhotos } from "@/utils/photo/position";

export interface HikeMapProps {
  track: Track;
  date: IsoDate;
  photos: Photo[];
  scrubbedPosition: LatLon | null;
}

export function HikeMap({ track, date, photos, scrubbedPosition }: HikeMapProps): ReactElement {
  const points = useMemo(() => track.flat(), [track]);
  const camera = useMemo(() => fitPoints(points), [points]);
  const trackOverlay = useMemo(() => createTrackOverlay(track), [track]);
  const endsOverlay = useMemo(
    () =>
      createDotOverlay("track-ends", [
        { ...points[points.length - 1], color: OVERLAY_COLORS.track },
        { ...points[0], color: OVERLAY_COLORS.start },
      ]),
    [points],
  );
  const photoOverlay = useMemo(() => {
    const positions = locatePhotos(photos, track).filter((position) => position !== null);
    return createIconOverlay("photo", positions);
  }, [photos, track]);
  const scrubOverlay = useMemo(() => createScrubOverlay(scrubbedPosition), [scrubbedPosition]);
  return (
    <MapHeader
      initialCamera={camera}
      lineOverlays={[trackOverlay]}
      markerOverlays={[endsOverlay, photoOverlay, scrubOverlay]}
      zoneDate={date}
    />
  );
}
