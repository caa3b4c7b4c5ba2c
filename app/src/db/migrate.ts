import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import type { Database } from "@/types/database";

import migrationBundle from "./migrations/bundle.json";

/** Applies pending migrations in one transaction. The Expo migrator needs no file system and runs on any driver. */
export async function migrateDatabase(db: Database): Promise<void> {
  await migrate(db as ExpoSQLiteDatabase, migrationBundle);
}
