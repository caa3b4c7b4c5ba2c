import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/constants/dimensions";

/** Animates from 0 to 1 when the calling component mounts. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
