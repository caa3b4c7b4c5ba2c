import { and, desc, eq, isNull } from "drizzle-orm";
import { NIL as NIL_ID } from "uuid";

import type { HikeAscent } from "@/types/archive";
import type { Database } from "@/types/database";
import type { Hike } from "@/types/records";
import { deriveId } from "@/utils/record/ids";
import type { DetectedSummit } from "@/utils/summit/detection";
import { getSummitId } from "@/utils/summit/summit-id";

import { IS_ARCHIVED_HIKE } from "./hike-repository";
import { hikes, tracks } from "./schema/hikes";
import { ascents, summitChecks, summits } from "./schema/summits";
import { IS_CONFIRMED_ASCENT, IS_HIKE_OF_ASCENT } from "./summit-repository";
import { deleteRecords, eraseRecords, insertDerivedRecord, isNotDeleted, saveRecord } from "./synced-records";

export const ERASED_ASCENT = { summitId: NIL_ID, reachedAt: 0, confirmed: false };

/** The hikes whose summit detection is pending, latest first. */
export function listUncheckedHikeIds(db: Database): string[] {
  return db
    .select({ id: hikes.id })
    .from(hikes)
    .innerJoin(tracks, eq(tracks.hikeId, hikes.id))
    .leftJoin(summitChecks, eq(summitChecks.hikeId, hikes.id))
    .where(and(IS_ARCHIVED_HIKE, isNull(summitChecks.hikeId)))
    .orderBy(desc(hikes.startedAt))
    .all()
    .map((hike) => hike.id);
}

export function isHikeChecked(db: Database, hikeId: string): boolean {
  return db.select().from(summitChecks).where(eq(summitChecks.hikeId, hikeId)).get() !== undefined;
}

export function markHikeChecked(db: Database, hikeId: string): void {
  db.insert(summitChecks).values({ hikeId }).onConflictDoNothing().run();
}

/** Adds the summits and ascents that are absent. A note, a confirmation or a removal stays as it is. */
export function saveDetectedSummits(
  db: Database,
  hike: Pick<Hike, "id" | "startedAt">,
  detectedSummits: DetectedSummit[],
): void {
  for (const { peak, confirmed, reachedAt } of detectedSummits) {
    const { osmId, name, lat, lon, eleM } = peak;
    const summitId = getSummitId(osmId);
    insertDerivedRecord(db, summits, { id: summitId, osmId, name, lat, lon, eleM, note: "" });
    const ascent = {
      id: deriveId("ascent", osmId, hike.id),
      summitId,
      hikeId: hike.id,
      reachedAt: Math.round(reachedAt ?? hike.startedAt),
      confirmed,
    };
    // The hike was deleted with this ascent, and a later edit on another device has brought it back.
    if (isAscentErased(db, ascent.id)) saveRecord(db, ascents, ascent);
    else insertDerivedRecord(db, ascents, ascent);
  }
}

/** The counted, suggested and removed ascents of a hike, in the order of time. */
export function listAscentsOfHike(db: Database, hikeId: string): HikeAscent[] {
  const { id, reachedAt, confirmed, deleted } = ascents;
  return db
    .select({ id, reachedAt, confirmed, deleted, summit: summits })
    .from(ascents)
    .innerJoin(summits, eq(summits.id, ascents.summitId))
    .where(eq(ascents.hikeId, hikeId))
    .orderBy(ascents.reachedAt, desc(summits.eleM))
    .all()
    .map((ascent) => ({ ...ascent, isFirst: ascent.id === findFirstAscentId(db, ascent.summit.id) }));
}

/** The hike of each suggested ascent, latest first. */
export function listSuggestionHikeIds(db: Database): string[] {
  return db
    .select({ hikeId: ascents.hikeId })
    .from(ascents)
    .innerJoin(hikes, IS_HIKE_OF_ASCENT)
    .where(and(isNotDeleted(ascents), eq(ascents.confirmed, false)))
    .orderBy(desc(ascents.reachedAt))
    .all()
    .map((ascent) => ascent.hikeId);
}

/** Makes a suggested or removed ascent count. */
export function confirmAscent(db: Database, ascentId: string): void {
  const ascent = db.select().from(ascents).where(eq(ascents.id, ascentId)).get();
  if (ascent) saveRecord(db, ascents, { ...ascent, confirmed: true });
}

/** The tombstone keeps later detection from adding the ascent again. */
export function removeAscent(db: Database, ascentId: string): void {
  deleteRecords(db, ascents, eq(ascents.id, ascentId));
}

export function eraseAscentsOfHike(db: Database, hikeId: string): void {
  eraseRecords(db, ascents, eq(ascents.hikeId, hikeId), ERASED_ASCENT);
}

/** True for an ascent that was deleted with its hike, and false for one that the user has removed. */
export function isAscentErased(db: Database, ascentId: string): boolean {
  return db.select().from(ascents).where(eq(ascents.id, ascentId)).get()?.summitId === ERASED_ASCENT.summitId;
}

function findFirstAscentId(db: Database, summitId: string): string | undefined {
  return db
    .select({ id: ascents.id })
    .from(ascents)
    .innerJoin(hikes, IS_HIKE_OF_ASCENT)
    .where(and(eq(ascents.summitId, summitId), IS_CONFIRMED_ASCENT))
    .orderBy(ascents.reachedAt, ascents.id)
    .limit(1)
    .get()?.id;
}
