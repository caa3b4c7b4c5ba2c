import { openDatabaseAsync } from "expo-sqlite";

import { tracks } from "@/db/schema/hikes";

import { openExpoDatabase } from "../expo-database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const connection = { execAsync: jest.fn() };

beforeEach(() => openDatabaseAsync.mockResolvedValue(connection));

it("syncs the write-ahead log at each commit", async () => {
  await openExpoDatabase();

  expect(connection.execAsync).toHaveBeenCalledWith(expect.stringContaining("synchronous = FULL"));
});

it("uses the column names of the migrations", async () => {
  const db = await openExpoDatabase();

  expect(db.select().from(tracks).toSQL().sql).toContain('"encoded_track"');
});
