import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { VirtualList } from "@/components/layout/virtual-list";
import { Notice } from "@/components/status/notice";
import { SPACING } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useLeaveConfirmation } from "@/hooks/app/useLeaveConfirmation";
import type { EditResults } from "@/hooks/import/useImportSession";
import { useTargetSummary } from "@/hooks/import/useTargetSummary";
import { listCandidates, listSelectedCandidates } from "@/services/import/file-results";
import type { FileResult } from "@/services/import/import-types";

import { BatchFilterChips } from "./batch-filter-chips";
import { createBatchItems, filterBatchItems, type BatchFilter } from "./batch-items";
import { BatchRow } from "./batch-row";
import { BatchSummary } from "./batch-summary";

interface Props {
  results: FileResult[];
  onEdit: EditResults;
  onOpenCandidate(candidateId: string): void;
  onSave(): void;
  onPickOtherFiles(): void;
}

/** The preview of several tracks or files. */
export function BatchPreview({ results, onEdit, onOpenCandidate, onSave, onPickOtherFiles }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summarizeTargets = useTargetSummary();
  const [chosenFilter, setChosenFilter] = useState<BatchFilter>("all");
  const items = useMemo(() => createBatchItems(results), [results]);
  // An edit can empty the chosen filter, whose chip then disappears.
  const filter = filterBatchItems(items, chosenFilter).length > 0 ? chosenFilter : "all";
  const candidates = listCandidates(results);
  const selectedCandidates = listSelectedCandidates(results);
  const hasSelection = selectedCandidates.length > 0;
  const isAllUndated = candidates.length > 0 && candidates.every((candidate) => candidate.localDate === null);
  useLeaveConfirmation(hasSelection, { title: t("gpx.leave.import.title"), message: t("gpx.leave.import.message") });

  const header = (
    <View style={styles.header}>
      {candidates.length > 0 ? (
        <>
          <BatchSummary candidates={candidates} onEdit={onEdit} />
          <BatchFilterChips items={items} value={filter} onChange={setChosenFilter} />
        </>
      ) : (
        <Notice tone="danger" title={t("gpx.batch.allFailed")} />
      )}
      {(isAllUndated || filter === "undated") && <Notice tone="info" message={t("gpx.batch.undatedHint")} />}
    </View>
  );
  const saveLabel = hasSelection
    ? t("gpx.batch.save", { summary: summarizeTargets(selectedCandidates) })
    : t("gpx.batch.saveNothing");
  const footer =
    candidates.length > 0 ? (
      <Button label={saveLabel} isDisabled={!hasSelection} onPress={onSave} />
    ) : (
      <Button label={t("gpx.chooseAnother")} onPress={onPickOtherFiles} />
    );
  return (
    <Screen title={t("gpx.title")} onBack={navigation.goBack} footer={footer}>
      <VirtualList
        data={filterBatchItems(items, filter)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <BatchRow item={item} onEdit={onEdit} onOpenCandidate={onOpenCandidate} />}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
