import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GRADE_COLORS } from "@/constants/colors";
import { RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";
import type { Grade } from "@/types/api";

import { Badge } from "./badge";
import { Text } from "./text";

export interface GradeBadgeProps {
  grade: Grade;
  isAssumed?: boolean;
}

export function GradeBadge({ grade, isAssumed = false }: GradeBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (isAssumed) return <Badge label={t("common.grade.assumed", { grade })} icon="help-circle-outline" />;
  return (
    <View style={[styles.badge, { backgroundColor: GRADE_COLORS[grade].background }]}>
      <Text variant="secondaryStrong" style={{ color: GRADE_COLORS[grade].text }}>
        {grade}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZE.badge,
    minWidth: SIZE.iconTile,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS_ROUND,
  },
});
