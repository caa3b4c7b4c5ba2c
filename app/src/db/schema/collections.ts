import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Collection } from "@/types/records";

import { syncedColumns } from "./synced-columns";

export const collections = sqliteTable("collection", {
  ...syncedColumns,
  name: text().notNull(),
  kind: text().$type<Collection["kind"]>().notNull(),
  createdAt: integer().notNull(),
});

export const collectionMembers = sqliteTable(
  "collection_member",
  { ...syncedColumns, collectionId: text().notNull(), hikeId: text().notNull() },
  (table) => [
    index("collection_member_collection_index").on(table.collectionId),
    index("collection_member_hike_index").on(table.hikeId),
  ],
);
