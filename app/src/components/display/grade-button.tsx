import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/form/touchable";
import { RADIUS, SIZE } from "@/constants/dimensions";

import { GradeBadge, type GradeBadgeProps } from "./grade-badge";
import { GradeScaleSheet } from "./grade-scale-sheet";

/** A grade badge that explains the scale when tapped. */
export function GradeButton({ grade, isAssumed = false }: GradeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = isAssumed
    ? t("common.grade.assumedLabel", { grade })
    : t("common.grade.label", { grade, name: t(`common.grade.${grade}.name`) });
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t("common.grade.hint")}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <GradeBadge grade={grade} isAssumed={isAssumed} />
      </Touchable>
      {isSheetOpen && <GradeScaleSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
  },
});
