import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { Icon } from "@/components/display/icon";
import { LineThumbnail } from "@/components/display/line-thumbnail";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { ImportCandidate } from "@/services/import/import-types";
import { listRepairs } from "@/utils/gpx/repairs";

interface Props {
  candidate: ImportCandidate;
  onOpen(): void;
  onSelect(isSelected: boolean): void;
}

export function CandidateRow({ candidate, onOpen, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, localDate, statistics, target, duplicate, isSelected } = candidate;
  const isRepaired = listRepairs(candidate.repairs).length > 0;
  const facts = [
    localDate ? formatter.formatDate(localDate) : t("gpx.batch.noDate"),
    formatter.formatDistance(statistics.distanceM).text,
  ];
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.content}>
        <LineThumbnail line={candidate.previewLine} kind={target === "route" ? "route" : "track"} size={SIZE.row} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary">{facts.join(" · ")}</Text>
          <View style={styles.badges}>
            {duplicate && <Badge tone="warning" label={t("gpx.duplicate.badge")} />}
            {target === "route" && <Badge tone="info" label={t("gpx.target.route")} />}
            {isRepaired && <Badge label={t("gpx.repairs.badge")} />}
          </View>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={t("gpx.batch.select", { name })}
        aria-checked={isSelected}
        onPress={() => onSelect(!isSelected)}
        style={styles.checkbox}
      >
        {isSelected ? <Icon name="checkbox-marked" color="primary" /> : <Icon name="checkbox-blank-outline" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.sm },
  texts: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, paddingTop: SPACING.xs },
  checkbox: { width: SIZE.touchTarget, alignItems: "center", justifyContent: "center" },
});
