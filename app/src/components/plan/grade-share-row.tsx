import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GradeBadge } from "@/components/display/grade-badge";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { GRADE_COLORS } from "@/constants/colors";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { GradeShare } from "@/utils/plan/grades";

interface Props {
  share: GradeShare;
}

export function GradeShareRow({ share: { grade, distanceM, fraction } }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const barColor = grade ? GRADE_COLORS[grade].background : colors.outline;
  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>{grade ? <GradeBadge grade={grade} /> : <Icon name="help-circle-outline" />}</View>
      <View style={styles.content}>
        <View style={styles.row}>
          <Text variant="secondary" style={styles.name}>
            {grade ? t(`common.grade.${grade}.name`) : t("plan.grades.ungraded")}
          </Text>
          <Text variant="secondaryStrong">{formatter.formatDistance(distanceM).text}</Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
          <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: barColor }]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  badge: { minWidth: SIZE.iconTile, alignItems: "center" },
  content: { flex: 1, gap: SPACING.xs },
  name: { flex: 1 },
  bar: { minWidth: SIZE.progressBar, height: SIZE.progressBar, borderRadius: RADIUS },
});
