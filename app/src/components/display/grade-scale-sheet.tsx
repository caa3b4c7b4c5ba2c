import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/dialog/sheet";
import { SPACING } from "@/constants/dimensions";
import { GRADES } from "@/constants/grades";

import { GradeBadge } from "./grade-badge";
import { Text } from "./text";

interface Props {
  onClose(): void;
}

export function GradeScaleSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("common.grade.title")} onClose={onClose}>
      <Text variant="secondary">{t("common.grade.explanation")}</Text>
      {GRADES.map((grade) => (
        <View key={grade} style={styles.row}>
          <GradeBadge grade={grade} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`common.grade.${grade}.name`)}</Text>
            <Text variant="secondary">{t(`common.grade.${grade}.description`)}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  texts: { flex: 1 },
});
