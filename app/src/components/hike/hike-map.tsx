import { useMemo, type ReactElement } from "react";

import { MapHeader } from "@/components/map/map-header";
import { OVERLAY_COLORS } from "@/constants/colors";
import type { LatLon, Track } from "@/types/geo";
import type { MapOverlay } from "@/types/map";
import type { IsoDate } from "@/types/records";
import { fitPoints } from "@/utils/geo/camera";
import { createDotOverlay, createScrubOverlay } from "@/utils/map-style/dot-overlay";
import { createIconOverlay } from "@/utils/map-style/icon-overlay";
import type { LocatedPhoto } from "@/utils/photo/position";

export interface HikeMapProps {
  track: Track;
  trackOverlay: MapOverlay;
  date: IsoDate;
  photos: LocatedPhoto[];
  scrubbedPosition: LatLon | null;
}

export function HikeMap({ track, trackOverlay, date, photos, scrubbedPosition }: HikeMapProps): ReactElement {
  const points = useMemo(() => track.flat(), [track]);
  const camera = useMemo(() => fitPoints(points), [points]);
  const endsOverlay = useMemo(
    () =>
      createDotOverlay("track-ends", [
        { ...points[points.length - 1], color: OVERLAY_COLORS.track },
        { ...points[0], color: OVERLAY_COLORS.start },
      ]),
    [points],
  );
  const photoOverlay = useMemo(
    () =>
      createIconOverlay(
        "photo",
        photos.flatMap((photo) => photo.position ?? []),
      ),
    [photos],
  );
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
