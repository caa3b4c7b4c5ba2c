import { startConnectionMonitor } from "./connection/connection-monitor";
import type { ServiceContext } from "./context";

/** Starts work that runs while the screens are mounted, and returns a function that stops it. */
type BackgroundJob = (context: ServiceContext) => () => void;

const BACKGROUND_JOBS: BackgroundJob[] = [startConnectionMonitor];

export function startBackgroundJobs(context: ServiceContext): () => void {
  const stopFunctions = BACKGROUND_JOBS.map((startJob) => startJob(context));
  return () => stopFunctions.forEach((stopJob) => stopJob());
}
