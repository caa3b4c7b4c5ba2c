import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import type { ColorRole } from "@/constants/colors";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

interface Props {
  /** From 0, at the centre of the parent, to 1, at `distance` dp from it. */
  progress: SharedValue<number>;
  angleDegrees: number;
  distance: number;
  color: ColorRole;
}

export function ConfettiPiece({ progress, angleDegrees, distance, color }: Props): ReactElement {
  const { colors } = useAppTheme();
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${angleDegrees}deg` },
      { translateY: -distance * progress.get() },
      { scale: progress.get() },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: colors[color] }, flightStyle]} />;
}

const styles = StyleSheet.create({
  piece: { position: "absolute", width: SIZE.stripe, height: SPACING.sm, borderRadius: SIZE.stripe },
});
