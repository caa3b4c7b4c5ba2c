import fc from "fast-check";
import uuid from "react-native-uuid";

import { RECORD_FILE_LIMITS } from "@/constants/sync";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { confirmAscent, removeAscent } from "@/db/ascent-repository";
import { setMembership } from "@/db/collection-member-repository";
import { createCollection, deleteCollection, updateCollection } from "@/db/collection-repository";
import { updateHike } from "@/db/hike-repository";
import { updateCaption } from "@/db/photo-repository";
import { deleteRoute, saveRoute, updateRoute } from "@/db/route-repository";
import { updateSummitNote } from "@/db/summit-repository";
import { deleteHike } from "@/services/hike/delete-hike";
import { deletePhoto } from "@/services/photo/delete-photos";
import { saveFullArchive } from "@/test/fixtures/full-archive";
import { saveAscent, saveHike } from "@/test/fixtures/hikes";
import { savePhotoWithFiles } from "@/test/fixtures/photo-files";
import { createRoute } from "@/test/fixtures/routes";
import { createDevice, getSyncState, listEntries, readSnapshot, syncDevices, TestCloud } from "@/test/sync";
import { createRandomId, deriveId } from "@/utils/record/ids";
import { listAttachmentPaths } from "@/utils/sync/attachment-files";
import { getRecordKey } from "@/utils/sync/record-entries";

import { requestSync } from "../sync-runner";

const OPTIONS = { seed: 8, numRuns: 6 };
const DEVICE_INDEXES = [0, 1, 2];

// Shrinking a failure replays dozens of scenarios.
jest.setTimeout(5 * MINUTE_MS);

/** Each edit is the type of the record that it needs, and a function of the device, that record and a unique text. */
const EDITS = {
  createHike: ["summit", ({ db }, _, name) => saveHike(db, { name })],
  editHike: ["hike", ({ db }, { id }, notes) => updateHike(db, id, { notes })],
  deleteHike: ["hike", (device, { id }) => deleteHike(device, id)],
  addPhoto: ["hike", (device, { id }) => savePhotoWithFiles(device, id)],
  editPhoto: ["photo", ({ db }, { id }, caption) => updateCaption(db, id, caption)],
  deletePhoto: ["photo", (device, { id }) => deletePhoto(device, id)],
  createRoute: ["summit", ({ db }, _, name) => saveRoute(db, createRoute({ id: createRandomId(), name }))],
  editRoute: ["route", ({ db }, { id }, name) => updateRoute(db, id, { name })],
  deleteRoute: ["route", ({ db }, { id }) => deleteRoute(db, id)],
  createCollection: ["hike", ({ db }, { id }, name) => createCollection(db, { name, kind: "trip" }, [id])],
  editCollection: ["collection", ({ db }, { id }, name) => updateCollection(db, id, { name, kind: "other" })],
  deleteCollection: ["collection", ({ db }, { id }) => deleteCollection(db, id)],
  removeMember: ["collectionMember", ({ db }, member) => setMembership(db, { ...member, isMember: false })],
  detectAscent: ["hike", ({ db }, hike) => saveAscent(db, hike)],
  confirmAscent: ["ascent", ({ db }, { id }) => confirmAscent(db, id)],
  removeAscent: ["ascent", ({ db }, { id }) => removeAscent(db, id)],
  editSummit: ["summit", ({ db }, { id }, note) => updateSummitNote(db, id, note)],
};

const HIKE_AND_PHOTO_EDIT_NAMES = ["editHike", "deleteHike", "addPhoto", "editPhoto", "deletePhoto"];

function createScenarioArbitrary(editNames) {
  const editArbitrary = fc.record({
    deviceIndex: fc.constantFrom(...DEVICE_INDEXES),
    name: fc.noBias(fc.constantFrom(...editNames)),
    recordIndex: fc.nat(5),
  });
  const roundArbitrary = fc.record({
    edits: fc.array(editArbitrary, { minLength: 1, maxLength: 5 }),
    /** These devices then sync at the same time. */
    syncedIndexes: fc.shuffledSubarray(DEVICE_INDEXES, { minLength: 1 }),
    failure: fc.record({ callIndex: fc.noBias(fc.nat(24)), mode: fc.constantFrom("before", "halfway", "after") }),
  });
  return fc.record({
    clockSkewsMs: fc.tuple(
      ...DEVICE_INDEXES.map(() => fc.constantFrom(0, 2 * SECOND_MS, -MINUTE_MS, DAY_MS, -400 * DAY_MS)),
    ),
    rounds: fc.array(roundArbitrary, { minLength: 3, maxLength: 8 }),
    idSeed: fc.noShrink(fc.nat()),
  });
}

/** Plays `scenario` and then syncs without failures. Returns every write that a user made. */
async function playScenario({ clockSkewsMs, rounds, idSeed }, isEditAllowed) {
  // Ids decide ties and the order of files, so they come from the seed too.
  let idCount = 0;
  jest.spyOn(uuid, "v4").mockImplementation(() => deriveId(String(idSeed), String(idCount++)));
  // Concurrent syncs would otherwise yield to each other by the real time that has passed.
  jest.spyOn(performance, "now").mockReturnValue(0);
  let time = Date.UTC(2026, 6, 10);
  const clock = jest.spyOn(Date, "now").mockReturnValue(time);
  const cloud = new TestCloud();
  const devices = await Promise.all(DEVICE_INDEXES.map(() => createDevice(cloud)));
  const { hikeId } = await saveFullArchive(devices[0]);
  saveHike(devices[0].db);
  const writes = listEntries(devices[0]);
  await syncDevices(...devices);

  for (const { edits, syncedIndexes, failure } of rounds) {
    for (const edit of edits) {
      time += SECOND_MS;
      clock.mockReturnValue(time + clockSkewsMs[edit.deviceIndex]);
      const isAllowed = (record) => isEditAllowed(edit.name, record.id === hikeId);
      writes.push(...(await applyEdit(devices[edit.deviceIndex], edit, `Text ${time}`, isAllowed)));
    }
    cloud.calls = [];
    cloud.onCall = () => (cloud.calls.length === failure.callIndex + 1 ? failure.mode : undefined);
    await Promise.all(syncedIndexes.map((index) => requestSync(devices[index])));
    expect(devices.map((device) => getSyncState(device).error)).not.toContain("localFailure");
  }

  cloud.onCall = () => {};
  await syncDevices(...devices, ...devices, ...devices, ...devices);
  return { cloud, devices, writes };
}

/** Returns the entries that the edit wrote. */
async function applyEdit(device, { name, recordIndex }, text, isAllowed) {
  const [recordType, editRecord] = EDITS[name];
  const previousEntries = listEntries(device);
  const candidates = previousEntries.filter(
    ({ type, record }) => type === recordType && !record.deleted && isAllowed(record),
  );
  if (candidates.length === 0) return [];
  await editRecord(device, candidates[recordIndex % candidates.length].record, text);
  const previousTimes = new Map(previousEntries.map(({ record }) => [record.id, record.updatedAt]));
  return listEntries(device).filter(({ record }) => record.updatedAt !== previousTimes.get(record.id));
}

/** A fresh device joins, which shows that the cloud alone holds everything. */
async function expectConvergence({ cloud, devices }) {
  const freshDevice = await createDevice(cloud);
  await syncDevices(freshDevice);
  const snapshot = await readSnapshot(freshDevice);
  for (const device of devices) expect(await readSnapshot(device)).toEqual(snapshot);

  const liveKeys = snapshot.entries.filter(({ record }) => !record.deleted).map(getRecordKey);
  const expectedPaths = liveKeys.flatMap(listAttachmentPaths).sort();
  const trackPaths = snapshot.tracks.map(({ hikeId }) => `tracks/${hikeId}.json`);
  expect([...Object.keys(snapshot.photoFiles), ...trackPaths].sort()).toEqual(expectedPaths);
  expect([...(await cloud.listPaths("photos")), ...(await cloud.listPaths("tracks"))]).toEqual(expectedPaths);
}

function indexById(entries) {
  return Object.fromEntries(entries.map(({ record }) => [record.id, record]));
}

// Spreads the few records over several files.
beforeEach(() => {
  jest.replaceProperty(RECORD_FILE_LIMITS, "maxRecordCount", 5);
  jest.replaceProperty(RECORD_FILE_LIMITS, "minSizeBytes", 1000);
});

afterEach(() => jest.restoreAllMocks());

it("ends with equal devices, and each record in the state of its last write", async () => {
  // Sync extends a hike's deletion to its photos and ascents, which are other records. The next test includes that.
  const isEditAllowed = (name, isPhotoHike) =>
    isPhotoHike ? name !== "deleteHike" : !["addPhoto", "detectAscent"].includes(name);
  const property = fc.asyncProperty(
    createScenarioArbitrary([...Object.keys(EDITS), ...HIKE_AND_PHOTO_EDIT_NAMES]),
    async (scenario) => {
      const { writes, ...result } = await playScenario(scenario, isEditAllowed);

      await expectConvergence(result);
      writes.sort(
        ({ record: first }, { record: second }) =>
          first.updatedAt - second.updatedAt || (first.updatedBy < second.updatedBy ? -1 : 1),
      );
      expect(indexById(listEntries(result.devices[0]))).toEqual(indexById(writes));
    },
  );
  await fc.assert(property, OPTIONS);
});

it("ends with equal devices, and keeps each hike that has a photo newer than its deletion", async () => {
  const editNames = [...HIKE_AND_PHOTO_EDIT_NAMES, "detectAscent"];
  const property = fc.asyncProperty(createScenarioArbitrary(editNames), async (scenario) => {
    const { writes, ...result } = await playScenario(scenario, () => true);

    await expectConvergence(result);
    const tombstones = writes.map(({ record }) => record).filter((record) => record.deleted);
    const isDeletedLater = ({ id, hikeId, updatedAt }) =>
      tombstones.some(
        (tombstone) => tombstone.id === id || (tombstone.id === hikeId && tombstone.updatedAt >= updatedAt),
      );
    const expectedPhotos = writes.filter(({ type, record }) => type === "photo" && !isDeletedLater(record));
    const finalRecords = indexById(listEntries(result.devices[0]));
    const lostPhotos = expectedPhotos.filter(
      ({ record }) => finalRecords[record.id].deleted || finalRecords[record.hikeId].deleted,
    );
    expect(lostPhotos).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});
