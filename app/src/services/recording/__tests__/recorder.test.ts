import { findHike, findTrack } from "@/db/hike-repository";
import { findRecording, listRecordedPoints } from "@/db/recording-repository";
import { deleteRoute, updateRoute } from "@/db/route-repository";
import { refreshLocationAccess } from "@/services/location/location-access";
import { publishRecordEdit } from "@/services/record-changes";
import { createPoint } from "@/test/fixtures/geo";
import { listNotifications, setDatabaseReadOnly, startTestRecording } from "@/test/recording";

import {
  bindRoute,
  discardRecording,
  finishRecording,
  pauseRecording,
  resumeRecording,
  startRecording,
} from "../recorder";
import { startRecordingMonitor } from "../recording-monitor";
import { recordingAtom } from "../recording-store";
import { hasTrackingFailedAtom } from "../tracking";

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

it("refuses a second recording", async () => {
  const { context } = await startTestRecording();

  await expect(startRecording(context, null)).rejects.toThrow("already active");
});

it("stops the location task and the watchdog on Pause", async () => {
  const { context } = await startTestRecording();

  await pauseRecording(context);

  expect(context.platform.location.isTracking).toBe(false);
  expect(context.platform.notifier.scheduledDelays.size).toBe(0);
});

it("sets the status of the hike on Pause", async () => {
  const { context } = await startTestRecording();

  await pauseRecording(context);

  expect(findHike(context.db, findRecording(context.db).hikeId).status).toBe("paused");
});

it("keeps the location task running when Resume follows Pause at once", async () => {
  const { context } = await startTestRecording();

  await Promise.all([pauseRecording(context), resumeRecording(context)]);

  expect(context.platform.location.isTracking).toBe(true);
});

it("reports a revoked permission on Resume without a prompt", async () => {
  const { context } = await startTestRecording();
  await pauseRecording(context);
  context.platform.location.setPermission("denied");

  await resumeRecording(context);

  expect(context.store.get(hasTrackingFailedAtom)).toBe(true);
  expect(context.platform.location.shownPrompts).toEqual([]);
});

it("checks a route that is bound during the recording", async () => {
  const { context, simulator, route } = await startTestRecording({ isBound: false });
  simulator.leaveRoute(150);

  bindRoute(context, route.id);
  await simulator.advanceTime(30);

  expect(listNotifications(context, "offRoute")).toHaveLength(1);
});

describe("Finish", () => {
  it("saves a completed hike with the route's name and one segment per pause", async () => {
    const { context, simulator, route } = await startTestRecording();
    await simulator.walkDistance(100);
    await pauseRecording(context);
    await resumeRecording(context);
    await simulator.walkDistance(50);

    const hikeId = finishRecording(context);

    expect(findHike(context.db, hikeId)).toMatchObject({
      status: "completed",
      name: route.name,
      plannedRouteId: route.id,
    });
    expect(findTrack(context.db, hikeId).map((segment) => segment.length)).toEqual([20, 10]);
  });

  it("removes the recording and stops the location task", async () => {
    const { context, simulator } = await startTestRecording();
    await simulator.walkDistance(100);

    finishRecording(context);
    await flushPromises();

    expect(findRecording(context.db)).toBeNull();
    expect(listRecordedPoints(context.db)).toEqual([]);
    expect(context.platform.location.isTracking).toBe(false);
  });

  it("saves a hike of a single point", async () => {
    const { context, simulator } = await startTestRecording({ isBound: false });
    await simulator.advanceTime(1);

    const hikeId = finishRecording(context);

    expect(findHike(context.db, hikeId)).toMatchObject({ distanceM: 0, name: expect.stringMatching(/ hike$/) });
  });

  it("includes the points of a failed write", async () => {
    const { context, simulator } = await startTestRecording();
    setDatabaseReadOnly(context, true);
    await simulator.walkDistance(100);
    setDatabaseReadOnly(context, false);

    const hikeId = finishRecording(context);

    expect(findTrack(context.db, hikeId)[0]).toHaveLength(20);
  });

  it("leaves the recording intact when the track cannot be written", async () => {
    const { context, simulator } = await startTestRecording();
    await simulator.walkDistance(100);
    context.db.run("CREATE TRIGGER fail BEFORE INSERT ON track BEGIN SELECT RAISE(FAIL, 'disk full'); END");

    expect(() => finishRecording(context)).toThrow();

    expect(listRecordedPoints(context.db)).toHaveLength(20);
    expect(findHike(context.db, context.store.get(recordingAtom).hikeId).status).toBe("recording");
  });
});

it("deletes the hike and its points on Discard", async () => {
  const { context, simulator } = await startTestRecording();
  await simulator.walkDistance(100);
  const { hikeId } = findRecording(context.db);

  await discardRecording(context);

  expect(findHike(context.db, hikeId)).toBeNull();
  expect(listRecordedPoints(context.db)).toEqual([]);
});

describe("with the screens mounted", () => {
  let setup;
  let stopMonitor;

  beforeEach(async () => {
    setup = await startTestRecording();
    stopMonitor = startRecordingMonitor(setup.context);
    await flushPromises();
  });
  afterEach(() => stopMonitor());

  it("restarts the location task when the access changes", async () => {
    const { location } = setup.context.platform;
    location.isTracking = false;

    await refreshLocationAccess(setup.context);
    await flushPromises();

    expect(location.isTracking).toBe(true);
  });

  it("follows an edit of the bound route", async () => {
    const { context, simulator, route } = setup;
    updateRoute(context.db, route.id, { geometry: [createPoint(0, 150), createPoint(2000, 150)] });
    await publishRecordEdit(context);

    await simulator.walkDistance(50);

    expect(listNotifications(context, "offRoute")).toHaveLength(1);
  });

  it("goes on as a free recording after the route is deleted", async () => {
    const { context, simulator, route } = setup;
    deleteRoute(context.db, route.id);
    await publishRecordEdit(context);
    await simulator.walkDistance(51);

    const hikeId = finishRecording(context);

    expect(findHike(context.db, hikeId)).toMatchObject({ plannedRouteId: null, distanceM: expect.closeTo(50, 0) });
  });
});
