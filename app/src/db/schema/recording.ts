import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Recording } from "@/utils/recording/recording";

/** At most one row: the active recording. Not synced. */
export const recordings = sqliteTable("recording", {
  hikeId: text().primaryKey(),
  state: text({ mode: "json" }).$type<Recording>().notNull(),
});

/** The points of the active recording, in the order of `id`. */
export const recordedPoints = sqliteTable("recorded_point", {
  id: integer().primaryKey(),
  segmentIndex: integer().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  ele: real(),
  t: integer().notNull(),
});
