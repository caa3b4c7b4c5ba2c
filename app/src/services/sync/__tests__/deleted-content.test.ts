import { HOUR_MS } from "@/constants/time";
import { findHike } from "@/db/hike-repository";
import { insertRecording } from "@/db/recording-repository";
import { deleteHike, deleteUnfinishedHike } from "@/services/hike/delete-hike";
import { saveAscent, saveHike } from "@/test/fixtures/hikes";
import { savePhotoWithFiles } from "@/test/fixtures/photo-files";
import { createDevice, listEntries, syncDevices, TestCloud, truncateBytes } from "@/test/sync";
import { createRecording } from "@/utils/recording/recording";
import { createRecordFileName, getRecordFilePath } from "@/utils/sync/record-files";

let cloud, first, second, hike;

async function leaveHalfWrittenFile() {
  const [path] = await cloud.listPaths("records");
  await cloud.files.write(getRecordFilePath(createRecordFileName(null)), truncateBytes(await cloud.files.read(path)));
}

async function syncTwoHoursLater(device) {
  const time = Date.now() + 2 * HOUR_MS;
  jest.spyOn(Date, "now").mockReturnValue(time);
  await syncDevices(device);
}

beforeEach(async () => {
  cloud = new TestCloud();
  [first, second] = [await createDevice(cloud), await createDevice(cloud)];
  hike = saveHike(first.db);
  await syncDevices(first, second);
});

afterEach(() => jest.restoreAllMocks());

it("deletes from the cloud a photo that the deleting device had not downloaded", async () => {
  await savePhotoWithFiles(first, hike.id);
  await syncDevices(first);

  await deleteHike(second, hike.id);
  await syncDevices(second);

  expect(await cloud.listPaths("photos")).toEqual([]);
});

it("erases in the cloud an ascent that the deleting device had not received", async () => {
  saveAscent(first.db, hike);
  await syncDevices(first);
  const freshDevice = await createDevice(cloud);

  await deleteHike(second, hike.id);
  await syncDevices(second, freshDevice);

  const { record } = listEntries(freshDevice).find(({ type }) => type === "ascent");
  expect(record).toMatchObject({ deleted: true, reachedAt: 0 });
});

it("deletes a quarantined file together with a hike that it holds", async () => {
  await leaveHalfWrittenFile();
  await syncTwoHoursLater(first);
  expect(await cloud.listPaths("damaged")).toHaveLength(1);

  await deleteHike(first, hike.id);
  await syncDevices(first);

  expect(await cloud.listPaths("damaged")).toEqual([]);
});

it("does not quarantine a half-written file that holds a deleted hike", async () => {
  await leaveHalfWrittenFile();
  await deleteHike(first, hike.id);
  await syncDevices(first);

  await syncTwoHoursLater(first);

  expect(await cloud.listPaths("damaged")).toEqual([]);
  expect(await cloud.listPaths("records")).toHaveLength(1);
});

it("keeps a finished hike when a phone discards the copy of its recording from a device backup", async () => {
  const restoredDevice = await createDevice(cloud);
  insertRecording(restoredDevice.db, createRecording(hike.id, null, Date.now()), "Unfinished");

  await deleteUnfinishedHike(restoredDevice, hike.id);
  await syncDevices(restoredDevice, first);

  expect([first, restoredDevice].map(({ db }) => findHike(db, hike.id))).toMatchObject([hike, hike]);
});
