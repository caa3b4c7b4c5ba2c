import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";

export interface LegendEntry {
  color: string;
  label: string;
}

interface Props {
  entries: LegendEntry[];
}

/** Colour keys, aligned with the text of the row above. */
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
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingLeft: SIZE.iconTile + SPACING.md,
    paddingBottom: SPACING.md,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: RADIUS_ROUND },
});
