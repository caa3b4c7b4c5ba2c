import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/dimensions";
import { SLOPE_BANDS } from "@/constants/map-colors";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useSetting } from "@/hooks/settings/useSetting";

import { Legend } from "./legend";

/** Floats over the map while the slope layer is on. */
export function SlopeLegend(): ReactElement | null {
  const { colors } = useAppTheme();
  if (!useSetting("mapLayers").slope) return null;
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <Legend entries={SLOPE_BANDS} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    padding: SPACING.sm,
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
});
