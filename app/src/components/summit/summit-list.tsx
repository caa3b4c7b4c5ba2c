import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/form/chip-row";
import { SearchField } from "@/components/form/search-field";
import { Panel } from "@/components/layout/panel";
import { VirtualList } from "@/components/layout/virtual-list";
import { EmptyState } from "@/components/status/empty-state";
import { SPACING } from "@/constants/dimensions";
import type { SummitLog } from "@/services/summit/summit-log";
import { searchSummits, sortSummits, SUMMIT_ORDERS, type SummitOrder } from "@/utils/summit/summit-log";

import { AscentsChart } from "./ascents-chart";
import { SummitLogNotices } from "./summit-log-notices";
import { SummitRow } from "./summit-row";
import { SummitTotalsPanel } from "./summit-totals-panel";

interface Props {
  /** Must have at least one summit. */
  log: SummitLog;
}

export function SummitList({ log }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { summits, ascentsByYear } = log;
  const [order, setOrder] = useState<SummitOrder>("latest");
  const [searchText, setSearchText] = useState("");
  const sortedSummits = useMemo(() => sortSummits(summits, order, i18n.language), [summits, order, i18n.language]);
  return (
    <VirtualList
      data={searchSummits(sortedSummits, searchText)}
      keyExtractor={(summit) => summit.id}
      renderItem={({ item }) => <SummitRow summit={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* A search hides the totals, so that its results are above the keyboard. */}
          {searchText === "" && (
            <>
              <SummitLogNotices log={log} />
              <SummitTotalsPanel summits={summits} />
              <Panel title={t("summit.ascentsPerYear")}>
                <AscentsChart yearCounts={ascentsByYear} />
              </Panel>
            </>
          )}
          <View style={styles.controls}>
            <SearchField label={t("summit.search")} value={searchText} onChangeText={setSearchText} />
            <ChipRow
              label={t("summit.order.label")}
              options={SUMMIT_ORDERS.map((value) => ({ value, label: t(`summit.order.${value}`) }))}
              value={order}
              onChange={setOrder}
            />
          </View>
        </View>
      }
      ListEmptyComponent={<EmptyState illustration="signpost" title={t("summit.noMatch")} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  controls: { gap: SPACING.xs },
});
