import { rmSync } from "node:fs";

import { STORAGE_RESERVE_BYTES } from "@/constants/limits";
import { HOUR_MS } from "@/constants/time";
import { findHike } from "@/db/hike-repository";
import { CloudError } from "@/platform/cloud-store";
import { saveFullArchive } from "@/test/fixtures/full-archive";
import { saveHike } from "@/test/fixtures/hikes";
import { savePhotoWithFiles } from "@/test/fixtures/photo-files";
import {
  ACCOUNT,
  createDevice,
  getSyncState,
  listEntries,
  readSnapshot,
  syncDevices,
  TestCloud,
  truncateBytes,
} from "@/test/sync";
import { encodeJsonFile } from "@/utils/sync/json-file";

import { connectAccount } from "../sync-setup";

let cloud, first, second, hikeId;

async function alterFile(directory, alterBytes) {
  const [path] = await cloud.listPaths(directory);
  await cloud.files.write(path, alterBytes(await cloud.files.read(path)));
}

function replaceText(text, replacement) {
  return (bytes) => Buffer.from(Buffer.from(bytes).toString().replace(text, replacement));
}

/** Unlike `replaceText`, it keeps the checksum valid. */
function replaceContent(text, replacement) {
  return (bytes) => encodeJsonFile(JSON.stringify(JSON.parse(Buffer.from(bytes)).content).replace(text, replacement));
}

function advanceClockByTwoHours() {
  const time = Date.now() + 2 * HOUR_MS;
  jest.spyOn(Date, "now").mockReturnValue(time);
}

beforeEach(async () => {
  cloud = new TestCloud();
  [first, second] = [await createDevice(cloud), await createDevice(cloud)];
  ({ hikeId } = await saveFullArchive(first));
  await syncDevices(first);
  cloud.calls = [];
});

afterEach(() => jest.restoreAllMocks());

describe("a damaged record file", () => {
  it.each([
    ["half-written", truncateBytes],
    ["empty", () => new Uint8Array()],
    ["altered in one character", replaceText("Windy", "Wandy")],
    ["invalid in one field", replaceContent('"Summer"', "7")],
    ["invalid through a path in an id", replaceContent(/"id":"[^"]+"/, '"id":"../../SQLite/cairnbook"')],
  ])("changes no local data when it is %s", async (_, alterBytes) => {
    await alterFile("records", alterBytes);

    await syncDevices(second);

    expect(await readSnapshot(second)).toEqual({ entries: [], tracks: [], photoFiles: {} });
    expect(getSyncState(second).result.damagedFileCount).toBe(1);
  });

  it("is replaced by a device that has its records", async () => {
    await alterFile("records", truncateBytes);

    await syncDevices(first, second);

    expect(await readSnapshot(second)).toEqual(await readSnapshot(first));
  });

  it("is moved aside after an hour, and no longer reported", async () => {
    await alterFile("records", truncateBytes);
    advanceClockByTwoHours();

    await syncDevices(second, second);

    expect(await cloud.listPaths("damaged")).toHaveLength(1);
    expect(getSyncState(second).result.damagedFileCount).toBe(0);
  });
});

it("stops at a file of a newer format, and changes neither the device nor the cloud", async () => {
  await alterFile("records", replaceText('"formatVersion":1', '"formatVersion":2'));
  saveHike(second.db);

  await syncDevices(second);

  expect(getSyncState(second)).toMatchObject({ status: "error", error: "newerFormat" });
  expect(listEntries(second)).toHaveLength(1);
  expect(cloud.calls.join()).not.toMatch(/write|delete/);
});

it("leaves the phone the storage that a recording needs", async () => {
  second.platform.documents.freeBytes = STORAGE_RESERVE_BYTES;

  await syncDevices(second);

  expect(getSyncState(second).error).toBe("localFailure");
  expect(await readSnapshot(second)).toMatchObject({ tracks: [], photoFiles: {} });
});

it("ignores foreign files", async () => {
  await cloud.files.write("records/.DS_Store", new Uint8Array(1));
  await cloud.files.write("requests/hike-...json", new Uint8Array(1));

  await syncDevices(first);

  expect(cloud.calls).toEqual(["list records", "list requests"]);
});

describe.each([
  ["tracks", "hike"],
  ["photos", "photo"],
])("a half-written file in %s", (directory, type) => {
  beforeEach(async () => {
    await alterFile(directory, truncateBytes);
    await syncDevices(second);
    cloud.calls = [];
  });

  it("keeps its record waiting", () => {
    expect(listEntries(second).map((entry) => entry.type)).not.toContain(type);
    expect(getSyncState(second).result.waitingRecordCount).toBe(1);
  });

  it("is uploaded again by the device that has it", async () => {
    await syncDevices(first, second);

    expect(await readSnapshot(second)).toEqual(await readSnapshot(first));
  });

  it("is not downloaded again within an hour", async () => {
    await syncDevices(second);

    expect(cloud.calls).toEqual(["list records", "list requests"]);
  });

  it("is tried again after an hour", async () => {
    advanceClockByTwoHours();

    await syncDevices(second);

    expect(cloud.calls.join()).toContain(`read ${directory}`);
  });
});

it("carries a waiting record over when it replaces the record's file", async () => {
  const [trackPath] = await cloud.listPaths("tracks");
  const trackBytes = await cloud.files.read(trackPath);
  await cloud.files.delete(trackPath);
  saveHike(second.db);
  await syncDevices(second);
  await cloud.files.write(trackPath, trackBytes);
  advanceClockByTwoHours();
  const third = await createDevice(cloud);

  await syncDevices(third);

  expect(findHike(third.db, hikeId)).toEqual(findHike(first.db, hikeId));
});

it("publishes no record whose track upload was interrupted", async () => {
  const newHike = saveHike(first.db);
  cloud.interceptOnce("write tracks", () => "halfway");

  await syncDevices(first, second);

  expect(cloud.calls).not.toContain(`read tracks/${newHike.id}.json`);
});

it("resumes an interrupted sync without repeating finished uploads", async () => {
  await savePhotoWithFiles(first, saveHike(first.db).id);
  cloud.interceptOnce("write photos", () => "halfway");

  await syncDevices(first, first, second);

  expect(cloud.calls.filter((call) => call.startsWith("write tracks"))).toHaveLength(1);
  expect(await readSnapshot(second)).toEqual(await readSnapshot(first));
});

it("fills an emptied cloud again, and deletes nothing", async () => {
  const expectedSnapshot = await readSnapshot(first);
  rmSync(cloud.files.rootDirectory, { recursive: true });

  await syncDevices(first, second);

  expect([await readSnapshot(first), await readSnapshot(second)]).toEqual([expectedSnapshot, expectedSnapshot]);
});

it("uploads everything to a new cloud", async () => {
  const newCloud = new TestCloud();
  const third = await createDevice(newCloud);
  first.platform.cloudProvider.openStore = () => newCloud;

  await connectAccount(first, ACCOUNT);
  await syncDevices(first, third);

  expect(await readSnapshot(third)).toEqual(await readSnapshot(first));
});

it("still downloads from a full cloud", async () => {
  saveHike(second.db);
  cloud.interceptOnce("write", () => Promise.reject(new CloudError("storageFull")));

  await syncDevices(second);

  expect(getSyncState(second).error).toBe("storageFull");
  expect(findHike(second.db, hikeId)).not.toBeNull();
});

it("adds a photo later that did not fit on the phone", async () => {
  second.platform.documents.freeBytes = 0;
  await syncDevices(second);
  expect(getSyncState(second).error).toBe("localFailure");

  second.platform.documents.freeBytes = STORAGE_RESERVE_BYTES + 1e6;
  await syncDevices(second);

  expect(await readSnapshot(second)).toEqual(await readSnapshot(first));
});
