import type { Logger } from "drizzle-orm";
import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs, { type Database as Connection } from "sql.js";

import type { Database } from "@/types/database";

export async function openMemoryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return wrapConnection(new sqlJs.Database());
}

export function wrapConnection(connection: Connection, logger?: Logger): Database {
  return drizzle(connection, { casing: "snake_case", logger });
}
