import { findEntry, listShareableKeys } from "@/db/sync/entry-repository";
import type { ServiceContext } from "@/services/context";
import { packZip, type ZipWriter } from "@/services/files/pack-zip";
import { readLocalAttachments } from "@/services/sync/attachments";
import { RecordFileWriter } from "@/services/sync/record-file-writer";
import { sumValues } from "@/utils/array/arrays";
import { PHOTO_DIRECTORY } from "@/utils/record/photo-paths";
import { encodeJsonFile } from "@/utils/sync/json-file";
import { encodeRecordFile } from "@/utils/sync/record-files";

import { BackupError, getBackupRecordPath, MANIFEST_NAME, type BackupManifest } from "./backup-format";

interface CreatedBackup {
  /** In the cache. */
  zipPath: string;
  /** Hikes and photos whose attachments this device lacks. */
  incompleteCount: number;
}

/** Writes every record, track and photo to a zip, one at a time. Rejects if `signal` is aborted. */
export async function createBackup(
  context: ServiceContext,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<CreatedBackup> {
  await checkFreeSpace(context);
  let incompleteCount = 0;
  const zipPath = await packZip(context, { label: "Backup", signal, onProgress }, async (zipWriter) => {
    incompleteCount = await writeContent(context, zipWriter);
  });
  return { zipPath, incompleteCount };
}

/** The cache holds each photo twice: as a copy, and in the zip. */
async function checkFreeSpace({ platform: { documents, cache } }: ServiceContext): Promise<void> {
  const photoBytes = sumValues(await documents.listFiles(PHOTO_DIRECTORY), (file) => file.sizeBytes);
  if (2 * photoBytes > (await cache.getFreeBytes())) throw new BackupError("noSpace");
}

/** Returns the number of records without their attachments. */
async function writeContent(context: ServiceContext, { writeEntry, reportProgress }: ZipWriter): Promise<number> {
  const { db } = context;
  const keys = listShareableKeys(db);
  const manifest: BackupManifest = { createdAt: Date.now(), recordFileCount: 0, recordCount: keys.length };
  const writer = new RecordFileWriter((entries) =>
    writeEntry(getBackupRecordPath(manifest.recordFileCount++), encodeRecordFile(entries)),
  );

  let incompleteCount = 0;
  for (const [index, key] of keys.entries()) {
    await reportProgress(index / keys.length);
    const entry = findEntry(db, key);
    if (!entry) continue;
    const attachments = entry.record.deleted ? [] : await readLocalAttachments(context, key);
    if (!attachments) incompleteCount++;
    for (const { path, bytes } of attachments ?? []) await writeEntry(path, bytes);
    await writer.addEntry(entry);
  }
  await writer.flush();
  await writeEntry(MANIFEST_NAME, encodeJsonFile(JSON.stringify(manifest)));
  return incompleteCount;
}
