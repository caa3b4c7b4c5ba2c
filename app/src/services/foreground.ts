import { AppState } from "react-native";

/** Calls `listener` when the app returns to the foreground. Returns a function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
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
