import { RECORD_FILE_LIMITS } from "@/constants/sync";
import { findHike, updateHike } from "@/db/hike-repository";
import { insertRecording } from "@/db/recording-repository";
import { findRoute, refreshRestrictionHits } from "@/db/route-repository";
import { deleteHike } from "@/services/hike/delete-hike";
import { saveFullArchive } from "@/test/fixtures/full-archive";
import { saveHike } from "@/test/fixtures/hikes";
import { savePhotoWithFiles } from "@/test/fixtures/photo-files";
import { createRoute } from "@/test/fixtures/routes";
import { createDevice, listEntries, readSnapshot, syncDevices, TestCloud } from "@/test/sync";
import { createRandomId } from "@/utils/record/ids";
import { createRecording } from "@/utils/recording/recording";

let cloud, first, second;

beforeEach(async () => {
  cloud = new TestCloud();
  [first, second] = [await createDevice(cloud), await createDevice(cloud)];
});

afterEach(() => jest.restoreAllMocks());

it("gives a second device every record, track and photo", async () => {
  await saveFullArchive(first);
  const expectedSnapshot = await readSnapshot(first);

  await syncDevices(first, second);

  expect(expectedSnapshot.entries).toHaveLength(7);
  expect(await readSnapshot(second)).toEqual(expectedSnapshot);
});

it("only lists two directories when nothing has changed", async () => {
  await saveFullArchive(first);
  await syncDevices(first, second);
  cloud.calls = [];

  await syncDevices(first);

  expect(cloud.calls).toEqual(["list records", "list requests"]);
});

it("transfers no track or photo for a note edit", async () => {
  const { hikeId } = await saveFullArchive(first);
  await syncDevices(first, second);
  cloud.calls = [];

  updateHike(second.db, hikeId, { notes: "Edited" });
  await syncDevices(second, first);

  expect(findHike(first.db, hikeId).notes).toBe("Edited");
  expect(cloud.calls.join()).not.toMatch(/tracks|photos/);
});

it("does not add a record file with each edit", async () => {
  for (let hikeIndex = 0; hikeIndex < 5; hikeIndex++) {
    saveHike(first.db);
    await syncDevices(first);
  }

  expect(await cloud.listPaths("records")).toHaveLength(1);
});

it("rewrites only the record file of the edited hike", async () => {
  jest.replaceProperty(RECORD_FILE_LIMITS, "targetJsonLength", 1000);
  jest.replaceProperty(RECORD_FILE_LIMITS, "minSizeBytes", 1000);
  const hikes = Array.from({ length: 6 }, () => saveHike(first.db));
  await syncDevices(first);
  const previousPaths = await cloud.listPaths("records");

  updateHike(first.db, hikes[0].id, { name: "Renamed" });
  await syncDevices(first);

  const keptPaths = (await cloud.listPaths("records")).filter((path) => previousPaths.includes(path));
  expect([previousPaths.length, keptPaths.length]).toEqual([3, 2]);
});

it("removes a deleted hike's track and photos from the other device", async () => {
  const { hikeId } = await saveFullArchive(first);
  await syncDevices(first, second);

  await deleteHike(second, hikeId);
  await syncDevices(second, first);

  expect(findHike(first.db, hikeId)).toBeNull();
  expect(await readSnapshot(first)).toEqual({ entries: listEntries(second), tracks: [], photoFiles: {} });
});

it("leaves neither the files nor the text of a deleted hike in the cloud", async () => {
  const { hikeId } = await saveFullArchive(first);
  await syncDevices(first, second);

  await deleteHike(second, hikeId);
  await syncDevices(second);

  expect([...(await cloud.listPaths("tracks")), ...(await cloud.listPaths("photos"))]).toEqual([]);
  const recordFiles = await Promise.all((await cloud.listPaths("records")).map((path) => cloud.files.read(path)));
  expect(Buffer.concat(recordFiles).toString()).not.toContain("Morning hike");
});

it("keeps a recording in progress and its photos on the device", async () => {
  const hikeId = createRandomId();
  insertRecording(first.db, createRecording(hikeId, null, Date.now()), "Running");
  await savePhotoWithFiles(first, hikeId);

  await syncDevices(first);

  expect(cloud.calls).toEqual(["list records", "list requests"]);
});

it("syncs a recording and its photos once it is finished", async () => {
  const hikeId = createRandomId();
  insertRecording(first.db, createRecording(hikeId, null, Date.now()), "Running");
  await savePhotoWithFiles(first, hikeId);
  await syncDevices(first);

  saveHike(first.db, { id: hikeId });
  await syncDevices(first, second);

  expect(listEntries(second).map((entry) => entry.type)).toEqual(["hike", "photo"]);
});

it("keeps the restriction hits that a device has derived for an unchanged route", async () => {
  const { hikeId } = await saveFullArchive(first);
  await syncDevices(first, second);
  refreshRestrictionHits(second.db, createRoute().id, ["zone"]);
  const expectedRoute = findRoute(second.db, createRoute().id);

  updateHike(first.db, hikeId, { notes: "Rewrites the route's record file" });
  await syncDevices(first, second);

  expect(findRoute(second.db, createRoute().id)).toEqual(expectedRoute);
});
