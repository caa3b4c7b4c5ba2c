/** Maintains the index of the cloud. */
import { and, count, desc, eq, getTableColumns, isNotNull, max, notInArray, sql, type SQL } from "drizzle-orm";

import { cloudAttachments, cloudFiles, cloudRecords } from "@/db/schema/sync";
import type { Database } from "@/types/database";
import type { RecordEntry, RecordKey } from "@/types/sync";

type CloudRecord = typeof cloudRecords.$inferSelect;

type IndexedFile = typeof cloudFiles.$inferSelect & {
  /** How many of its records no other file supersedes. */
  currentCount: number;
};

const KEY_COLUMNS = { type: cloudRecords.type, id: cloudRecords.id };

export function listIndexedFiles(db: Database): IndexedFile[] {
  return db
    .select({ ...getTableColumns(cloudFiles), currentCount: count(cloudRecords.fileName) })
    .from(cloudFiles)
    .leftJoin(cloudRecords, eq(cloudRecords.fileName, cloudFiles.name))
    .groupBy(cloudFiles.name)
    .all();
}

export function findLatestFileName(db: Database): string | null {
  const [{ name }] = db
    .select({ name: max(cloudFiles.name) })
    .from(cloudFiles)
    .all();
  return name;
}

export function saveIndexedFile(db: Database, file: typeof cloudFiles.$inferInsert): void {
  db.insert(cloudFiles).values(file).run();
}

export function deleteIndexedFile(db: Database, fileName: string): void {
  db.delete(cloudFiles).where(eq(cloudFiles.name, fileName)).run();
}

/** Drops the records whose file is not indexed. Their attachments no longer count as uploaded. */
export function pruneCloudRecords(db: Database): void {
  const hasNoFile = notInArray(cloudRecords.fileName, db.select({ name: cloudFiles.name }).from(cloudFiles));
  const keyQuery = db.select(KEY_COLUMNS).from(cloudRecords).where(hasNoFile);
  db.transaction((tx) => {
    tx.update(cloudAttachments)
      .set({ isComplete: false })
      .where(sql`(${cloudAttachments.type}, ${cloudAttachments.id}) in ${keyQuery}`)
      .run();
    tx.delete(cloudRecords).where(hasNoFile).run();
  });
}

export function resetCloudIndex(db: Database): void {
  db.transaction((tx) => {
    tx.delete(cloudFiles).run();
    tx.delete(cloudRecords).run();
    tx.update(cloudAttachments).set({ isComplete: false }).run();
  });
}

export function findCloudRecord(db: Database, key: RecordKey): CloudRecord | null {
  return db.select().from(cloudRecords).where(hasKey(cloudRecords, key)).get() ?? null;
}

/** Makes the copy of `entry` in `fileName` the current one. */
export function saveCloudRecord(db: Database, entry: RecordEntry, fileName: string, isPending: boolean): void {
  const { id, updatedAt, updatedBy } = entry.record;
  const copy = { fileName, updatedAt, updatedBy, pendingEntry: isPending ? entry : null };
  db.insert(cloudRecords)
    .values({ type: entry.type, id, ...copy })
    .onConflictDoUpdate({ target: [cloudRecords.type, cloudRecords.id], set: copy })
    .run();
}

export function listKeysOfFile(db: Database, fileName: string): RecordKey[] {
  return db.select(KEY_COLUMNS).from(cloudRecords).where(eq(cloudRecords.fileName, fileName)).all();
}

/** The latest edits first. */
export function listPendingKeys(db: Database): RecordKey[] {
  return db
    .select(KEY_COLUMNS)
    .from(cloudRecords)
    .where(isNotNull(cloudRecords.pendingEntry))
    .orderBy(desc(cloudRecords.updatedAt))
    .all();
}

export function clearPendingEntry(db: Database, key: RecordKey): void {
  db.update(cloudRecords).set({ pendingEntry: null }).where(hasKey(cloudRecords, key)).run();
}

export function saveAttachmentState(db: Database, { type, id }: RecordKey, state: { isComplete: boolean }): void {
  db.insert(cloudAttachments)
    .values({ type, id, ...state })
    .onConflictDoUpdate({ target: [cloudAttachments.type, cloudAttachments.id], set: state })
    .run();
}

/** Unlike `saveAttachmentState`, it adds no row. */
export function invalidateAttachmentState(db: Database, key: RecordKey): void {
  db.update(cloudAttachments).set({ isComplete: false }).where(hasKey(cloudAttachments, key)).run();
}

export function deleteAttachmentState(db: Database, key: RecordKey): void {
  db.delete(cloudAttachments).where(hasKey(cloudAttachments, key)).run();
}

function hasKey(table: typeof cloudRecords | typeof cloudAttachments, { type, id }: RecordKey): SQL | undefined {
  return and(eq(table.type, type), eq(table.id, id));
}
