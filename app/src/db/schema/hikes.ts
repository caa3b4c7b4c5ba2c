import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { PreviewLine } from "@/types/geo";
import type { Hike } from "@/types/records";

import { syncedColumns } from "./synced-columns";

export const hikes = sqliteTable(
  "hike",
  {
    ...syncedColumns,
    name: text().notNull(),
    status: text().$type<Hike["status"]>().notNull(),
    source: text().$type<Hike["source"]>().notNull(),
    plannedRouteId: text(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    timeZone: text().notNull(),
    localDate: text().notNull(),
    distanceM: real().notNull(),
    ascentM: real(),
    descentM: real(),
    maxEleM: real(),
    movingTimeS: integer(),
    totalTimeS: integer(),
    trackFingerprint: text(),
    notes: text().notNull(),
    previewLine: text({ mode: "json" }).$type<PreviewLine>().notNull(),
  },
  (table) => [
    // Notes and preview lines make rows large, so these two indexes hold all that totals and joins read.
    index("hike_date_index").on(
      table.localDate,
      table.startedAt,
      table.id,
      table.deleted,
      table.status,
      table.distanceM,
      table.ascentM,
      table.descentM,
      table.maxEleM,
      table.movingTimeS,
      table.totalTimeS,
    ),
    index("hike_status_index").on(table.id, table.deleted, table.status, table.localDate),
    index("hike_track_fingerprint_index").on(table.trackFingerprint),
  ],
);

/** The immutable track of a completed hike, apart from the hike so that lists never load it. */
export const tracks = sqliteTable("track", {
  hikeId: text().primaryKey(),
  encodedTrack: text().notNull(),
});

export const photos = sqliteTable(
  "photo",
  {
    ...syncedColumns,
    hikeId: text().notNull(),
    takenAt: integer(),
    lat: real(),
    lon: real(),
    caption: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index("photo_hike_index").on(table.hikeId)],
);
