import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/display/icon";
import { OVERLAY_COLORS } from "@/constants/colors";
import { FLOATING_SHADOW, RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";

interface Props {
  icon: IconName;
  color: string;
}

/** A pin that is tall enough to show above the finger that holds its tip. */
export function WaypointPin({ icon, color }: Props): ReactElement {
  return (
    <View style={styles.pin}>
      <View style={[styles.head, { backgroundColor: color }]}>
        <Icon name={icon} size="md" color="snow" />
      </View>
      <View style={[styles.needle, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: "center" },
  head: {
    padding: SPACING.sm,
    borderWidth: 2 * SIZE.border,
    borderColor: OVERLAY_COLORS.casing,
    borderRadius: RADIUS_ROUND,
    boxShadow: FLOATING_SHADOW,
  },
  needle: {
    width: SIZE.stripe,
    height: SPACING.xl,
    borderBottomLeftRadius: RADIUS_ROUND,
    borderBottomRightRadius: RADIUS_ROUND,
  },
});
