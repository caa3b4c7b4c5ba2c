import { eq, inArray, notExists, sql, sum } from "drizzle-orm";

import type { Database } from "@/types/database";
import { splitIntoBatches } from "@/utils/array/arrays";

import { areaTiles, tiles } from "./schema/offline";

type TileRow = typeof tiles.$inferSelect;

/** Keeps a statement below SQLite's limit on parameters. */
const ROWS_PER_INSERT = 1000;

export function listTileRows(db: Database): TileRow[] {
  return db.select().from(tiles).all();
}

export function saveTileRows(db: Database, rows: TileRow[]): void {
  const set = { sizeBytes: sql`excluded.size_bytes`, dataVersion: sql`excluded.data_version` };
  for (const batch of splitIntoBatches(rows, ROWS_PER_INSERT)) {
    db.insert(tiles).values(batch).onConflictDoUpdate({ target: tiles.key, set }).run();
  }
}

export function deleteTileRows(db: Database, tileKeys: string[]): void {
  db.delete(tiles).where(inArray(tiles.key, tileKeys)).run();
}

export function addTileReferences(db: Database, areaId: string, tileKeys: string[]): void {
  const references = tileKeys.map((tileKey) => ({ areaId, tileKey }));
  for (const batch of splitIntoBatches(references, ROWS_PER_INSERT)) {
    db.insert(areaTiles).values(batch).onConflictDoNothing().run();
  }
}

export function listUnreferencedTileKeys(db: Database, maxCount: number): string[] {
  const references = db.select().from(areaTiles).where(eq(areaTiles.tileKey, tiles.key));
  const rows = db.select({ key: tiles.key }).from(tiles).where(notExists(references)).limit(maxCount).all();
  return rows.map(({ key }) => key);
}

/** The bytes of each area's stored tiles, by area id. */
export function sumTileSizesByArea(db: Database): Map<string, number> {
  const rows = db
    .select({ areaId: areaTiles.areaId, sizeBytes: sum(tiles.sizeBytes).mapWith(Number) })
    .from(areaTiles)
    .innerJoin(tiles, eq(tiles.key, areaTiles.tileKey))
    .groupBy(areaTiles.areaId)
    .all();
  return new Map(rows.map(({ areaId, sizeBytes }) => [areaId, sizeBytes]));
}

export function sumTileSizes(db: Database): number {
  const sizeBytes = sum(tiles.sizeBytes).mapWith(Number);
  return db.select({ sizeBytes }).from(tiles).get()?.sizeBytes ?? 0;
}
