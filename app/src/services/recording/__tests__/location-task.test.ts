import { findRecording, listRecordedPoints } from "@/db/recording-repository";
import { updateSettings } from "@/services/settings/settings";
import { createFix } from "@/test/fixtures/recording";
import { listNotifications, listStoredSegments, setDatabaseReadOnly, startTestRecording } from "@/test/recording";

import { createLocationTask } from "../location-task";
import { pauseRecording } from "../recorder";
import { recordingAtom } from "../recording-store";

async function walkOffRoute(simulator, distanceM = 150) {
  await simulator.walkDistance(100);
  simulator.leaveRoute(distanceM);
  await simulator.advanceTime(30);
}

describe("points", () => {
  it("stores the samples of each batch", async () => {
    const { context, simulator } = await startTestRecording();

    await simulator.walkDistance(50);
    await simulator.walkDistance(50);

    expect(listRecordedPoints(context.db)).toHaveLength(20);
  });

  it("commits concurrent batches in order", async () => {
    const { context, simulator } = await startTestRecording();

    await Promise.all([simulator.walkDistance(50), simulator.walkDistance(50), simulator.walkDistance(50)]);

    expect(listRecordedPoints(context.db)).toHaveLength(30);
  });

  it("ignores a batch that arrives after Pause", async () => {
    const { context, simulator } = await startTestRecording();

    await Promise.all([simulator.walkDistance(50), pauseRecording(context)]);

    expect(findRecording(context.db).status).toBe("paused");
    expect(listRecordedPoints(context.db)).toEqual([]);
  });

  it("continues in a new segment when the clock is set back", async () => {
    const { context, simulator } = await startTestRecording();
    await simulator.walkDistance(50);
    context.platform.location.time -= 3_600_000;

    await simulator.advanceTime(1);
    await simulator.walkDistance(50);

    expect(listStoredSegments(context).map((segment) => segment.length)).toEqual([10, 11]);
  });

  it("stops a location task that has no running recording", async () => {
    const { context, simulator } = await startTestRecording();
    await pauseRecording(context);
    context.platform.location.isTracking = true;

    await simulator.advanceTime(1);

    expect(context.platform.location.isTracking).toBe(false);
  });
});

describe("a failed write", () => {
  it("is reported once", async () => {
    const { context, simulator } = await startTestRecording();
    setDatabaseReadOnly(context, true);

    await simulator.walkDistance(50);
    await simulator.walkDistance(50);

    expect(listNotifications(context, "writeFailed")).toMatchObject([{ title: "Your track is not being saved" }]);
  });

  it("commits no part of its batch", async () => {
    const { context, simulator } = await startTestRecording();
    context.db.run("CREATE TRIGGER fail BEFORE UPDATE ON recording BEGIN SELECT RAISE(FAIL, 'disk full'); END");

    await simulator.walkDistance(50);

    expect(listRecordedPoints(context.db)).toEqual([]);
  });

  it("is repeated with the next batch", async () => {
    const { context, simulator } = await startTestRecording();
    setDatabaseReadOnly(context, true);
    await simulator.walkDistance(50);
    setDatabaseReadOnly(context, false);

    await simulator.walkDistance(50);

    expect(listRecordedPoints(context.db)).toHaveLength(20);
    expect(context.platform.notifier.visibleIds).not.toContain("writeFailed");
  });

  it("does not stop the off-route check", async () => {
    const { context, simulator } = await startTestRecording();
    setDatabaseReadOnly(context, true);

    await walkOffRoute(simulator);

    expect(listNotifications(context, "offRoute")).toHaveLength(1);
  });

  it("keeps the fixes when the database cannot be opened", async () => {
    const { context } = await startTestRecording();
    const openDatabase = jest.fn().mockRejectedValueOnce(new Error("locked")).mockResolvedValue(context.db);
    const handleFixes = createLocationTask({ ...context.platform, openDatabase });

    await handleFixes([createFix(1)]);
    await handleFixes([createFix(11, 10)]);

    expect(listNotifications(context, "writeFailed")).toHaveLength(1);
    expect(listRecordedPoints(context.db)).toHaveLength(2);
  });
});

describe("the off-route alert", () => {
  it("is a notification with the distance and direction back to the route", async () => {
    const { context, simulator } = await startTestRecording();

    await walkOffRoute(simulator);

    expect(listNotifications(context, "offRoute")).toMatchObject([
      { title: "You are off route", body: "The route is 150\u00A0m to the south." },
    ]);
  });

  it("counts a 150 m jump that the outlier filter rejects", async () => {
    const { context } = await startTestRecording();
    const fixes = [createFix(0), createFix(1, 0, 150), createFix(6, 0, 150), createFix(11, 0, 150)];

    await context.platform.location.emitFixes(fixes);

    expect(listNotifications(context, "offRoute")).toHaveLength(1);
  });

  it("is withdrawn when the hiker is back on the route", async () => {
    const { context, simulator } = await startTestRecording();
    await walkOffRoute(simulator);

    simulator.returnToRoute();
    await simulator.advanceTime(5);

    expect(context.platform.notifier.visibleIds).not.toContain("offRoute");
  });

  it.each([{ offRouteOn: false }, { offRouteThresholdM: 200 }])(
    "is not raised with the settings %j",
    async (settings) => {
      const { context, simulator } = await startTestRecording();
      await updateSettings(context, settings);

      await walkOffRoute(simulator);

      expect(listNotifications(context, "offRoute")).toEqual([]);
    },
  );

  it("is raised in the app when the notification fails", async () => {
    const { context, simulator } = await startTestRecording();
    jest.spyOn(context.platform.notifier, "show").mockRejectedValue(new Error("not allowed"));

    await walkOffRoute(simulator);

    expect(context.store.get(recordingAtom).offRoute.alert).toMatchObject({ direction: "S" });
  });
});

it("reports a revoked permission once", async () => {
  const { context } = await startTestRecording();
  const handleFixes = createLocationTask(context.platform);
  context.platform.location.setPermission("denied");

  await handleFixes([]);
  await handleFixes([]);

  expect(listNotifications(context, "noAccess")).toMatchObject([{ title: "Location access is off" }]);
});

it("postpones the watchdog notification once per minute of samples", async () => {
  const { context, simulator } = await startTestRecording();
  const schedule = jest.spyOn(context.platform.notifier, "schedule");

  for (let batchIndex = 0; batchIndex < 15; batchIndex++) await simulator.advanceTime(10);

  expect(schedule).toHaveBeenCalledTimes(2);
  expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ title: "No position for 10 minutes" }), 600);
});
