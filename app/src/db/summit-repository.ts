import { and, eq } from "drizzle-orm";

import type { Database } from "@/types/database";

import { IS_ARCHIVED_HIKE } from "./hike-repository";
import { hikes } from "./schema/hikes";
import { ascents, summits } from "./schema/summits";
import { isNotDeleted } from "./synced-records";

/** The condition for the ascents that count. The query must join `hikes`. */
const IS_COUNTED_ASCENT = and(isNotDeleted(ascents), eq(ascents.confirmed, true), IS_ARCHIVED_HIKE);

export function listClimbedOsmIds(db: Database): string[] {
  return db
    .selectDistinct({ osmId: summits.osmId })
    .from(ascents)
    .innerJoin(hikes, eq(hikes.id, ascents.hikeId))
    .innerJoin(summits, eq(summits.id, ascents.summitId))
    .where(IS_COUNTED_ASCENT)
    .orderBy(summits.osmId)
    .all()
    .map((summit) => summit.osmId);
}
