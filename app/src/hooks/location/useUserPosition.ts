import { useIsFocused } from "@react-navigation/native";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useIsInBackground } from "@/hooks/app/useIsInBackground";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { subscribeToLivePosition } from "@/services/location/position";
import type { LivePosition } from "@/types/location";
import { canReadPosition } from "@/utils/location/access";

import { useLocationAccess } from "./useLocationAccess";

/** The live position while the screen is focused and the app is in the foreground, else null. Never prompts. */
export function useUserPosition(): LivePosition | null {
  const context = useServiceContext();
  const access = useLocationAccess();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const [position, setPosition] = useState<LivePosition | null>(null);
  const isWatching = isFocused && !isInBackground && access !== null && canReadPosition(access);

  useEffect(() => {
    if (!isWatching) return;
    const unsubscribe = subscribeToLivePosition(context, (nextPosition) =>
      setPosition((previousPosition) => replaceEqualDeep(previousPosition, nextPosition)),
    );
    return () => {
      unsubscribe();
      setPosition(null);
    };
  }, [context, isWatching]);

  return isWatching ? position : null;
}
