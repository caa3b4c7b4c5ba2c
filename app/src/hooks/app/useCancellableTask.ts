import { useState } from "react";

type Task<Result> = (signal: AbortSignal, onProgress: (fraction: number) => void) => Promise<Result>;

export interface TaskState {
  /** From 0 to 1; null unless the task is running. */
  fraction: number | null;
  cancelTask(): void;
}

interface CancellableTask extends TaskState {
  /** Resolves to null if the task is cancelled. */
  runTask<Result>(task: Task<Result>): Promise<Result | null>;
}

/** The state behind a ProgressDialog. */
export function useCancellableTask(): CancellableTask {
  const [controller, setController] = useState<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);

  async function runTask<Result>(task: Task<Result>): Promise<Result | null> {
    const newController = new AbortController();
    setController(newController);
    setFraction(0);
    try {
      return await task(newController.signal, setFraction);
    } catch (error) {
      if (newController.signal.aborted) return null;
      throw error;
    } finally {
      setController(null);
    }
  }

  return { fraction: controller && fraction, cancelTask: () => controller?.abort(), runTask };
}
