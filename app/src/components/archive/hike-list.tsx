import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/form/chip-row";
import { SearchField } from "@/components/form/search-field";
import { VirtualList } from "@/components/layout/virtual-list";
import { EmptyState } from "@/components/status/empty-state";
import { ListSkeleton } from "@/components/status/list-skeleton";
import { QueryContent } from "@/components/status/query-content";
import { SPACING } from "@/constants/dimensions";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useArchivePages } from "@/hooks/archive/useArchivePages";
import { useHikeYears } from "@/hooks/archive/useHikeYears";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { prefetchSearchTexts } from "@/services/archive/archive-pages";
import type { ArchiveFilter, HikeSummary } from "@/types/archive";

import { ArchiveTotalsPanel } from "./archive-totals-panel";
import { FirstHikePrompt } from "./first-hike-prompt";
import { ListEntry } from "./list-entry";

interface Props {
  hasTotals?: boolean;
  renderRow(hike: HikeSummary): ReactElement;
}

const NO_FILTER: ArchiveFilter = { searchText: "", year: null };

/** All hikes by month, below a search field and a year filter. */
export function HikeList({ hasTotals, renderRow }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const formatter = useFormatter();
  const [filter, setFilter] = useState(NO_FILTER);
  const years = useHikeYears().data;
  // Deleting the last hike of the selected year removes that year's chip.
  const year = years?.find((candidate) => candidate === filter.year) ?? null;
  const pagesQuery = useArchivePages({ ...filter, year });

  if (years?.length === 0) {
    return (
      <FirstHikePrompt illustration="cairn" title={t("archive.empty.title")} message={t("archive.empty.message")} />
    );
  }

  function loadNextPage(): void {
    // Fetching a page during a refresh would cancel the refresh.
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching) void pagesQuery.fetchNextPage();
  }

  const yearOptions = (years ?? []).map((value) => ({ value, label: String(value) }));
  return (
    <QueryContent query={pagesQuery} skeleton={<ListSkeleton />}>
      {({ hikes, totals }) => (
        <VirtualList
          data={hikes}
          keyExtractor={(hike) => hike.id}
          renderItem={({ item, index }) => (
            <ListEntry
              heading={
                isSameMonth(item, hikes[index - 1]) ? undefined : formatter.formatDate(item.localDate, "monthYear")
              }
            >
              {renderRow(item)}
            </ListEntry>
          )}
          onEndReached={loadNextPage}
          ListHeaderComponent={
            <View style={styles.header}>
              {hasTotals && totals && <ArchiveTotalsPanel totals={totals} />}
              <View style={styles.controls}>
                <SearchField
                  label={t("archive.search")}
                  value={filter.searchText}
                  onChangeText={(searchText) => setFilter({ ...filter, searchText })}
                  onFocus={() => void prefetchSearchTexts(context)}
                />
                <ChipRow
                  label={t("archive.year")}
                  options={[{ value: null, label: t("archive.allYears") }, ...yearOptions]}
                  value={year}
                  onChange={(value) => setFilter({ ...filter, year: value })}
                />
              </View>
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              illustration="signpost"
              title={t("archive.noMatch.title")}
              message={t("archive.noMatch.message")}
              actions={[{ label: t("archive.noMatch.showAll"), onPress: () => setFilter(NO_FILTER) }]}
            />
          }
        />
      )}
    </QueryContent>
  );
}

function isSameMonth(hike: HikeSummary, other: HikeSummary | undefined): boolean {
  return other !== undefined && other.localDate.startsWith(hike.localDate.slice(0, "YYYY-MM".length));
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: -SPACING.sm },
  controls: { gap: SPACING.xs },
});
