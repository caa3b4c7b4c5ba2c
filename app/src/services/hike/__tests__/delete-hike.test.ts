import { createCollection, listCollectionSummaries } from "@/db/collection-repository";
import { findTrack } from "@/db/hike-repository";
import { hikes, photos } from "@/db/schema/hikes";
import { ascents } from "@/db/schema/summits";
import { findSummit, updateSummitNote } from "@/db/summit-repository";
import { addPhotos } from "@/services/photo/add-photos";
import { readSummitLog } from "@/services/summit/summit-log";
import { createTestContext } from "@/test/context";
import { saveAscent, saveHike, savePhotoRecord } from "@/test/fixtures/hikes";
import { createPoi } from "@/test/fixtures/map-data";
import { getSummitId } from "@/utils/summit/summit-id";

import { deleteHike } from "../delete-hike";

const SUMMIT_ID = getSummitId(createPoi().osmId);

let context, db, hike;

beforeEach(async () => {
  context = await createTestContext();
  db = context.db;
  hike = saveHike(db, { notes: "Private" });
  saveAscent(db, hike);
});

it("deletes the track", async () => {
  await deleteHike(context, hike.id);

  expect(findTrack(db, hike.id)).toBeNull();
});

it("deletes the photo files of this hike only", async () => {
  const { photoPicker, documents } = context.platform;
  photoPicker.nextImages = [{ bytes: new Uint8Array(1) }, { bytes: new Uint8Array(2) }];
  await addPhotos(context, { hikeId: hike.id, source: "camera" });
  await addPhotos(context, { hikeId: saveHike(db).id, source: "camera" });

  await deleteHike(context, hike.id);

  expect((await documents.listFiles("photos")).map((file) => file.sizeBytes)).toEqual([2, 2]);
});

it("leaves tombstones without personal content", async () => {
  savePhotoRecord(db, hike, { caption: "Private", lat: 47, lon: 9, takenAt: hike.startedAt });

  await deleteHike(context, hike.id);

  expect(db.select().from(hikes).get()).toMatchObject({
    deleted: true,
    name: "",
    notes: "",
    previewLine: [],
    startedAt: 0,
  });
  expect(db.select().from(photos).get()).toMatchObject({ deleted: true, caption: "", lat: null, takenAt: null });
  expect(db.select().from(ascents).get()).toMatchObject({
    deleted: true,
    reachedAt: 0,
    summitId: expect.not.stringMatching(SUMMIT_ID),
  });
});

it("keeps its collection, now empty", async () => {
  createCollection(db, { name: "Weekend", kind: "trip" }, [hike.id]);

  await deleteHike(context, hike.id);

  expect(listCollectionSummaries(db)).toMatchObject([{ name: "Weekend", totals: { hikeCount: 0 } }]);
});

it("drops a summit without ascents from the statistics", async () => {
  await deleteHike(context, hike.id);

  expect(readSummitLog(db)).toMatchObject({ summits: [], ascentsByYear: [] });
});

it("keeps the summit's note", async () => {
  updateSummitNote(db, SUMMIT_ID, "Fine view");

  await deleteHike(context, hike.id);

  expect(findSummit(db, SUMMIT_ID).note).toBe("Fine view");
});
