import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type NoticeProps } from "@/components/status/notice";
import { MAX_ROUTE_DISTANCE_M, MAX_WAYPOINT_COUNT } from "@/constants/limits";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { RoutingFailure } from "@/utils/plan/routing-failure";
import { removeWaypoint } from "@/utils/plan/waypoints";

interface Props {
  editor: RouteEditorState;
  failure: RoutingFailure;
}

/** Says why there is no route, and offers the action that most likely resolves it. */
export function RoutingFailureNotice({
  editor,
  failure: { cause, waypointIndex, requiredGrade },
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function selectAction(): NoticeProps["action"] {
    if (cause === "connection") return { label: t("common.actions.retry"), onPress: editor.routing.retry };
    if (requiredGrade) {
      return {
        label: t("plan.failure.allowGrade", { grade: requiredGrade }),
        onPress: () => editor.setOptions({ maxGrade: requiredGrade }),
      };
    }
    if (waypointIndex !== null) {
      return {
        label: t("plan.waypoints.delete", { number: waypointIndex + 1 }),
        onPress: () => editor.editWaypoints((waypoints) => removeWaypoint(waypoints, waypointIndex)),
      };
    }
    return undefined;
  }

  const values = {
    number: (waypointIndex ?? 0) + 1,
    maxGrade: editor.draft.maxGrade,
    requiredGrade: requiredGrade && `${requiredGrade} (${t(`common.grade.${requiredGrade}.name`)})`,
    maxCount: MAX_WAYPOINT_COUNT,
    maxDistance: formatter.formatDistance(MAX_ROUTE_DISTANCE_M).text,
  };
  return (
    <Notice
      tone="warning"
      icon={cause === "connection" ? "cloud-off-outline" : "map-marker-alert-outline"}
      title={t(`plan.failure.${cause}.title`, values)}
      message={t(`plan.failure.${cause}.message`, values)}
      action={selectAction()}
    />
  );
}
