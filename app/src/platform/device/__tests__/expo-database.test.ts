import { sql } from "drizzle-orm";
import { openDatabaseAsync } from "expo-sqlite";

import { tracks } from "@/db/schema/hikes";

import { openExpoDatabase } from "../expo-database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeSync: jest.fn(), executeForRawResultSync: jest.fn(), finalizeSync: jest.fn() };
const connection = { execAsync: jest.fn(), prepareSync: jest.fn(() => statement) };

function createCursor(rows) {
  return {
    changes: 2,
    lastInsertRowId: 7,
    getAllSync() {
      const openCount = connection.prepareSync.mock.calls.length - statement.finalizeSync.mock.calls.length;
      if (openCount === 0) throw new Error("Access to closed resource");
      return rows;
    },
  };
}

let db;

beforeEach(async () => {
  openDatabaseAsync.mockResolvedValue(connection);
  statement.executeSync.mockReturnValue(createCursor([{ value: 1 }]));
  statement.executeForRawResultSync.mockReturnValue(createCursor([["hike"]]));
  db = await openExpoDatabase();
});

it("syncs the write-ahead log at each commit", () => {
  expect(connection.execAsync).toHaveBeenCalledWith(expect.stringContaining("synchronous = FULL"));
});

it("uses the column names of the migrations", () => {
  expect(db.select().from(tracks).toSQL().sql).toContain('"encoded_track"');
});

it("returns the rows of a select", () => {
  expect(db.select({ hikeId: tracks.hikeId }).from(tracks).all()).toEqual([{ hikeId: "hike" }]);
});

it("returns the first row of raw SQL", () => {
  expect(db.get(sql`select 1 as value`)).toEqual({ value: 1 });
});

it("returns the result of a write", () => {
  expect(db.delete(tracks).run()).toEqual({ changes: 2, lastInsertRowId: 7 });
});

it("binds the parameters of each execution of a prepared query", () => {
  const query = db.select({ hikeId: tracks.hikeId }).from(tracks).limit(sql.placeholder("limit")).prepare();

  query.all({ limit: 1 });
  query.all({ limit: 2 });

  expect(statement.executeForRawResultSync.mock.calls).toEqual([[[1]], [[2]]]);
});

it("finalizes every statement of a transaction", () => {
  db.transaction((tx) => tx.select().from(tracks).all());

  expect(connection.prepareSync).toHaveBeenCalledTimes(3);
  expect(statement.finalizeSync).toHaveBeenCalledTimes(3);
});

it("finalizes a statement that fails", () => {
  statement.executeSync.mockImplementation(() => {
    throw new Error("database or disk is full");
  });

  expect(() => db.delete(tracks).run()).toThrow("disk is full");
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
