import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { listAscentsOfHike, removeAscent } from "@/db/ascent-repository";
import { getDeviceId } from "@/db/device-repository";
import { findHike, findTrack, updateHike } from "@/db/hike-repository";
import { listPhotosOfHike, updateCaption } from "@/db/photo-repository";
import { device } from "@/db/schema/device";
import { listLoggedSummits } from "@/db/summit-repository";
import { findEntry } from "@/db/sync/entry-repository";
import { deleteHike } from "@/services/hike/delete-hike";
import { deletePhoto } from "@/services/photo/delete-photos";
import { saveFullArchive } from "@/test/fixtures/full-archive";
import { saveAscent, saveHike } from "@/test/fixtures/hikes";
import { savePhotoWithFiles } from "@/test/fixtures/photo-files";
import { createDevice, getSyncState, readSnapshot, syncDevices, TestCloud } from "@/test/sync";

import { mergeRecord } from "../merge";

let cloud, first, second, hikeId, photoId;

function shiftClock(offsetMs = MINUTE_MS) {
  const time = Date.now() + offsetMs;
  jest.spyOn(Date, "now").mockReturnValue(time);
}

beforeEach(async () => {
  cloud = new TestCloud();
  [first, second] = [await createDevice(cloud), await createDevice(cloud)];
  ({ hikeId, photoId } = await saveFullArchive(first));
  await syncDevices(first, second);
  shiftClock();
});

afterEach(() => jest.restoreAllMocks());

it("keeps the later of two edits, whichever device syncs first", async () => {
  updateHike(first.db, hikeId, { notes: "Earlier" });
  shiftClock();
  updateHike(second.db, hikeId, { notes: "Later" });

  await syncDevices(second, first, second);

  expect([first, second].map(({ db }) => findHike(db, hikeId).notes)).toEqual(["Later", "Later"]);
});

it("lets a deletion win over an earlier edit", async () => {
  updateHike(second.db, hikeId, { notes: "Earlier" });
  shiftClock();
  await deleteHike(first, hikeId);

  await syncDevices(second, first, second);

  expect(findHike(second.db, hikeId)).toBeNull();
});

it("gives a hike that is edited after its deletion its track back", async () => {
  const expectedTrack = findTrack(first.db, hikeId);
  await deleteHike(first, hikeId);
  await syncDevices(first);
  shiftClock();
  updateHike(second.db, hikeId, { notes: "Later" });

  await syncDevices(second, first);

  expect(findTrack(first.db, hikeId)).toEqual(expectedTrack);
});

it("restores the track when the deletion reaches the cloud during the editing device's sync", async () => {
  const expectedTrack = findTrack(first.db, hikeId);
  await deleteHike(first, hikeId);
  shiftClock();
  updateHike(second.db, hikeId, { notes: "Later" });
  cloud.interceptOnce("write records", () => syncDevices(first));

  await syncDevices(second, first, second, first);

  expect(findTrack(first.db, hikeId)).toEqual(expectedTrack);
});

it("lets detection return the summits of a hike that survived its deletion", async () => {
  await deleteHike(first, hikeId);
  shiftClock();
  updateHike(second.db, hikeId, { notes: "Later" });
  await syncDevices(second, first);

  saveAscent(first.db, findHike(first.db, hikeId));
  await syncDevices(first, second);

  expect(listLoggedSummits(second.db)).toMatchObject([{ ascentCount: 1 }]);
});

it("keeps a hike with the photo that was added after its deletion", async () => {
  await deleteHike(first, hikeId);
  await syncDevices(first);
  shiftClock();
  const newPhotoId = await savePhotoWithFiles(second, hikeId);

  await syncDevices(second, first);

  expect(listPhotosOfHike(first.db, hikeId)).toMatchObject([{ id: newPhotoId }]);
  expect(await readSnapshot(first)).toEqual(await readSnapshot(second));
});

it("deletes a photo that was added before its hike's deletion, but had not synced", async () => {
  await savePhotoWithFiles(second, hikeId);
  shiftClock();
  await deleteHike(first, hikeId);

  await syncDevices(second, first, second);

  expect((await readSnapshot(second)).photoFiles).toEqual({});
  expect(await cloud.listPaths("photos")).toEqual([]);
});

it("does not take a photo from a fast clock for one that was added after the deletion", async () => {
  shiftClock(DAY_MS);
  await savePhotoWithFiles(second, hikeId);
  shiftClock(-DAY_MS);
  await syncDevices(second, first);

  await deleteHike(first, hikeId);

  expect(mergeRecord(second.db, findEntry(first.db, { type: "hike", id: hikeId }))).toBe("deleted");
});

it("gives a photo that is captioned after its deletion its files back", async () => {
  const { photoFiles } = await readSnapshot(first);
  await deletePhoto(first, photoId);
  await syncDevices(first);
  shiftClock();
  updateCaption(second.db, photoId, "Later");

  await syncDevices(second, first);

  expect((await readSnapshot(first)).photoFiles).toEqual(photoFiles);
});

it("keeps a removed ascent removed when another device detects it", async () => {
  removeAscent(first.db, listAscentsOfHike(first.db, hikeId)[0].id);
  await syncDevices(first, second);

  saveAscent(second.db, findHike(second.db, hikeId));
  await syncDevices(second, first);

  expect([first, second].flatMap(({ db }) => listLoggedSummits(db))).toEqual([]);
});

it("publishes an edit that is made during an upload with the next sync", async () => {
  updateHike(first.db, hikeId, { notes: "Before" });
  cloud.interceptOnce("write records", () => updateHike(first.db, hikeId, { notes: "During" }));

  await syncDevices(first, first, second);

  expect(findHike(second.db, hikeId).notes).toBe("During");
});

it("keeps no file of a photo whose hike is deleted during the download", async () => {
  await savePhotoWithFiles(first, hikeId);
  await syncDevices(first);
  cloud.interceptOnce("read photos", () => deleteHike(second, hikeId));

  await syncDevices(second);

  expect((await readSnapshot(second)).photoFiles).toEqual({});
});

it("loses neither write when two devices replace the same record file at once", async () => {
  updateHike(first.db, hikeId, { notes: "From the first" });
  const newHike = saveHike(second.db);
  cloud.interceptOnce("write records", () => syncDevices(second));
  const third = await createDevice(cloud);

  await syncDevices(first, third);

  expect(findHike(third.db, hikeId).notes).toBe("From the first");
  expect(findHike(third.db, newHike.id)).not.toBeNull();
});

it("reads the successor of a record file that is replaced after the listing", async () => {
  updateHike(first.db, hikeId, { notes: "Replaced" });
  const third = await createDevice(cloud);
  cloud.interceptOnce("read records", () => syncDevices(first));

  await syncDevices(third);

  expect(getSyncState(third).status).toBe("idle");
  expect(findHike(third.db, hikeId).notes).toBe("Replaced");
});

it("makes two devices with one device id equal after edits with the same stamp", async () => {
  second.db
    .insert(device)
    .values({ id: getDeviceId(first.db) })
    .run();
  updateHike(first.db, hikeId, { notes: "From the first" });
  updateHike(second.db, hikeId, { notes: "From the second" });
  expect(findHike(first.db, hikeId)).toEqual({ ...findHike(second.db, hikeId), notes: "From the first" });

  await syncDevices(first, second, first);

  expect(await readSnapshot(first)).toEqual(await readSnapshot(second));
});
