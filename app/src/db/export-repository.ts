import type { Database } from "@/types/database";
import type { Hike } from "@/types/records";

import { IS_ARCHIVED_HIKE } from "./hike-repository";
import { hikes } from "./schema/hikes";

/** The completed hikes, oldest first. */
export function listExportableHikes(db: Database): Pick<Hike, "id" | "name" | "localDate">[] {
  const columns = { id: hikes.id, name: hikes.name, localDate: hikes.localDate };
  return db.select(columns).from(hikes).where(IS_ARCHIVED_HIKE).orderBy(hikes.localDate, hikes.startedAt).all();
}
