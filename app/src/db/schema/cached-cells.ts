import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The zones or POIs of one grid cell. */
export const cachedCells = sqliteTable(
  "cached_cell",
  {
    dataset: text({ enum: ["zones", "pois"] }).notNull(),
    cellId: text().notNull(),
    /** When `items` was last known to be complete; null if it never was. */
    checkedAt: integer(),
    savedAt: integer().notNull(),
    items: text({ mode: "json" }).$type<unknown[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.dataset, table.cellId] })],
);
