/** Runs `task` with a signal that is aborted after `timeoutMs`, or together with `signal`. */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  // Expo's AbortSignal.any and AbortSignal.timeout would keep a listener and a timer after the task has ended.
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const timer = setTimeout(abortTask, timeoutMs);
  if (signal?.aborted) abortTask();
  signal?.addEventListener("abort", abortTask);
  try {
    return await task(controller.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortTask);
  }
}
