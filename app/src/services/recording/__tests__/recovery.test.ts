import { AppState } from "react-native";

import { HOUR_MS } from "@/constants/time";
import { findHike } from "@/db/hike-repository";
import { findRecording, listRecordedPoints } from "@/db/recording-repository";
import { createForecast } from "@/test/fixtures/recording";
import { listNotifications, listStoredSegments, restartProcess, startTestRecording } from "@/test/recording";

import { finishRecording, pauseRecording, resumeRecording } from "../recorder";
import { liveTrackAtom } from "../recording-store";
import { recoverRecording } from "../recovery";

const BATCH_COUNT = 8;
const FIRST_OFF_ROUTE_BATCH_INDEX = 2;

beforeEach(() => {
  AppState.currentState = "active";
});

/** Records 100 m, then starts a new process `downtimeMs` later. */
async function interruptRecording(downtimeMs) {
  const { context, simulator } = await startTestRecording();
  await simulator.walkDistance(101);
  context.platform.location.time += downtimeMs;
  return { context: await restartProcess(context), simulator };
}

describe.each(Array.from({ length: BATCH_COUNT }, (_, index) => index))("a restart after batch %i", (restartIndex) => {
  let context;
  let committedPoints;

  beforeAll(async () => {
    const setup = await startTestRecording();
    context = setup.context;
    context.server.setHandler("/weather", () => createForecast({ hasThunderstorm: true }));
    for (let batchIndex = 0; batchIndex <= BATCH_COUNT; batchIndex++) {
      if (batchIndex === FIRST_OFF_ROUTE_BATCH_INDEX) setup.simulator.leaveRoute(150);
      await setup.simulator.walkDistance(5);
      if (batchIndex !== restartIndex) continue;
      committedPoints = listRecordedPoints(context.db);
      context = await restartProcess(context);
    }
  });

  it("loses no committed point and goes on recording", () => {
    const points = listRecordedPoints(context.db);

    expect(points.slice(0, committedPoints.length)).toEqual(committedPoints);
    expect(points.length).toBeGreaterThan(committedPoints.length);
  });

  it("raises each alert exactly once", () => {
    expect(context.platform.notifier.history.map(({ id }) => id)).toEqual(["weather", "offRoute"]);
  });
});

it("continues in a new segment after a short interruption", async () => {
  const { context, simulator } = await interruptRecording(30_000);

  await simulator.walkDistance(50);

  expect(listStoredSegments(context).map((segment) => segment.length)).toEqual([21, 10]);
});

it("restores the live track", async () => {
  const { context } = await interruptRecording(0);

  recoverRecording(context);

  expect(context.store.get(liveTrackAtom).base).toHaveLength(21);
});

it("waits, paused at the last sample, when the user opens the app after a flat battery", async () => {
  const { context } = await interruptRecording(5 * HOUR_MS);

  recoverRecording(context);

  expect(findRecording(context.db)).toMatchObject({ status: "paused", completedTimeMs: 101_000 });
});

it("records again on Resume after a flat battery", async () => {
  const { context, simulator } = await interruptRecording(5 * HOUR_MS);

  await resumeRecording(context);
  await simulator.walkDistance(50);

  expect(listStoredSegments(context)).toHaveLength(2);
  expect(findRecording(context.db).interruptedAt).toBeNull();
});

it("ends the hike at its last sample on Finish after a flat battery", async () => {
  const { context } = await interruptRecording(5 * HOUR_MS);

  const hikeId = finishRecording(context);

  expect(findHike(context.db, hikeId)).toMatchObject({ totalTimeS: 100, distanceM: expect.closeTo(100, 0) });
});

it("continues and notifies the hiker when the system relaunches the task after a long interruption", async () => {
  const { context, simulator } = await interruptRecording(HOUR_MS);
  AppState.currentState = "background";

  await simulator.walkDistance(50);

  expect(listStoredSegments(context)).toHaveLength(2);
  expect(listNotifications(context, "restarted")).toHaveLength(1);
});

it("leaves a paused recording as it is", async () => {
  const { context } = await startTestRecording();
  await pauseRecording(context);
  const expected = findRecording(context.db);

  recoverRecording(await restartProcess(context));

  expect(findRecording(context.db)).toEqual(expected);
});
