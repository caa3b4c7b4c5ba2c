import { and, desc, eq, isNull } from "drizzle-orm";
import { NIL as NIL_ID } from "uuid";

import type { Database } from "@/types/database";
import type { Hike } from "@/types/records";
import { deriveId } from "@/utils/record/ids";
import type { DetectedSummit } from "@/utils/summit/detection";
import { getSummitId } from "@/utils/summit/summit-id";

import { IS_ARCHIVED_HIKE } from "./hike-repository";
import { hikes, tracks } from "./schema/hikes";
import { ascents, summitChecks, summits } from "./schema/summits";
import { eraseRecords, insertDerivedRecord } from "./synced-records";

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
    insertDerivedRecord(db, ascents, {
      id: deriveId("ascent", osmId, hike.id),
      summitId,
      hikeId: hike.id,
      reachedAt: Math.round(reachedAt ?? hike.startedAt),
      confirmed,
    });
  }
}

export function eraseAscentsOfHike(db: Database, hikeId: string): void {
  eraseRecords(db, ascents, eq(ascents.hikeId, hikeId), { summitId: NIL_ID, reachedAt: 0, confirmed: false });
}
