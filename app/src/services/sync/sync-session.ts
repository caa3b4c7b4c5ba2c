import type { CloudStore } from "@/platform/cloud-store";
import type { ServiceContext } from "@/services/context";

/** So many records take a few frames on a phone, which has no JIT compiler. */
export const RECORDS_PER_TRANSACTION = 20;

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
  yieldToScreen(): Promise<void>;
  onProgress(progress: TransferProgress): void;
}
