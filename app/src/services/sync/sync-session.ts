import type { CloudStore } from "@/platform/cloud-store";
import type { ServiceContext } from "@/services/context";

export interface TransferProgress {
  direction: "upload" | "download";
  /** Counts hikes and photos. */
  doneCount: number;
  totalCount: number;
}

/** The first parameter of the steps of one sync. */
export interface SyncSession extends ServiceContext {
  cloud: CloudStore;
  /** Await it often in a loop: it lets the screen redraw at intervals, and rejects once the sync is aborted. */
  yieldIfDue(): Promise<void>;
  onProgress(progress: TransferProgress): void;
}
