import { useMemo, useState, type ReactElement, type RefObject } from "react";
import { useTranslation } from "react-i18next";

import { FullScreenMap } from "@/components/map/full-screen-map";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useLocateUser } from "@/hooks/location/useLocateUser";
import { useUserPosition } from "@/hooks/location/useUserPosition";
import { useMapEdits } from "@/hooks/plan/useMapEdits";
import { useMarkerPoints } from "@/hooks/plan/useMarkerPoints";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import { useRouteOverlays } from "@/hooks/plan/useRouteOverlays";
import type { MapViewHandle } from "@/platform/map-view";
import type { LatLon } from "@/types/geo";
import type { CameraTarget, MapViewport } from "@/types/map";
import { createPositionOverlay } from "@/utils/map-style/position-overlay";
import { getMarkerColor } from "@/utils/map-style/waypoint-overlay";
import { reverseDraft } from "@/utils/plan/draft";
import { removeWaypoint } from "@/utils/plan/waypoints";

import { WaypointHandle } from "./waypoint-handle";
import { getWaypointLabel } from "./waypoint-label";
import { WaypointSheet } from "./waypoint-sheet";

interface Props {
  mapRef: RefObject<MapViewHandle | null>;
  editor: RouteEditorState;
  initialCamera: CameraTarget;
  bottomInset: number;
  onLocate(position: LatLon): void;
}

export function EditorMap({ mapRef, editor, initialCamera, bottomInset, onLocate }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draft, routing, analysis, markers, editWaypoints } = editor;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { addAtPoint, moveToPoint } = useMapEdits(mapRef, editor, viewport);
  const markerPoints = useMarkerPoints(mapRef, markers, isMoving ? null : viewport);
  const overlays = useRouteOverlays(routing.displayedRoute, analysis.challenges, markers);
  const locateUser = useLocateUser();
  const userPosition = useUserPosition();
  const positionOverlay = useMemo(() => createPositionOverlay(userPosition), [userPosition]);

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    setIsMoving(false);
  }

  async function showUserPosition(): Promise<void> {
    const position = await locateUser();
    if (position) onLocate(position);
  }

  return (
    <FullScreenMap
      mapRef={mapRef}
      initialCamera={initialCamera}
      lineOverlays={overlays.lineOverlays}
      markerOverlays={[positionOverlay, ...overlays.markerOverlays]}
      zoneDate={draft.plannedDate}
      bottomInset={bottomInset}
      onBack={navigation.goBack}
      onPress={(position, point) => void addAtPoint(position, point)}
      onGestureStart={() => setIsMoving(true)}
      onViewportChange={handleViewportChange}
      topButtons={[
        { icon: "undo", label: t("plan.editor.undo"), isDisabled: !editor.hasEdits, onPress: editor.undoEdit },
        {
          icon: "swap-vertical",
          label: t("plan.editor.reverse"),
          isDisabled: draft.waypoints.length < 2,
          onPress: () => editWaypoints(() => reverseDraft(draft, routing.route)),
        },
      ]}
      bottomButtons={[{ icon: "crosshairs", label: t("map.recenter"), onPress: () => void showUserPosition() }]}
    >
      {markerPoints.map(({ index, marker, point }) => (
        <WaypointHandle
          key={marker.waypoint.order}
          point={point}
          label={getWaypointLabel(marker.waypoint, t)}
          color={getMarkerColor(marker)}
          onPress={() => setSelectedIndex(index)}
          onLongPress={() => editWaypoints((waypoints) => removeWaypoint(waypoints, index))}
          onDrop={(dropPoint) => void moveToPoint(index, dropPoint)}
        />
      ))}
      {selectedIndex !== null && (
        <WaypointSheet editor={editor} index={selectedIndex} onClose={() => setSelectedIndex(null)} />
      )}
    </FullScreenMap>
  );
}
