import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { Text } from "@/components/display/text";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { GRADES } from "@/constants/grades";
import { MAP_COLORS } from "@/constants/map-colors";
import { TRAIL_STYLES } from "@/constants/trail-styles";

const OTHER_TRAIL_CLASSES = ["ungraded", "viaFerrata", "closed"] as const;
const SWATCH = { width: SIZE.iconTile, height: SPACING.lg };
const LINE_WIDTH = 2;

export function TrailLegend(): ReactElement {
  const { t } = useTranslation();
  const entries = [
    ...GRADES.map((grade) => ({ label: grade, ...TRAIL_STYLES[grade] })),
    ...OTHER_TRAIL_CLASSES.map((trailClass) => ({ label: t(`map.trails.${trailClass}`), ...TRAIL_STYLES[trailClass] })),
  ];
  return (
    <View style={styles.legend}>
      <Text variant="label">{t("map.trails.title")}</Text>
      <View style={styles.entries}>
        {entries.map(({ label, color, dashes }) => (
          <View key={label} style={styles.entry}>
            <Svg {...SWATCH} aria-hidden>
              <Rect {...SWATCH} rx={RADIUS} fill={MAP_COLORS.ground} />
              <Line
                x1={SPACING.xs}
                x2={SWATCH.width - SPACING.xs}
                y1={SWATCH.height / 2}
                y2={SWATCH.height / 2}
                stroke={color}
                strokeWidth={LINE_WIDTH}
                strokeDasharray={dashes?.map((length) => length * LINE_WIDTH)}
              />
            </Svg>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.sm, paddingVertical: SPACING.md },
  entries: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minWidth: "33%" },
});
