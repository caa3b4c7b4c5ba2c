import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/display/badge";
import { GradeBadge } from "@/components/display/grade-badge";
import { LineThumbnail } from "@/components/display/line-thumbnail";
import { ThumbnailCard } from "@/components/display/thumbnail-card";
import { OfflineBadge } from "@/components/offline/offline-badge";
import { useRouteRestrictions } from "@/hooks/plan/useRouteRestrictions";
import type { RouteSummary } from "@/types/records";
import { rateRoute } from "@/utils/plan/grades";

interface Props {
  route: RouteSummary;
  onPress(): void;
}

export function RouteCard({ route, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { zoneCount, isUnchecked } = useRouteRestrictions(route);
  return (
    <ThumbnailCard
      thumbnail={<LineThumbnail line={route.previewLine} kind="route" />}
      title={route.name}
      figures={{ ...route, durationS: route.estDurationMin * 60 }}
      onPress={onPress}
    >
      <GradeBadge {...rateRoute(route.pathGrades)} />
      <OfflineBadge line={route.previewLine} />
      {zoneCount > 0 && (
        <Badge tone="danger" icon="alert-outline" label={t("plan.restrictionCount", { count: zoneCount })} />
      )}
      {zoneCount === 0 && isUnchecked && (
        <Badge tone="warning" icon="shield-alert-outline" label={t("plan.restrictionsUnchecked")} />
      )}
    </ThumbnailCard>
  );
}
