import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { isInBackground } from "@/services/foreground";

export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isInBackground);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
