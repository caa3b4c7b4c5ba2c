import type { ExternalFile } from "@/platform/external-files";
import type { ServiceContext } from "@/services/context";
import { deleteTemporaryDirectory, getTemporaryDirectory } from "@/services/files/temporary-files";
import { unpackZip, ZipError } from "@/services/files/unpack-zip";
import type { RecordEntry } from "@/types/sync";
import { getFileName } from "@/utils/files/file-names";
import { createRandomId } from "@/utils/record/ids";
import { decodeJsonFile, NewerFormatError } from "@/utils/sync/json-file";
import { decodeRecordFile } from "@/utils/sync/record-files";
import { createProgressReporter } from "@/utils/task/progress";

import { BackupError, getBackupRecordPath, MANIFEST_NAME, manifestSchema, type BackupManifest } from "./backup-format";

/** The share of the progress that unpacking takes; validating takes the rest. */
const UNPACKING_SHARE = 0.8;

export interface OpenedBackup extends BackupManifest {
  taskId: string;
  /** The cache directory that holds the manifest, with a trailing slash. */
  directory: string;
}

/**
 * Unpacks `file` into the cache and validates its manifest and record files; changes no record. Throws BackupError.
 * The caller calls `closeBackup` on the result.
 */
export async function openBackup(
  context: ServiceContext,
  file: ExternalFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<OpenedBackup> {
  const taskId = createRandomId();
  const zipPath = `${getTemporaryDirectory(taskId)}/backup.zip`;
  const outputDirectory = `${getTemporaryDirectory(taskId)}/content`;
  try {
    await file.copyToCache(zipPath);
    const directory = `${outputDirectory}/${await findContentPrefix(context, zipPath)}`;
    await unpackZip(context, zipPath, outputDirectory, {
      // A backup is limited by the free space alone.
      maxUnpackedBytes: Infinity,
      signal,
      onProgress: (fraction) => onProgress(fraction * UNPACKING_SHARE),
    });
    await context.platform.cache.deleteFile(zipPath);

    const backup = { ...(await readManifest(context, directory)), taskId, directory };
    const reportProgress = createProgressReporter(signal, onProgress);
    for (let fileIndex = 0; fileIndex < backup.recordFileCount; fileIndex++) {
      await reportProgress(UNPACKING_SHARE + (fileIndex / backup.recordFileCount) * (1 - UNPACKING_SHARE));
      await readBackupRecords(context, backup, fileIndex);
    }
    return backup;
  } catch (error) {
    await deleteTemporaryDirectory(context, taskId);
    throw convertError(error);
  }
}

export function closeBackup(context: ServiceContext, backup: OpenedBackup): Promise<void> {
  return deleteTemporaryDirectory(context, backup.taskId);
}

export async function readBackupRecords(
  context: ServiceContext,
  { directory }: OpenedBackup,
  fileIndex: number,
): Promise<RecordEntry[]> {
  const bytes = await readUnpackedFile(context, directory + getBackupRecordPath(fileIndex));
  const entries = bytes && decodeRecordFile(bytes);
  if (!entries) throw new BackupError("damagedBackup");
  return entries;
}

export async function readUnpackedFile(
  { platform: { cache } }: ServiceContext,
  path: string,
): Promise<Uint8Array | null> {
  return (await cache.hasFile(path)) ? cache.readBytes(path) : null;
}

/** Empty, unless the user has unpacked the backup and zipped its directory again. */
async function findContentPrefix({ platform }: ServiceContext, zipPath: string): Promise<string> {
  const entries = await platform.zip.listEntries(zipPath).catch(() => []);
  const manifestEntry = entries.find((entry) => getFileName(entry.path) === MANIFEST_NAME);
  if (!manifestEntry) throw new BackupError("notBackup");
  return manifestEntry.path.slice(0, -MANIFEST_NAME.length);
}

async function readManifest(context: ServiceContext, directory: string): Promise<BackupManifest> {
  const bytes = await readUnpackedFile(context, directory + MANIFEST_NAME);
  const manifest = bytes && decodeJsonFile(bytes, manifestSchema);
  if (!manifest) throw new BackupError("damagedBackup");
  return manifest;
}

function convertError(cause: unknown): unknown {
  if (cause instanceof NewerFormatError) return new BackupError("newerFormat", { cause });
  if (!(cause instanceof ZipError)) return cause;
  return new BackupError(cause.code === "noSpace" ? "noSpace" : "damagedBackup", { cause });
}
