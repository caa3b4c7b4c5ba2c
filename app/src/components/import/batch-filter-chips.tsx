import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipRow } from "@/components/form/chip-row";
import { useFormatter } from "@/hooks/settings/useFormatter";

import { BATCH_FILTERS, filterBatchItems, type BatchFilter, type BatchItem } from "./batch-items";

interface Props {
  items: BatchItem[];
  value: BatchFilter;
  onChange(filter: BatchFilter): void;
}

/** Finds the few rows of a long batch that need attention. Hidden when none does. */
export function BatchFilterChips({ items, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const options = BATCH_FILTERS.flatMap((filter) => {
    const count = filterBatchItems(items, filter).length;
    const label = t(`gpx.batch.filter.${filter}`, { count, number: formatter.formatNumber(count) });
    return count > 0 ? { value: filter, label } : [];
  });
  if (options.length === 1) return null;
  return <ChipRow label={t("gpx.batch.filter.label")} options={options} value={value} onChange={onChange} />;
}
