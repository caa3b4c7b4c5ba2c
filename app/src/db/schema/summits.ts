import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { syncedColumns } from "./synced-columns";

export const summits = sqliteTable("summit", {
  ...syncedColumns,
  osmId: text().notNull(),
  name: text(),
  lat: real().notNull(),
  lon: real().notNull(),
  eleM: real(),
  note: text().notNull(),
});

export const ascents = sqliteTable(
  "ascent",
  {
    ...syncedColumns,
    summitId: text().notNull(),
    hikeId: text().notNull(),
    reachedAt: integer().notNull(),
    confirmed: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [
    index("ascent_summit_index").on(table.summitId, table.deleted, table.confirmed, table.hikeId),
    index("ascent_hike_index").on(table.hikeId, table.deleted, table.confirmed, table.summitId),
  ],
);

/** Not synced: the hikes whose summits this device has detected. Detection is pending for every other hike. */
export const summitChecks = sqliteTable("summit_check", {
  hikeId: text().primaryKey(),
});
