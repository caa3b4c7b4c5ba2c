import { setMembership } from "@/db/collection-member-repository";
import {
  createCollection,
  deleteCollection,
  listCollectionSummaries,
  updateCollection,
} from "@/db/collection-repository";
import { findTrack } from "@/db/hike-repository";
import { readHikeDetails } from "@/services/hike/hike-details";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/fixtures/geo";
import { saveHike, savePhotoRecord } from "@/test/fixtures/hikes";

import { readCollectionDetails } from "../collection-details";

let db, firstHike, secondHike, collectionId;

beforeEach(async () => {
  ({ db } = await createTestContext());
  firstHike = saveHike(db);
  secondHike = saveHike(db, {
    track: [[createPoint(0, 0, 2000, 0), createPoint(700, 0, 1850, 900)]],
    localDate: "2026-07-11",
  });
  collectionId = createCollection(db, { name: "Weekend", kind: "multiDay" }, [secondHike.id, firstHike.id]);
});

function listMemberIds() {
  return readCollectionDetails(db, collectionId).hikes.map((hike) => hike.id);
}

it.each(["distanceM", "ascentM", "descentM", "movingTimeS", "totalTimeS"])("sums %s over the members", (field) => {
  saveHike(db, { name: "Not a member" });

  expect(readCollectionDetails(db, collectionId).totals[field]).toBeCloseTo(firstHike[field] + secondHike[field], 6);
});

it("has the same totals in the list of collections", () => {
  expect(listCollectionSummaries(db)[0].totals).toEqual(readCollectionDetails(db, collectionId).totals);
});

it("lists an empty collection with no hikes and no cover", () => {
  const photoId = savePhotoRecord(db, firstHike);
  createCollection(db, { name: "Next year", kind: "trip" });

  expect(listCollectionSummaries(db)).toMatchObject([
    { name: "Next year", coverPhotoId: null, totals: { hikeCount: 0 } },
    { name: "Weekend", coverPhotoId: photoId, totals: { hikeCount: 2 } },
  ]);
});

it("lists the members earliest first", () => {
  expect(listMemberIds()).toEqual([firstHike.id, secondHike.id]);
});

it("drops a hike that is taken out", () => {
  setMembership(db, { collectionId, hikeId: firstHike.id, isMember: false });

  expect(listMemberIds()).toEqual([secondHike.id]);
});

it("counts a hike that is added twice once", () => {
  setMembership(db, { collectionId, hikeId: firstHike.id, isMember: true });

  expect(listCollectionSummaries(db)[0].totals.hikeCount).toBe(2);
});

it("ignores a member whose hike has not arrived", () => {
  setMembership(db, { collectionId, hikeId: "missing", isMember: true });

  expect(listCollectionSummaries(db)[0].totals.hikeCount).toBe(2);
});

it("saves a new name and kind", () => {
  updateCollection(db, collectionId, { name: "Via Alpina", kind: "longTrail" });

  expect(readCollectionDetails(db, collectionId).collection).toMatchObject({ name: "Via Alpina", kind: "longTrail" });
});

it("keeps the hikes of a deleted collection", () => {
  deleteCollection(db, collectionId);

  expect(readCollectionDetails(db, collectionId)).toBeNull();
  expect(readHikeDetails(db, firstHike.id)).toMatchObject({ collections: [] });
  expect(findTrack(db, firstHike.id)).not.toBeNull();
});
