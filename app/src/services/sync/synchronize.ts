import { CloudError } from "@/platform/cloud-store";

import { listRequests } from "./attachment-requests";
import { downloadPendingRecords } from "./download-pending";
import { eraseOrphanedRecords } from "./orphans";
import { pullRecords } from "./pull-records";
import { pushChanges } from "./push-changes";
import type { SyncSession } from "./sync-session";

/** What a finished sync had to leave out. */
export interface SyncResult {
  damagedFileCount: number;
  /** Hikes and photos whose attachments are missing or damaged in the cloud. */
  waitingRecordCount: number;
}

/** Runs one sync, as docs/data-formats.md describes it. It may fail at any point; the next one continues from there. */
export async function synchronizeRecords(session: SyncSession): Promise<SyncResult> {
  const damagedFileCount = await pullRecords(session);
  eraseOrphanedRecords(session.db);
  const requests = await listRequests(session.cloud);
  try {
    await pushChanges(session, requests);
  } catch (error) {
    // A full cloud can still deliver the hikes of other devices.
    if (error instanceof CloudError && error.code === "storageFull") await downloadPendingRecords(session, requests);
    throw error;
  }
  return { damagedFileCount, waitingRecordCount: await downloadPendingRecords(session, requests) };
}
