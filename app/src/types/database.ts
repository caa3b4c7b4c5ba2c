import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A Drizzle database or transaction on a synchronous driver. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;
