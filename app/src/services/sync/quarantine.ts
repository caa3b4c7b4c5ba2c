/** An unreadable record file is kept for a repair by hand, unless it names a record that the user has deleted. */
import { listTombstoneIds } from "@/db/sync/entry-repository";
import type { Database } from "@/types/database";
import { getRecordFilePath, isRecordFileName, listMentionedIds } from "@/utils/sync/record-files";

import type { SyncSession } from "./sync-session";

const QUARANTINE_DIRECTORY = "damaged";

export async function quarantineFile({ db, cloud }: SyncSession, name: string, bytes: Uint8Array): Promise<void> {
  if (!mentionsDeletedRecord(db, bytes)) await cloud.write(`${QUARANTINE_DIRECTORY}/${name}`, bytes);
  await cloud.delete(getRecordFilePath(name));
}

export async function purgeQuarantine({ db, cloud }: SyncSession): Promise<void> {
  for (const { name } of await cloud.list(QUARANTINE_DIRECTORY)) {
    const path = `${QUARANTINE_DIRECTORY}/${name}`;
    const bytes = isRecordFileName(name) ? await cloud.read(path) : null;
    if (bytes && mentionsDeletedRecord(db, bytes)) await cloud.delete(path);
  }
}

function mentionsDeletedRecord(db: Database, bytes: Uint8Array): boolean {
  const mentionedIds = new Set(listMentionedIds(bytes));
  return listTombstoneIds(db).some((id) => mentionedIds.has(id));
}
