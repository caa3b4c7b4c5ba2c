import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { MAX_WAYPOINT_COUNT } from "@/constants/limits";
import { useToast } from "@/hooks/app/useToast";
import type { RouteDraft } from "@/types/plan";
import type { Waypoint } from "@/types/records";
import { createWaypointMarkers, type WaypointMarker } from "@/utils/map-style/waypoint-overlay";

import { useDraftHistory, type DraftHistory } from "./useDraftHistory";
import { useRouteAnalysis, type RouteAnalysis } from "./useRouteAnalysis";
import { useRouting, type Routing } from "./useRouting";

export interface RouteEditorState extends DraftHistory {
  routing: Routing;
  /** Of `routing.displayedRoute`. */
  analysis: RouteAnalysis;
  markers: WaypointMarker[];
}

/** The draft with everything that derives from it. An edit beyond the waypoint limit is refused with a toast. */
export function useRouteEditor(createInitialDraft: () => RouteDraft): RouteEditorState {
  const { t } = useTranslation();
  const showToast = useToast();
  const history = useDraftHistory(createInitialDraft);
  const { waypoints, plannedDate } = history.draft;
  const routing = useRouting(history.draft);
  const analysis = useRouteAnalysis(routing.displayedRoute, plannedDate);
  const snaps = routing.route?.snappedWaypoints;
  const errorIndex = routing.failure?.waypointIndex;
  const markers = useMemo(
    () => createWaypointMarkers(waypoints, snaps ?? [], errorIndex),
    [waypoints, snaps, errorIndex],
  );

  function editWaypoints(applyEdit: (waypoints: Waypoint[]) => Waypoint[]): void {
    if (applyEdit(waypoints).length <= MAX_WAYPOINT_COUNT) history.editWaypoints(applyEdit);
    else showToast(t("plan.failure.too_many_waypoints.message", { maxCount: MAX_WAYPOINT_COUNT }));
  }

  return { ...history, editWaypoints, routing, analysis, markers };
}
