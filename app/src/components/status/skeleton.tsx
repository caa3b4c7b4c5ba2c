import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { SPACING } from "@/constants/dimensions";

interface Props {
  style?: StyleProp<ViewStyle>;
  /** SkeletonBlocks in the shape of the content that is loading. */
  children: ReactNode;
}

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

export function Skeleton({ style, children }: Props): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t("common.status.loading")}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, gap: SPACING.sm, overflow: "hidden" },
});
