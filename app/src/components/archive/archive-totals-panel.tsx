import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatGrid } from "@/components/display/stat-grid";
import { Panel } from "@/components/layout/panel";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { HikeTotals } from "@/types/archive";

interface Props {
  totals: HikeTotals;
}

export function ArchiveTotalsPanel({ totals }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Panel>
      <StatGrid
        stats={[
          { label: t("archive.hikes"), measure: formatter.formatCount(totals.hikeCount) },
          { label: t("common.stats.distance"), measure: formatter.formatDistance(totals.distanceM) },
          { label: t("common.stats.ascent"), measure: formatter.formatElevation(totals.ascentM) },
        ]}
      />
    </Panel>
  );
}
