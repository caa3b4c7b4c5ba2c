import { isAscentErased } from "@/db/ascent-repository";
import { getDeviceId } from "@/db/device-repository";
import { findHike } from "@/db/hike-repository";
import { findEntry } from "@/db/sync/entry-repository";
import type { ServiceContext } from "@/services/context";
import { deleteObsoletePhotoFiles } from "@/services/photo/delete-photos";
import { publishRecordEdit } from "@/services/record-changes";
import { mergeWithAttachments } from "@/services/sync/attachments";
import type { Database } from "@/types/database";
import type { RecordEntry } from "@/types/sync";
import { getRecordKey } from "@/utils/sync/record-entries";
import { createProgressReporter } from "@/utils/task/progress";

import { readBackupRecords, readUnpackedFile, type OpenedBackup } from "./open-backup";
import { countOutcome, type RestoreSummary } from "./restore-summary";

interface RestoreOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
  /** Also restores the records that were deleted after the backup, as new edits. */
  shouldUndelete?: boolean;
}

/** Merges `backup` as sync would. If it is aborted or fails, the records that are merged so far stay. */
export async function restoreBackup(
  context: ServiceContext,
  backup: OpenedBackup,
  { signal, onProgress, shouldUndelete }: RestoreOptions,
): Promise<RestoreSummary> {
  const { db } = context;
  const reportProgress = createProgressReporter(signal, onProgress);
  const readFile = (path: string): Promise<Uint8Array | null> => readUnpackedFile(context, backup.directory + path);
  const summary: RestoreSummary = {};
  let doneCount = 0;
  try {
    for (let fileIndex = 0; fileIndex < backup.recordFileCount; fileIndex++) {
      for (const entry of await readBackupRecords(context, backup, fileIndex)) {
        await reportProgress(doneCount++ / backup.recordCount);
        const mergedEntry = shouldUndelete ? stampAfterTombstone(db, entry) : entry;
        countOutcome(db, summary, entry, await mergeWithAttachments(context, mergedEntry, readFile));
      }
    }
    return summary;
  } finally {
    await publishRecordEdit(context);
    await deleteObsoletePhotoFiles(context);
  }
}

/** Returns `entry` unchanged unless it is a record that this device has deleted. */
function stampAfterTombstone<Entry extends RecordEntry>(db: Database, entry: Entry): Entry {
  const localRecord = findEntry(db, getRecordKey(entry))?.record;
  // An ascent returns only with its hike, and as it was, so that a removal before or after the backup persists.
  const isRestorable =
    entry.type === "ascent"
      ? isAscentErased(db, entry.record.id) && findHike(db, entry.record.hikeId) !== null
      : !entry.record.deleted;
  if (!isRestorable || !localRecord?.deleted) return entry;
  const stamp = { updatedAt: Math.max(localRecord.updatedAt + 1, Date.now()), updatedBy: getDeviceId(db) };
  return { ...entry, record: { ...entry.record, ...stamp } };
}
