import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatGrid } from "@/components/display/stat-grid";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { TrackStatistics } from "@/types/records";

interface Props {
  /** Of one hike, or the totals of several. */
  statistics: TrackStatistics;
}

export function HikeStatistics({ statistics }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatGrid
      columnCount={3}
      stats={[
        { label: t("common.stats.distance"), measure: formatter.formatDistance(statistics.distanceM) },
        { label: t("common.stats.ascent"), measure: formatter.formatElevation(statistics.ascentM) },
        { label: t("common.stats.descent"), measure: formatter.formatElevation(statistics.descentM) },
        { label: t("hike.stats.movingTime"), measure: formatter.formatDuration(statistics.movingTimeS) },
        { label: t("hike.stats.totalTime"), measure: formatter.formatDuration(statistics.totalTimeS) },
        { label: t("hike.stats.maxElevation"), measure: formatter.formatElevation(statistics.maxEleM) },
      ]}
    />
  );
}
