import { eq } from "drizzle-orm";

import { createTestContext } from "@/test/context";

import { getDeviceId } from "../device-repository";
import { migrateDatabase } from "../migrate";
import { collections } from "../schema/collections";
import { deleteRecords, saveRecord, updateRecords } from "../synced-records";

const RECORD = { id: "collection-1", name: "Via Alpina", kind: "longTrail", createdAt: 1 };
const HAS_RECORD_ID = eq(collections.id, RECORD.id);

let db;

function readRecord() {
  return db.select().from(collections).get();
}

beforeEach(async () => {
  ({ db } = await createTestContext());
  jest.spyOn(Date, "now").mockReturnValue(5000);
  saveRecord(db, collections, RECORD);
});

afterEach(() => jest.restoreAllMocks());

it("stamps a new record with the time and the device id", () => {
  expect(readRecord()).toEqual({ ...RECORD, updatedAt: 5000, updatedBy: getDeviceId(db), deleted: false });
});

it("raises updatedAt when the clock has gone back", () => {
  Date.now.mockReturnValue(1000);

  updateRecords(db, collections, HAS_RECORD_ID, { name: "Haute Route" });

  expect(readRecord()).toMatchObject({ name: "Haute Route", updatedAt: 5001 });
});

it("keeps a tombstone of a deleted record", () => {
  deleteRecords(db, collections, HAS_RECORD_ID);

  expect(readRecord()).toMatchObject({ deleted: true, updatedAt: 5001 });
});

it("does not edit a tombstone", () => {
  deleteRecords(db, collections, HAS_RECORD_ID);
  const tombstone = readRecord();

  updateRecords(db, collections, HAS_RECORD_ID, { name: "Haute Route" });

  expect(readRecord()).toEqual(tombstone);
});

it("replaces a tombstone with a newer record of the same id", () => {
  deleteRecords(db, collections, HAS_RECORD_ID);

  saveRecord(db, collections, RECORD);

  expect(readRecord()).toMatchObject({ deleted: false, updatedAt: 5002 });
});

it("keeps records when the migrations run again", async () => {
  await migrateDatabase(db);

  expect(readRecord()).toMatchObject(RECORD);
});
