import { useMemo, type ReactElement } from "react";

import { MapHeader } from "@/components/map/map-header";
import { OVERLAY_COLORS } from "@/constants/colors";
import type { HikeSummary } from "@/types/archive";
import { fitPoints } from "@/utils/geo/camera";
import { toLatLon } from "@/utils/geo/coordinates";
import { listPreviewLines } from "@/utils/hike/preview-lines";
import { createDotOverlay } from "@/utils/map-style/dot-overlay";
import { createTrackOverlay } from "@/utils/map-style/line-overlays";

interface Props {
  /** At least one. */
  hikes: HikeSummary[];
}

/** The lines of all hikes, with a dot where each starts. */
export function CollectionMap({ hikes }: Props): ReactElement {
  const { camera, trackOverlay, startOverlay } = useMemo(() => {
    const lines = listPreviewLines(hikes);
    const starts = hikes.map((hike) => ({ ...toLatLon(hike.previewLine[0][0]), color: OVERLAY_COLORS.start }));
    return {
      camera: fitPoints(lines.flat()),
      trackOverlay: createTrackOverlay(lines),
      startOverlay: createDotOverlay("starts", starts),
    };
  }, [hikes]);
  // The key refits the map when other members change the bounds.
  return (
    <MapHeader
      key={JSON.stringify(camera)}
      initialCamera={camera}
      lineOverlays={[trackOverlay]}
      markerOverlays={[startOverlay]}
      zoneDate={hikes[0].localDate}
    />
  );
}
