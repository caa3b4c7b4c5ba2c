import { startTemporaryFileCleanup } from "@/services/files/temporary-files";

import { startConnectionMonitor } from "./connection/connection-monitor";
import type { ServiceContext } from "./context";
import { startQueryFocusTracking } from "./foreground";
import { startLocationAccessMonitor } from "./location/access-monitor";
import { startOfflineDownloads } from "./offline/offline-job";
import { startPhotoRecovery } from "./photo/add-photos";
import { startRecordingMonitor } from "./recording/recording-monitor";
import { startSummitDetection } from "./summit/detection-job";
import { startSyncJob } from "./sync/sync-job";

/** Starts work that runs while the screens are mounted, and returns a function that stops it. */
type BackgroundJob = (context: ServiceContext) => () => void;

const BACKGROUND_JOBS: BackgroundJob[] = [
  startQueryFocusTracking,
  startConnectionMonitor,
  startLocationAccessMonitor,
  startRecordingMonitor,
  startOfflineDownloads,
  startPhotoRecovery,
  startSummitDetection,
  startSyncJob,
  startTemporaryFileCleanup,
];

export function startBackgroundJobs(context: ServiceContext): () => void {
  const stopFunctions = BACKGROUND_JOBS.map((startJob) => startJob(context));
  return () => stopFunctions.forEach((stopJob) => stopJob());
}
