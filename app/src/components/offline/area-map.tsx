import { useMemo, type ReactElement } from "react";

import { MapHeader } from "@/components/map/map-header";
import { SIZE, SPACING } from "@/constants/dimensions";
import type { BoundingBox } from "@/types/geo";
import { listCorners } from "@/utils/geo/bounds";
import { fitPoints } from "@/utils/geo/camera";
import { createAreaOverlay } from "@/utils/offline/area-overlay";

interface Props {
  /** At least one. */
  boxes: BoundingBox[];
}

/** The outlines of offline areas on a map. */
export function AreaMap({ boxes }: Props): ReactElement {
  const overlay = useMemo(() => createAreaOverlay(boxes), [boxes]);
  const camera = fitPoints(boxes.flatMap(listCorners), { top: SPACING.md, bottom: SPACING.md });
  // The key refits the map when other areas change the bounds.
  return (
    <MapHeader key={JSON.stringify(camera)} height={SIZE.compactMap} initialCamera={camera} lineOverlays={[overlay]} />
  );
}
