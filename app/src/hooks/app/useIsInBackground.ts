import { useSyncExternalStore } from "react";

import { isInBackground, subscribeToAppState } from "@/services/foreground";

export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isInBackground);
}
