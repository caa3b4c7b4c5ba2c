import { integer, text } from "drizzle-orm/sqlite-core";

/** The columns of a `SyncedRecord`. Tables have no foreign keys, since sync may deliver a child before its parent. */
export const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  updatedBy: text().notNull(),
  deleted: integer({ mode: "boolean" }).notNull(),
};
