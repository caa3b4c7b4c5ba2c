/** Every local write to a synced table goes through these functions, which stamp it for last-writer-wins. */
import { and, eq, lt, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "@/types/database";
import type { Unstamped } from "@/types/records";

import { getDeviceId } from "./device-repository";

export type SyncedTable = SQLiteTable & Record<"id" | "updatedAt" | "updatedBy" | "deleted", SQLiteColumn>;

/** Inserts `record`, or replaces the record or tombstone that has its id. */
export function saveRecord<Table extends SyncedTable>(
  db: Database,
  table: Table,
  record: Unstamped<Table["$inferInsert"]>,
): void {
  const changes = { ...record, ...createStamp(db, table), deleted: false };
  db.insert<SyncedTable>(table)
    .values({ ...changes, updatedAt: Date.now() })
    .onConflictDoUpdate({ target: table.id, set: changes })
    .run();
}

/**
 * Inserts a record that the app derived by itself, unless its id exists as a record or tombstone. Its `updatedAt` is 0,
 * so that any edit by the user, on any device, wins over it.
 */
export function insertDerivedRecord<Table extends SyncedTable>(
  db: Database,
  table: Table,
  record: Unstamped<Table["$inferInsert"]>,
): void {
  db.insert<SyncedTable>(table)
    .values({ ...record, updatedAt: 0, updatedBy: getDeviceId(db), deleted: false })
    .onConflictDoNothing()
    .run();
}

/** Changes the records that match `condition`; tombstones stay as they are. */
export function updateRecords<Table extends SyncedTable>(
  db: Database,
  table: Table,
  condition: SQL,
  changes: Partial<Unstamped<Table["$inferInsert"]>>,
): void {
  applyChanges(db, table, condition, changes);
}

/** Turns the records that match `condition` into tombstones. */
export function deleteRecords(db: Database, table: SyncedTable, condition: SQL): void {
  applyChanges(db, table, condition, { deleted: true });
}

/** Turns the records and tombstones that match `condition` into tombstones with `blankValues` for their content. */
export function eraseRecords<Table extends SyncedTable>(
  db: Database,
  table: Table,
  condition: SQL,
  blankValues: Partial<Unstamped<Table["$inferInsert"]>>,
): void {
  db.update<SyncedTable>(table)
    .set({ ...blankValues, ...createStamp(db, table), deleted: true })
    .where(condition)
    .run();
}

/** Raises the `updatedAt` of a record or tombstone to `minUpdatedAt`, unless it is that late already. */
export function advanceStamp(db: Database, table: SyncedTable, id: string, minUpdatedAt: number): void {
  db.update(table)
    .set({ updatedAt: minUpdatedAt, updatedBy: getDeviceId(db) })
    .where(and(eq(table.id, id), lt(table.updatedAt, minUpdatedAt)))
    .run();
}

export function isNotDeleted(table: SyncedTable): SQL {
  return eq(table.deleted, false);
}

function applyChanges(db: Database, table: SyncedTable, condition: SQL, changes: object): void {
  db.update(table)
    .set({ ...changes, ...createStamp(db, table) })
    .where(and(condition, isNotDeleted(table)))
    .run();
}

/** `updatedAt` exceeds its previous value even when the clock is behind. */
function createStamp(db: Database, table: SyncedTable): { updatedAt: SQL; updatedBy: string } {
  return { updatedAt: sql`max(${table.updatedAt} + 1, ${Date.now()})`, updatedBy: getDeviceId(db) };
}
