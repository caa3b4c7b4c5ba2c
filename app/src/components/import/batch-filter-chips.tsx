import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/form/chip";
import { SPACING } from "@/constants/dimensions";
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
  const choices = BATCH_FILTERS.map((filter) => ({ filter, count: filterBatchItems(items, filter).length })).filter(
    ({ count }) => count > 0,
  );
  if (choices.length === 1) return null;
  return (
    <View role="radiogroup" aria-label={t("gpx.batch.filter.label")} style={styles.chips}>
      {choices.map(({ filter, count }) => (
        <Chip
          key={filter}
          label={t(`gpx.batch.filter.${filter}`, { count, number: formatter.formatNumber(count) })}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
});
