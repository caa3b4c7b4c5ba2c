import { TRANSFER_BATCH_SIZE } from "@/constants/sync";
import { HOUR_MS } from "@/constants/time";
import { clearPendingEntry, findCloudRecord, listPendingKeys } from "@/db/sync/cloud-index-repository";
import { publishRecordEdit } from "@/services/record-changes";
import type { RecordKey } from "@/types/sync";
import { splitIntoBatches } from "@/utils/array/arrays";
import { runTransfers } from "@/utils/task/concurrency";

import { writeRequest, type AttachmentRequest } from "./attachment-requests";
import { mergeWithAttachments } from "./attachments";
import { isChange, isPending, type MergeOutcome } from "./merge";
import type { SyncSession } from "./sync-session";

/** A requested attachment is tried again after this time, in case the user has restored it in the cloud. */
const RETRY_INTERVAL_MS = HOUR_MS;

/** Adds the hikes and photos that wait for their attachments. Returns how many of them still wait. */
export async function downloadPendingRecords(session: SyncSession, requests: AttachmentRequest[]): Promise<number> {
  const keys = listPendingKeys(session.db);
  const recentRequests = requests.filter((request) => Date.now() - request.requestedAt < RETRY_INTERVAL_MS);
  const requestedIds = new Set(recentRequests.map((request) => request.id));
  // A photo needs its hike, so no batch holds both.
  const batches = ["hike", "photo"].flatMap((type) =>
    splitIntoBatches(
      keys.filter((key) => key.type === type),
      TRANSFER_BATCH_SIZE,
    ),
  );

  const outcomes: MergeOutcome[] = [];
  for (const batch of batches) {
    try {
      await runTransfers(batch, async (key) => {
        await session.yieldIfDue();
        session.onProgress({ direction: "download", doneCount: outcomes.length, totalCount: keys.length });
        outcomes.push(await downloadRecord(session, key, requestedIds.has(key.id)));
      });
    } finally {
      if (outcomes.some(isChange)) await publishRecordEdit(session);
    }
  }
  return outcomes.filter((outcome) => outcome === "needsAttachments").length;
}

async function downloadRecord(session: SyncSession, key: RecordKey, isRequested: boolean): Promise<MergeOutcome> {
  const { db, cloud } = session;
  const entry = findCloudRecord(db, key)?.pendingEntry;
  if (!entry) return "unchanged";
  const outcome = await mergeWithAttachments(session, entry, async (path) => (isRequested ? null : cloud.read(path)));
  if (!isPending(outcome)) clearPendingEntry(db, key);
  if (outcome === "needsAttachments" && !isRequested) await writeRequest(cloud, key);
  return outcome;
}
