import { createStore, get, set } from "idb-keyval";
import initSqlJs from "sql.js";

import type { Database } from "@/types/database";

import { wrapConnection } from "../stand-ins/sql-js-database";

const SAVE_DELAY_MS = 150;
const FILE_KEY = "cairnbook.db";

/** A sql.js database that is copied to IndexedDB shortly after each write, so that it survives a reload. */
export class BrowserDatabase {
  /** Resolves when every write so far is in IndexedDB. */
  pendingSave: Promise<void> = Promise.resolve();
  private isSaveScheduled = false;
  private readonly store = createStore("cairnbook-database", "files");

  async open(): Promise<Database> {
    const sqlJs = await initSqlJs({ locateFile: (fileName) => `/${fileName}` });
    const connection = new sqlJs.Database(await get<Uint8Array>(FILE_KEY, this.store));
    return wrapConnection(connection, {
      logQuery: (query) => {
        if (!query.startsWith("select")) this.scheduleSave(() => connection.export());
      },
    });
  }

  private scheduleSave(exportBytes: () => Uint8Array): void {
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    this.pendingSave = new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS)).then(() => {
      this.isSaveScheduled = false;
      return set(FILE_KEY, exportBytes(), this.store);
    });
  }
}
