import { RECORDS_PER_TRANSACTION } from "@/constants/sync";
import { HOUR_MS } from "@/constants/time";
import {
  deleteIndexedFile,
  findCloudRecord,
  invalidateAttachmentState,
  listIndexedFiles,
  pruneCloudRecords,
  saveAttachmentState,
  saveCloudRecord,
  saveIndexedFile,
} from "@/db/sync/cloud-index-repository";
import { CloudError, type CloudFile } from "@/platform/cloud-store";
import { deleteObsoletePhotoFiles } from "@/services/photo/delete-photos";
import { publishRecordEdit } from "@/services/record-changes";
import type { Database } from "@/types/database";
import type { RecordEntry } from "@/types/sync";
import { splitIntoBatches } from "@/utils/array/arrays";
import { hasAttachments } from "@/utils/sync/attachment-files";
import { compareStamps, getRecordKey } from "@/utils/sync/record-entries";
import { decodeRecordFile, getRecordFilePath, isRecordFileName, RECORD_DIRECTORY } from "@/utils/sync/record-files";

import { isChange, isPending, mergeRecord, type MergeOutcome } from "./merge";
import { quarantineFile } from "./quarantine";
import type { SyncSession } from "./sync-session";

const MAX_LISTING_COUNT = 5;
/** Far above any file that the app writes. A larger file is not downloaded. */
const MAX_FILE_SIZE_BYTES = 16 * 1024 ** 2;
/** A younger unreadable file may be an upload in progress. */
const QUARANTINE_AGE_MS = HOUR_MS;

type FileOutcome = "merged" | "damaged" | "missing";

/** Merges the record files that this device has not read yet, and returns the number of damaged ones. */
export async function pullRecords(session: SyncSession): Promise<number> {
  for (let listingCount = 0; listingCount < MAX_LISTING_COUNT; listingCount++) {
    const outcomes: FileOutcome[] = [];
    for (const file of await listUnreadFiles(session)) outcomes.push(await pullFile(session, file));
    // Another device has replaced a missing file since the listing, and only a new listing shows its successor.
    if (!outcomes.includes("missing")) return outcomes.filter((outcome) => outcome === "damaged").length;
  }
  throw new CloudError("serverError");
}

/** Also drops the files that are gone or altered from the index. Records that no other file holds are uploaded again. */
async function listUnreadFiles({ db, cloud }: SyncSession): Promise<CloudFile[]> {
  const files = (await cloud.list(RECORD_DIRECTORY)).filter((file) => isRecordFileName(file.name));
  const unreadFiles = new Map(files.map((file) => [file.name, file]));
  db.transaction((tx) => {
    for (const { name, sizeBytes, recordCount, currentCount } of listIndexedFiles(tx)) {
      // A file with superseded copies is read again, in case the file that superseded them is lost.
      if (unreadFiles.get(name)?.sizeBytes === sizeBytes && currentCount === recordCount) unreadFiles.delete(name);
      else deleteIndexedFile(tx, name);
    }
    pruneCloudRecords(tx);
  });
  return [...unreadFiles.values()];
}

async function pullFile(session: SyncSession, { name, sizeBytes, modifiedAt }: CloudFile): Promise<FileOutcome> {
  const { db, cloud } = session;
  if (sizeBytes > MAX_FILE_SIZE_BYTES) return "damaged";
  const bytes = await cloud.read(getRecordFilePath(name));
  if (!bytes) return "missing";

  const entries = decodeRecordFile(bytes);
  if (entries) {
    await mergeEntries(session, entries, name);
    saveIndexedFile(db, { name, sizeBytes, recordCount: entries.length });
    return "merged";
  }
  if (bytes.length === sizeBytes && Date.now() - modifiedAt > QUARANTINE_AGE_MS) {
    await quarantineFile(session, name, bytes);
  }
  return "damaged";
}

async function mergeEntries(session: SyncSession, entries: RecordEntry[], fileName: string): Promise<void> {
  const outcomes: MergeOutcome[] = [];
  try {
    for (const batch of splitIntoBatches(entries, RECORDS_PER_TRANSACTION)) {
      await session.yieldIfDue();
      outcomes.push(...session.db.transaction((tx) => batch.map((entry) => mergeEntry(tx, entry, fileName))));
    }
  } finally {
    if (outcomes.some(isChange)) await publishRecordEdit(session);
    if (outcomes.includes("deleted")) await deleteObsoletePhotoFiles(session);
  }
}

function mergeEntry(tx: Database, entry: RecordEntry, fileName: string): MergeOutcome {
  const outcome = mergeRecord(tx, entry);
  if (isCurrentCopy(tx, entry, fileName)) {
    saveCloudRecord(tx, entry, fileName, isPending(outcome));
    if (hasAttachments(entry.type)) updateAttachmentState(tx, entry);
  }
  return outcome;
}

function isCurrentCopy(tx: Database, entry: RecordEntry, fileName: string): boolean {
  const indexedCopy = findCloudRecord(tx, getRecordKey(entry));
  if (!indexedCopy) return true;
  const order = compareStamps(entry.record, indexedCopy);
  return order > 0 || (order === 0 && fileName > indexedCopy.fileName);
}

/** A device uploads attachments before it publishes their record, and deletes them after it publishes a tombstone. */
function updateAttachmentState(tx: Database, entry: RecordEntry): void {
  if (entry.record.deleted) invalidateAttachmentState(tx, getRecordKey(entry));
  else saveAttachmentState(tx, getRecordKey(entry), { isComplete: true });
}
