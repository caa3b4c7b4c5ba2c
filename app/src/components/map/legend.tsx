import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { RADIUS_ROUND, SPACING } from "@/constants/dimensions";

export interface LegendEntry {
  color: string;
  label: string;
}

interface Props {
  entries: LegendEntry[];
}

export function Legend({ entries }: Props): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ color, label }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: RADIUS_ROUND },
});
