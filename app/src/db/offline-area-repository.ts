import { desc, eq } from "drizzle-orm";

import type { Database } from "@/types/database";
import type { NewOfflineArea } from "@/types/offline";
import { createRandomId } from "@/utils/record/ids";

import { areaTiles, offlineAreas } from "./schema/offline";

export type AreaRow = typeof offlineAreas.$inferSelect;

/** Returns the id of the new, queued area. */
export function insertArea(db: Database, { name, bbox }: NewOfflineArea): string {
  const id = createRandomId();
  const createdAt = Date.now();
  db.insert(offlineAreas).values({ id, name, bbox, status: "queued", createdAt, requestedAt: createdAt }).run();
  return id;
}

/** The newest area comes first. */
export function listAreaRows(db: Database): AreaRow[] {
  return db.select().from(offlineAreas).orderBy(desc(offlineAreas.createdAt)).all();
}

/** The earliest request comes first. */
export function listQueuedAreaRows(db: Database): AreaRow[] {
  return db
    .select()
    .from(offlineAreas)
    .where(eq(offlineAreas.status, "queued"))
    .orderBy(offlineAreas.requestedAt)
    .all();
}

export function findAreaRow(db: Database, areaId: string): AreaRow | undefined {
  return db.select().from(offlineAreas).where(eq(offlineAreas.id, areaId)).get();
}

export function updateAreaRow(db: Database, areaId: string, changes: Partial<AreaRow>): void {
  db.update(offlineAreas).set(changes).where(eq(offlineAreas.id, areaId)).run();
}

export function deleteAreaRow(db: Database, areaId: string): void {
  db.transaction((tx) => {
    tx.delete(areaTiles).where(eq(areaTiles.areaId, areaId)).run();
    tx.delete(offlineAreas).where(eq(offlineAreas.id, areaId)).run();
  });
}
