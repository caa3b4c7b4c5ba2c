import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/dimensions";

import { Stat, type StatProps } from "./stat";

interface Props {
  stats: StatProps[];
  /** Without it, the stats spread over one row, which wraps when they do not fit. */
  columnCount?: number;
}

export function StatGrid({ stats, columnCount }: Props): ReactElement {
  return (
    <View style={[styles.grid, !columnCount && styles.row]}>
      {stats.map((stat) => (
        <View
          key={stat.label}
          style={columnCount ? [styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }] : null}
        >
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  row: { justifyContent: "space-between", columnGap: SPACING.sm },
  cell: { paddingRight: SPACING.sm },
});
