import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/dialog/action-sheet";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import { removeWaypoint, swapWaypoints } from "@/utils/plan/waypoints";

import { getWaypointLabel } from "./waypoint-label";

interface Props {
  editor: RouteEditorState;
  index: number;
  onClose(): void;
}

export function WaypointSheet({ editor: { draft, editWaypoints, setOptions }, index, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isLast = index === draft.waypoints.length - 1;
  const actions: ComponentProps<typeof ActionSheet>["actions"] = [];
  if (index === 0 && !isLast && !draft.isRoundTrip) {
    actions.push({
      icon: "autorenew",
      title: t("plan.waypoints.returnHere"),
      onPress: () => setOptions({ isRoundTrip: true }),
    });
  }
  if (index > 0) {
    actions.push({
      icon: "arrow-up",
      title: t("plan.waypoints.moveEarlier"),
      onPress: () => editWaypoints((waypoints) => swapWaypoints(waypoints, index - 1)),
    });
  }
  if (!isLast) {
    actions.push({
      icon: "arrow-down",
      title: t("plan.waypoints.moveLater"),
      onPress: () => editWaypoints((waypoints) => swapWaypoints(waypoints, index)),
    });
  }
  actions.push({
    icon: "trash-can-outline",
    tone: "danger",
    title: t("common.actions.delete"),
    onPress: () => editWaypoints((waypoints) => removeWaypoint(waypoints, index)),
  });
  return <ActionSheet title={getWaypointLabel(draft.waypoints[index], t)} actions={actions} onClose={onClose} />;
}
