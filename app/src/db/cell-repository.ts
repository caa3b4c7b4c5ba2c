import { and, eq, lt, type SQL } from "drizzle-orm";

import type { Database } from "@/types/database";

import { cachedCells } from "./schema/cached-cells";

export type CellKey = Pick<typeof cachedCells.$inferSelect, "dataset" | "cellId">;

export interface CachedCell<Item> {
  items: Item[];
  checkedAt: number | null;
}

export function findCachedCell<Item>(db: Database, key: CellKey): CachedCell<Item> | null {
  const row = db.select().from(cachedCells).where(matchKey(key)).get();
  return row ? { items: row.items as Item[], checkedAt: row.checkedAt } : null;
}

/** The cell's `checkedAt`, without the cost of parsing its items. */
export function findCellCheckTime(db: Database, key: CellKey): number | null {
  const row = db.select({ checkedAt: cachedCells.checkedAt }).from(cachedCells).where(matchKey(key)).get();
  return row?.checkedAt ?? null;
}

export function listCellsSavedBefore(db: Database, time: number): CellKey[] {
  const { dataset, cellId, savedAt } = cachedCells;
  return db.select({ dataset, cellId }).from(cachedCells).where(lt(savedAt, time)).all();
}

export function saveCachedCell<Item>(db: Database, key: CellKey, cell: CachedCell<Item>): void {
  const values = { ...cell, savedAt: Date.now() };
  db.insert(cachedCells)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [cachedCells.dataset, cachedCells.cellId], set: values })
    .run();
}

export function deleteCachedCell(db: Database, key: CellKey): void {
  db.delete(cachedCells).where(matchKey(key)).run();
}

function matchKey({ dataset, cellId }: CellKey): SQL | undefined {
  return and(eq(cachedCells.dataset, dataset), eq(cachedCells.cellId, cellId));
}
