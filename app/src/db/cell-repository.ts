import { and, eq } from "drizzle-orm";

import type { Database } from "@/types/database";

import { cachedCells } from "./schema/cached-cells";

export type CellKey = Pick<typeof cachedCells.$inferSelect, "dataset" | "cellId">;

export interface CachedCell<Item> {
  items: Item[];
  checkedAt: number | null;
}

export function findCachedCell<Item>(db: Database, { dataset, cellId }: CellKey): CachedCell<Item> | null {
  const condition = and(eq(cachedCells.dataset, dataset), eq(cachedCells.cellId, cellId));
  const row = db.select().from(cachedCells).where(condition).get();
  return row ? { items: row.items as Item[], checkedAt: row.checkedAt } : null;
}

export function saveCachedCell<Item>(db: Database, key: CellKey, cell: CachedCell<Item>): void {
  db.insert(cachedCells)
    .values({ ...key, ...cell })
    .onConflictDoUpdate({ target: [cachedCells.dataset, cachedCells.cellId], set: cell })
    .run();
}
