import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { BoundingBox } from "@/types/geo";
import type { DownloadFailure } from "@/types/offline";

export const offlineAreas = sqliteTable("offline_area", {
  id: text().primaryKey(),
  name: text().notNull(),
  bbox: text({ mode: "json" }).$type<BoundingBox>().notNull(),
  /** "downloading" and "stale" are derived, so that neither a restart nor the passing of time needs a write. */
  status: text({ enum: ["queued", "ready", "failed"] }).notNull(),
  failure: text().$type<DownloadFailure>(),
  createdAt: integer().notNull(),
  /** When the user last asked for a download or an update. It orders the queue. */
  requestedAt: integer().notNull(),
  downloadedAt: integer(),
  /** The data version of the staged tiles; null without an unfinished download. */
  stagedVersion: integer(),
  /** All tiles are staged and recorded, and only their files remain to be moved. */
  isInstalling: integer({ mode: "boolean" }).notNull().default(false),
});

export const tiles = sqliteTable("tile", {
  key: text().primaryKey(),
  /** 0 for an empty tile, which has no file. */
  sizeBytes: integer().notNull(),
  /** The time of the server's last import before the download. */
  dataVersion: integer().notNull(),
});

/** The tiles that an area needs, whether or not they are stored yet. */
export const areaTiles = sqliteTable("area_tile", { areaId: text().notNull(), tileKey: text().notNull() }, (table) => [
  primaryKey({ columns: [table.areaId, table.tileKey] }),
  index("area_tile_tile_key").on(table.tileKey),
]);
