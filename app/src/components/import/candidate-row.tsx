import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { LineThumbnail } from "@/components/display/line-thumbnail";
import { Text } from "@/components/display/text";
import { ThumbnailCard } from "@/components/display/thumbnail-card";
import { CheckMark } from "@/components/form/check-mark";
import { Touchable } from "@/components/form/touchable";
import { SIZE } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { ImportCandidate } from "@/services/import/import-types";
import { listRepairs } from "@/utils/gpx/repairs";
import { estimateDuration } from "@/utils/plan/duration";

interface Props {
  candidate: ImportCandidate;
  onOpen(): void;
  onSelect(isSelected: boolean): void;
}

export function CandidateRow({ candidate, onOpen, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, localDate, statistics, target, duplicate, isSelected } = candidate;
  const durationS = target === "route" ? estimateDuration(statistics) * 60 : statistics.movingTimeS;
  const isRepaired = listRepairs(candidate.repairs).length > 0;
  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <ThumbnailCard
          thumbnail={
            <LineThumbnail line={candidate.previewLine} kind={target === "route" ? "route" : "track"} size={SIZE.row} />
          }
          title={name}
          figures={{ ...statistics, durationS }}
          onPress={onOpen}
        >
          <Text variant="secondary">{localDate ? formatter.formatDate(localDate) : t("gpx.batch.noDate")}</Text>
          {duplicate && <Badge tone="warning" label={t("gpx.duplicate.badge")} />}
          {target === "route" && <Badge tone="info" label={t("gpx.target.route")} />}
          {isRepaired && <Badge label={t("gpx.repairs.badge")} />}
        </ThumbnailCard>
      </View>
      <Touchable
        role="checkbox"
        aria-label={t("gpx.batch.select", { name })}
        aria-checked={isSelected}
        onPress={() => onSelect(!isSelected)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  card: { flex: 1 },
  checkbox: { width: SIZE.touchTarget, alignItems: "center", justifyContent: "center" },
});
