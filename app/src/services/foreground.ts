import { focusManager } from "@tanstack/react-query";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `listener` when the app enters or leaves the foreground. Returns a function that unsubscribes. */
export function subscribeToAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Calls `listener` when the app returns to the foreground. Returns a function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  return subscribeToAppState((state) => {
    if (state === "active") listener();
  });
}

/** Suspends the polling queries in the background, and refreshes the stale ones on each return. */
export function startQueryFocusTracking(): () => void {
  return subscribeToAppState((state) => focusManager.setFocused(state !== "background"));
}

/** Calls `runCheck` now, on each return to the foreground, and every `intervalMs` there. Returns a stop function. */
export function pollInForeground(runCheck: () => void, intervalMs: number): () => void {
  function runIfInForeground(): void {
    if (!isInBackground()) runCheck();
  }

  runIfInForeground();
  const timer = setInterval(runIfInForeground, intervalMs);
  const unsubscribe = subscribeToForeground(runCheck);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export function isInBackground(): boolean {
  return AppState.currentState === "background";
}
