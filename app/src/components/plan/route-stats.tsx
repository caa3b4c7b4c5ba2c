import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatGrid } from "@/components/display/stat-grid";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { RouteLine } from "@/types/plan";
import { estimateDuration } from "@/utils/plan/duration";

interface Props {
  route: RouteLine;
}

export function RouteStats({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatGrid
      stats={[
        { label: t("common.stats.distance"), measure: formatter.formatDistance(route.distanceM) },
        { label: t("common.stats.ascent"), measure: formatter.formatElevation(route.ascentM) },
        { label: t("common.stats.descent"), measure: formatter.formatElevation(route.descentM) },
        { label: t("common.stats.duration"), measure: formatter.formatDuration(estimateDuration(route) * 60) },
      ]}
    />
  );
}
