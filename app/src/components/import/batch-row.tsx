import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SwitchRow } from "@/components/form/switch-row";
import { ListRow } from "@/components/layout/list-row";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { EditResults } from "@/hooks/import/useImportSession";
import { editCandidate, setMerged } from "@/services/import/file-results";

import type { BatchItem } from "./batch-items";
import { CandidateRow } from "./candidate-row";

interface Props {
  item: BatchItem;
  onEdit: EditResults;
  onOpenCandidate(candidateId: string): void;
}

export function BatchRow({ item, onEdit, onOpenCandidate }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isJoinedToNext = item.type === "merge" || (item.type === "candidate" && !item.isLastOfFile);
  return (
    <View
      style={[
        styles.card,
        item.type !== "candidate" && styles.padded,
        isJoinedToNext && styles.joined,
        { backgroundColor: colors.surface },
      ]}
    >
      {item.type === "candidate" && (
        <CandidateRow
          candidate={item.candidate}
          onOpen={() => onOpenCandidate(item.candidate.id)}
          onSelect={(isSelected) => onEdit((results) => editCandidate(results, item.candidate.id, { isSelected }))}
        />
      )}
      {item.type === "merge" && (
        <SwitchRow
          icon="call-merge"
          title={t("gpx.batch.merge", { count: item.result.candidates.length })}
          description={item.result.name}
          value={item.result.isMerged}
          onChange={(isMerged) => onEdit((results) => setMerged(results, item.result.id, isMerged))}
        />
      )}
      {item.type === "failure" && (
        <ListRow
          icon="file-alert-outline"
          tone="danger"
          title={item.fileName}
          description={t(`gpx.errors.${item.errorCode}.title`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, borderRadius: RADIUS },
  // The rows of one file form one block.
  joined: { marginBottom: SIZE.border },
  padded: { paddingHorizontal: SPACING.md },
});
