import { findEntry, listShareableKeys } from "@/db/sync/entry-repository";
import type { ServiceContext } from "@/services/context";
import { deleteTemporaryDirectory, getTemporaryDirectory } from "@/services/files/temporary-files";
import { readLocalAttachments } from "@/services/sync/attachments";
import { RecordFileWriter } from "@/services/sync/record-file-writer";
import { getToday } from "@/utils/date/local-date";
import { createRandomId } from "@/utils/record/ids";
import { PHOTO_DIRECTORY } from "@/utils/record/photo-paths";
import { encodeJsonFile } from "@/utils/sync/json-file";
import { encodeRecordFile } from "@/utils/sync/record-files";
import { createProgressReporter, scaleProgress, type ProgressReporter } from "@/utils/task/progress";

import { BackupError, getBackupRecordPath, MANIFEST_NAME, type BackupManifest } from "./backup-format";

/** The share of the progress that writing the files takes; compressing them takes the rest. */
const WRITING_SHARE = 0.6;

export interface CreatedBackup {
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
  const taskId = createRandomId();
  const contentDirectory = `${getTemporaryDirectory(taskId)}/content`;
  const zipPath = `${getTemporaryDirectory(taskId)}/Cairnbook-Backup-${getToday()}.zip`;
  try {
    const reportProgress = scaleProgress(createProgressReporter(signal, onProgress), 0, WRITING_SHARE);
    const incompleteCount = await writeContent(context, contentDirectory, reportProgress);
    await context.platform.zip.createZip(contentDirectory, zipPath, {
      signal,
      onProgress: (fraction) => onProgress(WRITING_SHARE + fraction * (1 - WRITING_SHARE)),
    });
    await context.platform.cache.deleteDirectory(contentDirectory);
    return { zipPath, incompleteCount };
  } catch (error) {
    await deleteTemporaryDirectory(context, taskId);
    throw error;
  }
}

/** The cache holds each photo twice: as a copy, and in the zip. */
async function checkFreeSpace({ platform: { documents, cache } }: ServiceContext): Promise<void> {
  const photoBytes = (await documents.listFiles(PHOTO_DIRECTORY)).reduce((sum, file) => sum + file.sizeBytes, 0);
  if (2 * photoBytes > (await cache.getFreeBytes())) throw new BackupError("noSpace");
}

/** Returns the number of records without their attachments. */
async function writeContent(
  context: ServiceContext,
  directory: string,
  reportProgress: ProgressReporter,
): Promise<number> {
  const { db, platform } = context;
  const writeFile = (path: string, bytes: Uint8Array): Promise<void> =>
    platform.cache.writeFile(`${directory}/${path}`, bytes);
  const keys = listShareableKeys(db);
  const manifest: BackupManifest = { createdAt: Date.now(), recordFileCount: 0, recordCount: keys.length };
  const writer = new RecordFileWriter((entries) =>
    writeFile(getBackupRecordPath(manifest.recordFileCount++), encodeRecordFile(entries)),
  );

  let incompleteCount = 0;
  for (const [index, key] of keys.entries()) {
    await reportProgress(index / keys.length);
    const entry = findEntry(db, key);
    if (!entry) continue;
    const attachments = entry.record.deleted ? [] : await readLocalAttachments(context, key);
    if (!attachments) incompleteCount++;
    for (const { path, bytes } of attachments ?? []) await writeFile(path, bytes);
    await writer.addEntry(entry);
  }
  await writer.flush();
  await writeFile(MANIFEST_NAME, encodeJsonFile(JSON.stringify(manifest)));
  return incompleteCount;
}
