import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { Divider } from "react-native-paper";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { ANIMATION_DURATION_MS, FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useLayoutSize } from "@/hooks/app/useLayoutSize";

interface Props {
  availableHeight: number;
  isExpanded: boolean;
  /** Always visible. */
  header: ReactNode;
  /** Visible while collapsed, as far as it fits. */
  summary: ReactNode;
  /** Below the summary; reachable only while expanded. */
  details: ReactNode;
  onExpandedChange(isExpanded: boolean): void;
  onCollapsedHeightChange(height: number): void;
}

const MAX_COLLAPSED_SHARE = 0.46;
/** The expanded sheet leaves the map's first row of buttons free. */
const EXPANDED_TOP_MARGIN = SPACING.md + SIZE.touchTarget + SPACING.sm;
/** A released sheet goes to the end that is nearer to where its velocity would take it in this time. */
const FLING_DURATION_S = 0.3;
const TIMING = { duration: ANIMATION_DURATION_MS };

export function calculateMaxCollapsedHeight(availableHeight: number): number {
  return availableHeight * MAX_COLLAPSED_SHARE;
}

/** A bottom sheet with two heights that leaves the map above it usable. */
export function EditorSheet({
  availableHeight,
  isExpanded,
  header,
  summary,
  details,
  onExpandedChange,
  onCollapsedHeightChange,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const { height: headerHeight, onLayout: onHeaderLayout } = useLayoutSize();
  const { height: summaryHeight, onLayout: onSummaryLayout } = useLayoutSize();
  const collapsedHeight = Math.min(headerHeight + summaryHeight, calculateMaxCollapsedHeight(availableHeight));
  const expandedHeight = availableHeight - insets.top - EXPANDED_TOP_MARGIN;
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => height.set(withTiming(restingHeight, TIMING)), [height, restingHeight]);
  useEffect(() => onCollapsedHeightChange(collapsedHeight), [onCollapsedHeightChange, collapsedHeight]);
  useEffect(() => {
    if (!isExpanded) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isExpanded]);

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY([-SPACING.sm, SPACING.sm])
      .onChange(({ changeY }) => height.set(clamp(height.get() - changeY, collapsedHeight, expandedHeight)))
      .onEnd(({ velocityY }) => {
        const shouldExpand = height.get() - velocityY * FLING_DURATION_S > (collapsedHeight + expandedHeight) / 2;
        height.set(
          withTiming(shouldExpand ? expandedHeight : collapsedHeight, TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(onExpandedChange, shouldExpand);
          }),
        );
      });
  }

  return (
    <Animated.View style={[styles.sheet, { backgroundColor: colors.surface }, heightStyle]}>
      <GestureDetector gesture={createDragGesture()}>
        <View collapsable={false} onLayout={onHeaderLayout}>
          {header}
        </View>
      </GestureDetector>
      {isExpanded && <Divider />}
      <ScrollView ref={scrollRef} scrollEnabled={isExpanded} contentContainerStyle={styles.grow}>
        <GestureDetector gesture={createDragGesture().enabled(!isExpanded)}>
          <View collapsable={false} onLayout={onSummaryLayout}>
            {summary}
          </View>
        </GestureDetector>
        <View aria-hidden={!isExpanded} style={styles.grow}>
          {details}
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  grow: { flexGrow: 1 },
});
