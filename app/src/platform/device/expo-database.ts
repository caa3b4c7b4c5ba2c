import { drizzle } from "drizzle-orm/expo-sqlite";
import { openDatabaseAsync } from "expo-sqlite";

import type { Database } from "@/types/database";

export async function openExpoDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync("cairnbook.db");
  // FULL syncs the log at each commit, so that a flat battery loses no committed point.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  return drizzle(connection, { casing: "snake_case" });
}
