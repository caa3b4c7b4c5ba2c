/** Finds the records that still have content although their hike is deleted. */
import { and, eq, isNotNull, ne, sql } from "drizzle-orm";

import { ERASED_ASCENT } from "@/db/ascent-repository";
import { hikes } from "@/db/schema/hikes";
import { ascents } from "@/db/schema/summits";
import { cloudRecords } from "@/db/schema/sync";
import type { Database } from "@/types/database";
import type { Hike, Photo } from "@/types/records";

const PENDING_HIKE_IDS = sql`(select id from ${cloudRecords} where type = 'hike' and pending_entry is not null)`;

/** Excludes a tombstone that has lost against an edit whose track is still to be downloaded. */
const IS_DELETED_HIKE = and(eq(hikes.deleted, true), sql`${hikes.id} not in ${PENDING_HIKE_IDS}`);

/** These photos are in the cloud only. `hike` is the tombstone. */
export function listOrphanedPhotos(db: Database): { photo: Photo; hike: Hike }[] {
  const { type, pendingEntry } = cloudRecords;
  return db
    .select({ entry: pendingEntry, hike: hikes })
    .from(cloudRecords)
    .innerJoin(hikes, eq(hikes.id, sql`json_extract(${pendingEntry}, '$.record.hikeId')`))
    .where(and(eq(type, "photo"), isNotNull(pendingEntry), IS_DELETED_HIKE))
    .all()
    .flatMap(({ entry, hike }) => (entry?.type === "photo" ? { photo: entry.record, hike } : []));
}

export function listHikeIdsOfOrphanedAscents(db: Database): string[] {
  return db
    .selectDistinct({ id: hikes.id })
    .from(hikes)
    .innerJoin(ascents, eq(ascents.hikeId, hikes.id))
    .where(and(IS_DELETED_HIKE, ne(ascents.summitId, ERASED_ASCENT.summitId)))
    .all()
    .map((hike) => hike.id);
}
