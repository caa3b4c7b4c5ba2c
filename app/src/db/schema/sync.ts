/** Not synced: this device's index of the cloud. Emptying it loses no data, since the next sync rebuilds it. */
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { RecordEntry, RecordType } from "@/types/sync";

const keyColumns = { type: text().$type<RecordType>().notNull(), id: text().notNull() };

/** The record files that this device has read or written. */
export const cloudFiles = sqliteTable("cloud_file", {
  name: text().primaryKey(),
  sizeBytes: integer().notNull(),
  recordCount: integer().notNull(),
});

/** The current copy of each record in the cloud: the one with the latest stamp, and then the greatest file name. */
export const cloudRecords = sqliteTable(
  "cloud_record",
  {
    ...keyColumns,
    fileName: text().notNull(),
    updatedAt: integer().notNull(),
    updatedBy: text().notNull(),
    /** The copy itself, while it waits for its attachments or its hike. */
    pendingEntry: text({ mode: "json" }).$type<RecordEntry>(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] }), index("cloud_record_file_index").on(table.fileName)],
);

/** The records of which the cloud may hold attachments. */
export const cloudAttachments = sqliteTable(
  "cloud_attachment",
  { ...keyColumns, isComplete: integer({ mode: "boolean" }).notNull() },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);
