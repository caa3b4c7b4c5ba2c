import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatGrid } from "@/components/display/stat-grid";
import { Panel } from "@/components/layout/panel";
import type { EditResults } from "@/hooks/import/useImportSession";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { deselectAll, selectAll, setAllTargets } from "@/services/import/file-results";
import type { ImportCandidate } from "@/services/import/import-types";
import { sumValues } from "@/utils/array/arrays";

import { TargetControl } from "./target-control";

interface Props {
  candidates: ImportCandidate[];
  onEdit: EditResults;
}

export function BatchSummary({ candidates, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const selectedStatistics = candidates.filter(({ isSelected }) => isSelected).map(({ statistics }) => statistics);
  const distanceM = sumKnownValues(selectedStatistics.map((statistics) => statistics.distanceM));
  const ascentM = sumKnownValues(selectedStatistics.map((statistics) => statistics.ascentM));
  const action = candidates.some(({ isSelected, duplicate }) => !isSelected && !duplicate)
    ? { label: t("gpx.batch.selectAll"), onPress: () => onEdit(selectAll) }
    : {
        label: t("gpx.batch.selectNone"),
        isDisabled: selectedStatistics.length === 0,
        onPress: () => onEdit(deselectAll),
      };
  return (
    <Panel
      title={t("gpx.batch.found", { count: candidates.length, number: formatter.formatNumber(candidates.length) })}
      action={action}
    >
      <StatGrid
        stats={[
          { label: t("gpx.batch.selected"), measure: formatter.formatCount(selectedStatistics.length) },
          { label: t("common.stats.distance"), measure: formatter.formatDistance(distanceM) },
          { label: t("common.stats.ascent"), measure: formatter.formatElevation(ascentM) },
        ]}
      />
      {candidates.some(({ localDate }) => localDate !== null) && (
        <TargetControl
          value={candidates.some(({ target }) => target === "hike") ? "hike" : "route"}
          onChange={(target) => onEdit((results) => setAllTargets(results, target))}
        />
      )}
    </Panel>
  );
}

function sumKnownValues(values: (number | null)[]): number | null {
  return values.some((value) => value !== null) ? sumValues(values, (value) => value ?? 0) : null;
}
