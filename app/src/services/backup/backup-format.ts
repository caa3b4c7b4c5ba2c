import { z } from "zod";

import { getRecordFilePath } from "@/utils/sync/record-files";

export const MANIFEST_NAME = "cairnbook-backup.json";

export const manifestSchema = z.object({
  createdAt: z.int(),
  recordFileCount: z.int().min(0),
  recordCount: z.int().min(0),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

export type BackupErrorCode = "notBackup" | "damagedBackup" | "newerFormat" | "noSpace";

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, options?: ErrorOptions) {
    super(`The backup was rejected with code ${code}.`, options);
    this.code = code;
  }
}

export function getBackupRecordPath(fileIndex: number): string {
  return getRecordFilePath(`${fileIndex}.json`);
}
