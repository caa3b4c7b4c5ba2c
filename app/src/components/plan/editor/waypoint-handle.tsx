import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { OVERLAY_COLORS } from "@/constants/colors";
import { SIZE } from "@/constants/dimensions";
import type { ScreenPoint } from "@/types/map";

import { WaypointPin } from "./waypoint-pin";

interface Props {
  point: ScreenPoint;
  label: string;
  color: string;
  onPress(): void;
  onLongPress(): void;
  onDrop(point: ScreenPoint): void;
}

const HALF_SIZE = SIZE.touchTarget / 2;
const LONG_PRESS_DURATION_MS = 500;
/** Below the drag distance, so that a press has failed by the time a drag starts. */
const MAX_PRESS_DISTANCE = 9;
const MIN_DRAG_DISTANCE = 10;

/**
 * An invisible touch target over a waypoint's marker. It lies beside the map in the view tree: on Android the map
 * claims every touch that reaches it, which would cancel a gesture on one of its ancestors.
 * A long press takes effect on release, so that holding and then dragging moves the waypoint instead of deleting it.
 */
export function WaypointHandle({ point, label, color, onPress, onLongPress, onDrop }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue({ x: 0, y: 0 });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  const left = point.x - HALF_SIZE;
  const top = point.y - HALF_SIZE;

  const drag = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(() => offset.set({ x: 0, y: 0 }))
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ x, y }) => offset.set({ x: x - HALF_SIZE, y: y - HALF_SIZE }))
    .onEnd(({ x, y }, isCompleted) => {
      scheduleOnRN(setIsDragging, false);
      if (isCompleted) scheduleOnRN(onDrop, { x: left + x, y: top + y });
    });
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onStart(() => setIsHeld(true))
    .onEnd((_, isCompleted) => {
      setIsHeld(false);
      if (isCompleted) onLongPress();
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onStart(() => onPress());

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, Gesture.Exclusive(longPress, tap))}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => onPress()}
        collapsable={false}
        style={[styles.handle, { left, top }]}
      >
        <Animated.View style={[styles.pinAnchor, offsetStyle]}>
          {isDragging && <WaypointPin icon="cursor-move" color={color} />}
          {isHeld && <WaypointPin icon="trash-can-outline" color={OVERLAY_COLORS.challenge} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: "absolute", width: SIZE.touchTarget, height: SIZE.touchTarget },
  pinAnchor: { position: "absolute", left: 0, right: 0, bottom: HALF_SIZE, pointerEvents: "none" },
});
