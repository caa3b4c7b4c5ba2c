const REPORT_INTERVAL_MS = 100;

/** `fraction` runs from 0 to 1. Rejects once the task is aborted. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/**
 * Returns a function for a long computation to await often. At intervals it calls `onProgress` and yields to the
 * event loop, so that the screen redraws and Cancel responds.
 */
export function createProgressReporter(signal: AbortSignal, onProgress: (fraction: number) => void): ProgressReporter {
  let lastReportTime = -Infinity;
  return async (fraction) => {
    if (performance.now() - lastReportTime >= REPORT_INTERVAL_MS) {
      onProgress(fraction);
      await yieldToEventLoop();
      lastReportTime = performance.now();
    }
    throwIfAborted(signal);
  };
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** React Native's AbortSignal lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The task was aborted through its signal.");
}

/** The reporter of a step that starts at `startFraction` of the task and takes `share` of it. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  startFraction: number,
  share: number,
): ProgressReporter {
  return (fraction) => reportProgress(startFraction + fraction * share);
}
