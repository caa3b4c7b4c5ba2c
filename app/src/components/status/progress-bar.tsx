import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { ColorRole } from "@/constants/colors";
import { ANIMATION_DURATION_MS, RADIUS, SIZE } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorRole;
}

export function ProgressBar({ fraction, label, color = "primary" }: Props): ReactElement {
  const { colors } = useAppTheme();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: ANIMATION_DURATION_MS }) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.progressBar, borderRadius: RADIUS, overflow: "hidden" },
  fill: { flex: 1, transformOrigin: "left" },
});
