import { and, count, desc, eq, getTableColumns, sql } from "drizzle-orm";

import type { LoggedSummit, SummitAscent, YearCount } from "@/types/archive";
import type { Database } from "@/types/database";
import type { IsoDate, Photo, Summit } from "@/types/records";

import { HIKE_YEAR, IS_ARCHIVED_HIKE } from "./hike-repository";
import { hikes, photos } from "./schema/hikes";
import { ascents, summits } from "./schema/summits";
import { isNotDeleted, updateRecords } from "./synced-records";

export const IS_CONFIRMED_ASCENT = and(isNotDeleted(ascents), eq(ascents.confirmed, true));

/** Joins `hikes` to `ascents`, and so leaves out the ascents of deleted or missing hikes. */
export const IS_HIKE_OF_ASCENT = and(eq(hikes.id, ascents.hikeId), IS_ARCHIVED_HIKE);

export function findSummit(db: Database, summitId: string): Summit | null {
  return db.select().from(summits).where(eq(summits.id, summitId)).get() ?? null;
}

export function updateSummitNote(db: Database, summitId: string, note: string): void {
  updateRecords(db, summits, eq(summits.id, summitId), { note });
}

export function listClimbedOsmIds(db: Database): string[] {
  return db
    .selectDistinct({ osmId: summits.osmId })
    .from(ascents)
    .innerJoin(hikes, IS_HIKE_OF_ASCENT)
    .innerJoin(summits, eq(summits.id, ascents.summitId))
    .where(IS_CONFIRMED_ASCENT)
    .orderBy(summits.osmId)
    .all()
    .map((summit) => summit.osmId);
}

/** Highest first. */
export function listLoggedSummits(db: Database): LoggedSummit[] {
  const { id, name, eleM } = summits;
  return db
    .select({ id, name, eleM, ascentCount: count(), lastDate: sql<IsoDate>`max(${hikes.localDate})` })
    .from(ascents)
    .innerJoin(hikes, IS_HIKE_OF_ASCENT)
    .innerJoin(summits, eq(summits.id, ascents.summitId))
    .where(IS_CONFIRMED_ASCENT)
    .groupBy(ascents.summitId)
    .orderBy(desc(summits.eleM))
    .all();
}

/** By the local date of each hike, earliest year first. */
export function countAscentsByYear(db: Database): YearCount[] {
  return db
    .select({ year: HIKE_YEAR, count: count() })
    .from(ascents)
    .innerJoin(hikes, IS_HIKE_OF_ASCENT)
    .where(IS_CONFIRMED_ASCENT)
    .groupBy(HIKE_YEAR)
    .orderBy(HIKE_YEAR)
    .all();
}

/** The counted ascents, latest first. */
export function listAscentsOfSummit(db: Database, summitId: string): SummitAscent[] {
  return db
    .select({ id: ascents.id, reachedAt: ascents.reachedAt, hike: hikes })
    .from(ascents)
    .innerJoin(hikes, IS_HIKE_OF_ASCENT)
    .where(and(eq(ascents.summitId, summitId), IS_CONFIRMED_ASCENT))
    .orderBy(desc(ascents.reachedAt), desc(ascents.id))
    .all();
}

/** The photos of the hikes that reached the summit. Those taken closest to the time on the summit come first. */
export function listPhotosOfSummit(db: Database, summitId: string): Photo[] {
  return db
    .select(getTableColumns(photos))
    .from(ascents)
    .innerJoin(hikes, IS_HIKE_OF_ASCENT)
    .innerJoin(photos, and(eq(photos.hikeId, hikes.id), isNotDeleted(photos)))
    .where(and(eq(ascents.summitId, summitId), IS_CONFIRMED_ASCENT))
    .orderBy(sql`abs(${photos.takenAt} - ${ascents.reachedAt}) nulls last`, photos.createdAt)
    .all();
}
