import { TRANSFER_BATCH_SIZE } from "@/constants/sync";
import { listKeysToUpload, listObsoleteAttachmentKeys } from "@/db/sync/change-repository";
import { deleteAttachmentState, findCloudRecord, saveAttachmentState } from "@/db/sync/cloud-index-repository";
import type { RecordKey } from "@/types/sync";
import { splitIntoBatches } from "@/utils/array/arrays";
import { listAttachmentPaths } from "@/utils/sync/attachment-files";
import { runTransfers } from "@/utils/task/concurrency";

import { deleteRequest, type AttachmentRequest } from "./attachment-requests";
import { readLocalAttachments } from "./attachments";
import { publishRecords } from "./publish-records";
import type { SyncSession } from "./sync-session";

/** Edits and deletions precede new hikes and photos: they are small, and deletions free space. */
export async function pushChanges(session: SyncSession, requests: AttachmentRequest[]): Promise<void> {
  // A record that won over a tombstone is published with the tombstone's file, so its attachments have to go first.
  const undeletedKeys = listKeysToUpload(session.db).filter((key) => key.fileName !== null);
  await runTransfers(undeletedKeys, (key) => uploadAttachments(session, key));
  await publishRecords(session);
  await runTransfers(listObsoleteAttachmentKeys(session.db), (key) => deleteAttachments(session, key));
  await runTransfers(requests, (request) => answerRequest(session, request));
  await uploadNewRecords(session);
}

async function deleteAttachments({ db, cloud }: SyncSession, key: RecordKey): Promise<void> {
  for (const path of listAttachmentPaths(key)) await cloud.delete(path);
  deleteAttachmentState(db, key);
}

/** The request stays only if this device waits for the same attachments. */
async function answerRequest(session: SyncSession, request: AttachmentRequest): Promise<void> {
  if (findCloudRecord(session.db, request)?.pendingEntry) return;
  await uploadAttachments(session, request);
  await deleteRequest(session.cloud, request);
}

async function uploadNewRecords(session: SyncSession): Promise<void> {
  const keys = listKeysToUpload(session.db);
  let doneCount = 0;
  for (const batch of splitIntoBatches(keys, TRANSFER_BATCH_SIZE)) {
    await runTransfers(batch, async (key) => {
      session.onProgress({ direction: "upload", doneCount, totalCount: keys.length });
      await uploadAttachments(session, key);
      doneCount++;
    });
    await publishRecords(session);
  }
}

async function uploadAttachments(session: SyncSession, key: RecordKey): Promise<void> {
  const attachments = await readLocalAttachments(session, key);
  if (!attachments) return;
  // Saved first, so that the files of an interrupted upload are deleted with their record.
  saveAttachmentState(session.db, key, { isComplete: false });
  for (const { path, bytes } of attachments) await session.cloud.write(path, bytes);
  saveAttachmentState(session.db, key, { isComplete: true });
}
