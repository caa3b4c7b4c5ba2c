import { drizzle } from "drizzle-orm/expo-sqlite";
import {
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from "expo-sqlite";

import type { Database } from "@/types/database";

type Cursor = SQLiteExecuteSyncResult<unknown>;
type QueryResult = Pick<Cursor, "changes" | "lastInsertRowId" | "getAllSync" | "getFirstSync">;

/** The members of SQLiteStatement that Drizzle's driver calls. */
type DriverStatement = Record<"executeSync" | "executeForRawResultSync", (params: SQLiteBindParams) => QueryResult>;

export async function openExpoDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync("cairnbook.db");
  // FULL syncs the log at each commit, so that a flat battery loses no committed point.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  const client = { prepareSync: (source: string) => createFinalizingStatement(connection, source) };
  return drizzle(client as SQLiteDatabase, { casing: "snake_case" });
}

/**
 * Prepares and finalizes `source` at each execution. Neither Drizzle nor garbage collection finalizes a statement of
 * expo-sqlite, so every query would otherwise leak its native memory, bound values included.
 */
function createFinalizingStatement(connection: SQLiteDatabase, source: string): DriverStatement {
  function runQuery(openCursor: (statement: SQLiteStatement) => Cursor): QueryResult {
    const statement = connection.prepareSync(source);
    try {
      const cursor = openCursor(statement);
      const rows = cursor.getAllSync();
      const { changes, lastInsertRowId } = cursor;
      return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows.at(0) ?? null };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    executeSync: (params) => runQuery((statement) => statement.executeSync(params)),
    executeForRawResultSync: (params) => runQuery((statement) => statement.executeForRawResultSync(params)),
  };
}
