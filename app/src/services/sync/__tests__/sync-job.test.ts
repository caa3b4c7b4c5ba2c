import { AppState } from "react-native";

import { publishRecordEdit } from "@/services/record-changes";
import { saveFullArchive } from "@/test/fixtures/full-archive";
import { saveHike } from "@/test/fixtures/hikes";
import { ACCOUNT, createDevice, getSyncState, readSnapshot, syncDevices, TestCloud } from "@/test/sync";

import { loadAccount, saveAccount } from "../account-storage";
import { EDIT_SYNC_DELAY_MS, startSyncJob } from "../sync-job";
import { requestSync } from "../sync-runner";
import { disableSync, removeAccount, testConnection } from "../sync-setup";

/** Lets a sync pass the zero-delay timers with which it yields. */
const SYNC_DURATION_MS = 100;

let cloud, device, stopJob;

async function launchJob() {
  stopJob?.();
  stopJob = startSyncJob(device);
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
}

function countSyncs() {
  return cloud.calls.filter((call) => call === "list records").length;
}

beforeEach(async () => {
  cloud = new TestCloud();
  device = await createDevice(cloud);
});

describe("the job", () => {
  beforeEach(() => jest.useFakeTimers());

  afterEach(() => {
    stopJob();
    stopJob = null;
    jest.useRealTimers();
  });

  it("syncs at launch and stores the time", async () => {
    const launchTime = Date.now();

    await launchJob();

    expect(getSyncState(device)).toMatchObject({ status: "idle", lastSyncAt: launchTime });
  });

  it("syncs on return to the foreground", async () => {
    await launchJob();

    AppState.addEventListener.mock.lastCall[1]("active");
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);

    expect(countSyncs()).toBe(2);
  });

  it("syncs once, shortly after a series of edits", async () => {
    await launchJob();
    for (let editIndex = 0; editIndex < 3; editIndex++) {
      saveHike(device.db);
      await publishRecordEdit(device);
      await jest.advanceTimersByTimeAsync(EDIT_SYNC_DELAY_MS / 2);
    }

    await jest.advanceTimersByTimeAsync(EDIT_SYNC_DELAY_MS);

    expect(countSyncs()).toBe(2);
    expect(await cloud.listPaths("tracks")).toHaveLength(3);
  });

  it("does not sync after an edit signal that leaves nothing to publish", async () => {
    await launchJob();

    await publishRecordEdit(device);
    await jest.advanceTimersByTimeAsync(2 * EDIT_SYNC_DELAY_MS);

    expect(countSyncs()).toBe(1);
  });

  it("sets the error for an unreachable store, and retries at the next launch", async () => {
    cloud.interceptOnce("list", () => "before");
    await launchJob();
    expect(getSyncState(device)).toMatchObject({ status: "error", error: "unreachable", lastSyncAt: null });

    await launchJob();

    expect(getSyncState(device).status).toBe("idle");
  });

  it("retries an unreachable store when the network changes", async () => {
    cloud.interceptOnce("list", () => "before");
    await launchJob();

    device.platform.connectivity.setAirplaneMode(false);
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);

    expect(getSyncState(device).status).toBe("idle");
  });
});

it("has the status syncing during a sync", async () => {
  const completion = requestSync(device);

  expect(getSyncState(device).status).toBe("syncing");
  await completion;
});

it("runs one more sync for any number of requests during a sync", async () => {
  await Promise.all([requestSync(device), requestSync(device), requestSync(device)]);

  expect(countSyncs()).toBe(2);
});

it("keeps the local data and makes no request once sync is off", async () => {
  await saveFullArchive(device);
  await syncDevices(device);
  const expectedSnapshot = await readSnapshot(device);

  await disableSync(device);
  await syncDevices(device);

  expect([getSyncState(device).status, countSyncs()]).toEqual(["off", 1]);
  expect(await readSnapshot(device)).toEqual(expectedSnapshot);
});

it("aborts a running sync when sync is turned off", async () => {
  await saveFullArchive(device);
  cloud.interceptOnce("list requests", () => void disableSync(device));

  await syncDevices(device);

  expect(cloud.calls.join()).not.toContain("write");
});

it("asks for the password when a device backup has restored everything else", async () => {
  await saveAccount(device, null);

  await syncDevices(device);

  expect(getSyncState(device)).toMatchObject({ status: "error", error: "missingAccount" });
});

it("deletes the password when the user signs out", async () => {
  await removeAccount(device);

  expect(await loadAccount(device)).toBeNull();
});

it("tests the connection with a file that it deletes again", async () => {
  await testConnection(device, ACCOUNT);

  expect(cloud.calls).toEqual(["write connection-test.json", "delete connection-test.json"]);
});
