/** Reads and writes the records of every synced table by their type. */
import { eq, sql, type SQL } from "drizzle-orm";

import { collectionMembers, collections } from "@/db/schema/collections";
import { hikes, photos } from "@/db/schema/hikes";
import { plannedRoutes } from "@/db/schema/routes";
import { ascents, summits } from "@/db/schema/summits";
import type { SyncedTable } from "@/db/synced-records";
import type { Database } from "@/types/database";
import type { RecordEntry, RecordKey, RecordType } from "@/types/sync";

export const TABLES_BY_TYPE: Record<RecordType, SyncedTable> = {
  hike: hikes,
  photo: photos,
  route: plannedRoutes,
  collection: collections,
  collectionMember: collectionMembers,
  summit: summits,
  ascent: ascents,
};

/** A hike precedes its photos. */
export const RECORD_TYPES = Object.keys(TABLES_BY_TYPE) as RecordType[];

const UNFINISHED_HIKE_IDS = sql`(select id from ${hikes} where status <> 'completed')`;

/** Finds a record or a tombstone. */
export function findEntry(db: Database, { type, id }: RecordKey): RecordEntry | null {
  const table = TABLES_BY_TYPE[type];
  const record = db.select().from(table).where(eq(table.id, id)).get();
  return record ? ({ type, record } as RecordEntry) : null;
}

/** Writes `record` with the stamp that it has. */
export function saveEntry(db: Database, { type, record }: RecordEntry): void {
  const table = TABLES_BY_TYPE[type];
  db.insert(table).values(record).onConflictDoUpdate({ target: table.id, set: record }).run();
}

/** Excludes a recording in progress and its photos, which stay on this device. */
export function isShareable(type: RecordType): SQL | undefined {
  if (type === "hike") return eq(hikes.status, "completed");
  return type === "photo" ? sql`${photos.hikeId} not in ${UNFINISHED_HIKE_IDS}` : undefined;
}

export function listShareableKeys(db: Database): RecordKey[] {
  return RECORD_TYPES.flatMap((type) => listIds(db, type, isShareable(type)).map((id) => ({ type, id })));
}

export function listTombstoneIds(db: Database): string[] {
  return RECORD_TYPES.flatMap((type) => listIds(db, type, eq(TABLES_BY_TYPE[type].deleted, true)));
}

function listIds(db: Database, type: RecordType, condition: SQL | undefined): string[] {
  const table = TABLES_BY_TYPE[type];
  const rows = db.select({ id: table.id }).from(table).where(condition).all();
  return rows.map(({ id }) => String(id));
}
