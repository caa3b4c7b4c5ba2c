import { useMemo, type ReactElement } from "react";

import { ExpandedMap } from "@/components/map/expanded-map";
import { MapHeader } from "@/components/map/map-header";
import { MAP_ZOOM } from "@/constants/map";
import { useRouteOverlays } from "@/hooks/plan/useRouteOverlays";
import type { LatLon } from "@/types/geo";
import type { Challenge } from "@/types/plan";
import type { IsoDate, PlannedRoute } from "@/types/records";
import { fitPoints } from "@/utils/geo/camera";
import type { WaypointMarker } from "@/utils/map-style/waypoint-overlay";

interface Props {
  route: PlannedRoute;
  challenges: Challenge[];
  markers: WaypointMarker[];
  zoneDate: IsoDate;
  /** Opens the map in full screen at this position. */
  focusedPosition: LatLon | null;
  onCloseFocus(): void;
}

export function RouteMap({ route, challenges, markers, zoneDate, focusedPosition, onCloseFocus }: Props): ReactElement {
  const { geometry, waypoints } = route;
  const camera = useMemo(() => fitPoints([...geometry, ...waypoints]), [geometry, waypoints]);
  const overlays = useRouteOverlays(route, challenges, markers);
  return (
    <>
      {/* A map keeps its initial camera, so an edit that changes the bounds needs a new one. */}
      <MapHeader key={JSON.stringify(camera)} initialCamera={camera} zoneDate={zoneDate} {...overlays} />
      {focusedPosition && (
        <ExpandedMap
          initialCamera={{ center: focusedPosition, zoom: MAP_ZOOM.closeUp }}
          zoneDate={zoneDate}
          {...overlays}
          onClose={onCloseFocus}
        />
      )}
    </>
  );
}
