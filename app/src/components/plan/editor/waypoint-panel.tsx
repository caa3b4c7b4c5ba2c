import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { TruncatedRows } from "@/components/plan/truncated-rows";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { LatLon } from "@/types/geo";
import { hasStart, isDistantSnap, removeWaypoint } from "@/utils/plan/waypoints";

import { StartFromPositionButton } from "./start-from-position-button";
import { WaypointRow } from "./waypoint-row";
import { WaypointSheet } from "./waypoint-sheet";

interface Props {
  editor: RouteEditorState;
  onStartSet(position: LatLon): void;
}

export function WaypointPanel({ editor, onStartSet }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { route } = editor.routing;

  function describeWaypoint(index: number): string | undefined {
    if (!route) return undefined;
    const snap = route.snappedWaypoints[index];
    const distanceM = editor.analysis.distancesM[snap.geometryIdx];
    const parts = [
      index > 0 && t("plan.waypoints.distance", { distance: formatter.formatDistance(distanceM).text }),
      t("plan.waypoints.elevation", {
        elevation: formatter.formatElevation(route.geometry[snap.geometryIdx].ele).text,
      }),
      isDistantSnap(snap) && t("plan.waypoints.snap", { distance: formatter.formatDistance(snap.snapDistanceM).text }),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return (
    <Panel title={t("plan.waypoints.title")}>
      <TruncatedRows>
        {editor.markers.map((marker, index) => (
          <WaypointRow
            key={index}
            marker={marker}
            description={describeWaypoint(index)}
            onPress={() => setSelectedIndex(index)}
            onDelete={() => editor.editWaypoints((waypoints) => removeWaypoint(waypoints, index))}
          />
        ))}
      </TruncatedRows>
      <Text variant="secondary">{t("plan.editor.gestureHint")}</Text>
      {hasStart(editor.draft.waypoints) && <StartFromPositionButton editor={editor} onStartSet={onStartSet} />}
      {selectedIndex !== null && (
        <WaypointSheet editor={editor} index={selectedIndex} onClose={() => setSelectedIndex(null)} />
      )}
    </Panel>
  );
}
