import { useSyncExternalStore } from "react";

import { MINUTE_MS } from "@/constants/time";
import { pollInForeground } from "@/services/foreground";

/** The current time, rounded down to the minute. A tab keeps its screens mounted for days. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

function subscribeToClock(listener: () => void): () => void {
  return pollInForeground(listener, MINUTE_MS);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}
