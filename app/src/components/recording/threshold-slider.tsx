import { Slider } from "@miblanchard/react-native-slider";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";

import { Text } from "@/components/display/text";
import { RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";
import { OFF_ROUTE_THRESHOLD_M } from "@/constants/limits";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useFormatter } from "@/hooks/settings/useFormatter";

interface Props {
  valueM: number;
  onChange(valueM: number): void;
}

const STEP_M = 10;
const { min: MIN_M, max: MAX_M } = OFF_ROUTE_THRESHOLD_M;

export function ThresholdSlider({ valueM, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const [draggedValueM, setDraggedValueM] = useState<number | null>(null);
  const shownValueM = draggedValueM ?? valueM;
  const valueText = formatter.formatDistance(shownValueM).text;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const deltaM = nativeEvent.actionName === "increment" ? STEP_M : -STEP_M;
    onChange(Math.max(MIN_M, Math.min(MAX_M, valueM + deltaM)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("recording.settings.threshold")}
      aria-valuemin={MIN_M}
      aria-valuemax={MAX_M}
      aria-valuenow={shownValueM}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.field}
    >
      <View style={styles.labels}>
        <Text variant="secondary">{t("recording.settings.threshold")}</Text>
        <Text variant="section">{valueText}</Text>
      </View>
      <Slider
        value={shownValueM}
        minimumValue={MIN_M}
        maximumValue={MAX_M}
        step={STEP_M}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        thumbStyle={styles.thumb}
        thumbTouchSize={{ width: SIZE.touchTarget, height: SIZE.touchTarget }}
        onValueChange={([value]) => setDraggedValueM(value)}
        onSlidingComplete={([value]) => {
          setDraggedValueM(null);
          onChange(value);
        }}
      />
      <View style={styles.labels}>
        <Text variant="caption">{formatter.formatDistance(MIN_M).text}</Text>
        <Text variant="caption">{formatter.formatDistance(MAX_M).text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lines up with the text of the row above.
  field: { paddingLeft: SIZE.iconTile + SPACING.md },
  labels: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
  thumb: { width: SIZE.badge, height: SIZE.badge, borderRadius: RADIUS_ROUND },
});
