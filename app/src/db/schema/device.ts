import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row: the random id of this installation. */
export const device = sqliteTable("device", {
  id: text().primaryKey(),
});
