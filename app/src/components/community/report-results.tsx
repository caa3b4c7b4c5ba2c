import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConnectionError } from "@/api/request";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { ScrollContent } from "@/components/layout/scroll-content";
import { EmptyState } from "@/components/status/empty-state";
import { ErrorState } from "@/components/status/error-state";
import { ListSkeleton } from "@/components/status/list-skeleton";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useOpenWebPage } from "@/hooks/app/useOpenWebPage";
import { useReportDownload } from "@/hooks/community/useReportDownload";
import { useReports } from "@/hooks/community/useReports";

import { ReportCard } from "./report-card";

interface Props {
  searchText: string;
}

export function ReportResults({ searchText }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useReports(searchText);
  const download = useReportDownload();
  const openWebPage = useOpenWebPage();

  if (query.isPending) return <ListSkeleton />;
  if (query.isError) {
    const cause = query.error instanceof ConnectionError ? "offline" : "unavailable";
    return (
      <ErrorState
        title={t(`community.failure.${cause}.title`)}
        message={t(`community.failure.${cause}.message`)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  const { reports, credit } = query.data;
  if (reports.length === 0) {
    return (
      <EmptyState
        illustration="signpost"
        title={t("community.emptyTitle", { searchText })}
        message={t("community.emptyMessage")}
      />
    );
  }
  return (
    <ScrollContent>
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {t("community.resultCount", { count: reports.length })}
        </Text>
        <Touchable role="link" onPress={() => openWebPage(credit.url)} style={styles.credit}>
          <Text variant="caption" color="primary" style={styles.creditText}>
            {credit.text}
          </Text>
        </Touchable>
      </View>
      {reports.map((report) => (
        <ReportCard
          key={report.id}
          report={report}
          isDownloading={download.report?.id === report.id}
          onOpen={() => openWebPage(report.url)}
          onDownload={() => download.start(report)}
          onCancelDownload={download.cancel}
        />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  credit: { flex: 1, justifyContent: "center", minHeight: SIZE.touchTarget },
  creditText: { textAlign: "right", textDecorationLine: "underline" },
});
