import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { RowGroup } from "@/components/layout/row-group";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { RecordCounts, RestoreSummary } from "@/services/backup/restore-summary";

const COUNTED_TYPES = ["hike", "photo", "route", "collection", "summit"] as const;

const ROWS = [
  { outcome: "restored", icon: "check", tone: "success" },
  { outcome: "unchanged", icon: "cellphone-check", tone: "info" },
  { outcome: "keptEdit", icon: "pencil-outline", tone: "info" },
  { outcome: "keptDeletion", icon: "delete-outline", tone: "warning" },
  { outcome: "deleted", icon: "delete-clock-outline", tone: "warning" },
  { outcome: "damaged", icon: "alert-circle-outline", tone: "danger" },
] as const;

interface Props {
  summary: RestoreSummary;
}

export function RestoreSummaryRows({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rows = ROWS.filter(({ outcome }) => outcome in summary);

  function formatCounts(counts: RecordCounts = {}): string {
    return COUNTED_TYPES.flatMap((type) => {
      const count = counts[type];
      return count ? t(`backup.count.${type}`, { count, number: formatter.formatNumber(count) }) : [];
    }).join(", ");
  }

  if (rows.length === 0) return <Text color="onSurfaceVariant">{t("backup.summary.empty")}</Text>;
  return (
    <RowGroup>
      {rows.map(({ outcome, ...appearance }) => (
        <ListRow
          key={outcome}
          {...appearance}
          title={t(`backup.summary.${outcome}`)}
          description={formatCounts(summary[outcome])}
        />
      ))}
    </RowGroup>
  );
}
