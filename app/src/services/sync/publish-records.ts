/**
 * Record files are never overwritten. A change goes into a new file, together with the other records of the file that
 * it supersedes. A file is deleted once it holds no current copy, so concurrent devices cannot lose each other's writes.
 */
import { RECORD_FILE_LIMITS, RECORDS_PER_TRANSACTION } from "@/constants/sync";
import { listPublishableKeys, type LocatedKey } from "@/db/sync/change-repository";
import {
  deleteIndexedFile,
  findCloudRecord,
  findLatestFileName,
  listIndexedFiles,
  listKeysOfFile,
  saveCloudRecord,
  saveIndexedFile,
} from "@/db/sync/cloud-index-repository";
import { findEntry } from "@/db/sync/entry-repository";
import type { Database } from "@/types/database";
import type { RecordEntry, RecordKey } from "@/types/sync";
import { splitIntoBatches } from "@/utils/array/arrays";
import { compareStamps } from "@/utils/sync/record-entries";
import { createRecordFileName, encodeRecordFile, getRecordFilePath } from "@/utils/sync/record-files";

import { purgeQuarantine } from "./quarantine";
import { RecordFileWriter } from "./record-file-writer";
import type { SyncSession } from "./sync-session";

export async function publishRecords(session: SyncSession): Promise<void> {
  const { db, cloud } = session;
  const changedKeys = listPublishableKeys(db);
  if (changedKeys.some((key) => key.deleted)) await purgeQuarantine(session);

  const pendingEntries = new WeakSet<RecordEntry>();
  const writer = new RecordFileWriter((entries) => writeRecordFile(session, entries, pendingEntries));
  for (const key of listKeysToWrite(db, changedKeys)) {
    await session.yieldIfDue();
    const localEntry = findEntry(db, key);
    const pendingEntry = findCloudRecord(db, key)?.pendingEntry;
    if (pendingEntry && (!localEntry || compareStamps(pendingEntry.record, localEntry.record) > 0)) {
      pendingEntries.add(pendingEntry);
      await writer.addEntry(pendingEntry);
    } else if (localEntry) {
      await writer.addEntry(localEntry);
    }
  }
  await writer.flush();

  for (const { name } of listIndexedFiles(db).filter((file) => file.currentCount === 0)) {
    await cloud.delete(getRecordFilePath(name));
    deleteIndexedFile(db, name);
  }
}

/** The changed records, and the current records of each file that is to be replaced. */
function listKeysToWrite(db: Database, changedKeys: LocatedKey[]): RecordKey[] {
  const changedFileNames = new Set(changedKeys.map((key) => key.fileName));
  const replacedFiles = listIndexedFiles(db).filter(
    ({ name, sizeBytes, recordCount, currentCount }) =>
      changedFileNames.has(name) ||
      currentCount < recordCount ||
      (changedKeys.length > 0 && sizeBytes < RECORD_FILE_LIMITS.minSizeBytes),
  );
  const newKeys = changedKeys.filter((key) => key.fileName === null);
  return [...replacedFiles.flatMap((file) => listKeysOfFile(db, file.name)), ...newKeys];
}

/** Indexes the stamps that were written, so a record that the user edits during the upload stays unpublished. */
async function writeRecordFile(
  { db, cloud, yieldIfDue }: SyncSession,
  entries: RecordEntry[],
  pendingEntries: WeakSet<RecordEntry>,
): Promise<void> {
  const name = createRecordFileName(findLatestFileName(db));
  const bytes = encodeRecordFile(entries);
  await cloud.write(getRecordFilePath(name), bytes);
  for (const batch of splitIntoBatches(entries, RECORDS_PER_TRANSACTION)) {
    await yieldIfDue();
    db.transaction((tx) => batch.forEach((entry) => saveCloudRecord(tx, entry, name, pendingEntries.has(entry))));
  }
  saveIndexedFile(db, { name, sizeBytes: bytes.length, recordCount: entries.length });
}
