import fc from "fast-check";

import { createPoint, START_TIME } from "@/test/fixtures/geo";
import { createFix } from "@/test/fixtures/recording";
import { calculateStatistics, readStatistics } from "@/utils/track/statistics";

import { GpsSimulator } from "../../../../dev/stand-ins/gps-simulator";
import { SimulatedLocationProvider } from "../../../../dev/stand-ins/simulated-location-provider";
import { splitIntoSegments } from "../live-track";
import { applyFixes, applyPause, applyResume, createRecording, endSegment, getElapsedTime } from "../recording";

const NEW_RECORDING = createRecording("hike", null, START_TIME);

function recordFixes(fixes) {
  return applyFixes(NEW_RECORDING, fixes, null);
}

function listPointTimes(fixes) {
  return recordFixes(fixes).points.map((point) => (point.t - START_TIME) / 1000);
}

function createWalk(durationS, speedMPerS, overrides = {}) {
  return Array.from({ length: durationS + 1 }, (_, timeS) => createFix(timeS, timeS * speedMPerS, 0, overrides));
}

function createNoisyFixes(durationS, isWalking) {
  const provider = Object.assign(new SimulatedLocationProvider(), { time: START_TIME });
  const simulator = new GpsSimulator(provider, [createPoint(0, 0, 1000), createPoint(3000, 0, 1600)]);
  Object.assign(simulator.walk, { hasNoise: true, isWalking });
  return simulator.generateFixes(durationS);
}

describe("sampling", () => {
  it("samples every 5 s at walking speed", () => {
    expect(listPointTimes(createWalk(12, 1))).toEqual([0, 5, 10]);
  });

  it("samples every 10 m at a higher speed", () => {
    expect(listPointTimes(createWalk(7, 4))).toEqual([0, 3, 6]);
  });

  it("discards a fix whose accuracy is worse than 50 m", () => {
    expect(listPointTimes([createFix(0, 0, 0, { accuracyM: 50.1 }), createFix(1, 0, 0, { accuracyM: 50 })])).toEqual([
      1,
    ]);
  });

  it("rejects a cached fix from before the start", () => {
    expect(listPointTimes([createFix(-1, 900), createFix(1)])).toEqual([1]);
  });

  it("orders a batch by time", () => {
    expect(listPointTimes(createWalk(12, 1).reverse())).toEqual([0, 5, 10]);
  });

  it("ignores a batch that is delivered twice", () => {
    const fixes = createWalk(30, 1);

    expect(applyFixes(recordFixes(fixes).recording, fixes, null)).toBeNull();
  });

  it("gives the same result however the fixes are batched", () => {
    const fixes = createNoisyFixes(120, true);
    const expected = recordFixes(fixes).recording;

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 110 }), (splitIndex) => {
        const stored = JSON.parse(JSON.stringify(recordFixes(fixes.slice(0, splitIndex)).recording));
        expect(applyFixes(stored, fixes.slice(splitIndex), null).recording).toEqual(expected);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe("positions", () => {
  it("stores positions unsmoothed", () => {
    const { lat, lon } = createPoint(10, 10);

    expect(recordFixes([createFix(0), createFix(10, 10, 10), createFix(20, 0, 20)]).points[1]).toMatchObject({
      lat,
      lon,
    });
  });

  it("leaves out a single outlier", () => {
    const fixes = createWalk(60, 1).with(31, createFix(31, 31, 400));

    expect(recordFixes(fixes).recording.statistics.distanceM).toBeLessThan(61);
  });

  it("counts less than 150 m during a 30-minute rest with noise", () => {
    expect(recordFixes(createNoisyFixes(1800, false)).recording.statistics.distanceM).toBeLessThan(150);
  });

  it("measures a noisy climb within 8% in distance and 5% in ascent", () => {
    const { distanceM, ascentM } = recordFixes(createNoisyFixes(3000, true)).recording.statistics;

    expect(Math.abs(distanceM / 3000 - 1)).toBeLessThan(0.08);
    expect(Math.abs(ascentM / 600 - 1)).toBeLessThan(0.05);
  });

  it("counts a slow climb with poor accuracy as moving time", () => {
    const { statistics } = recordFixes(createWalk(1800, 0.2, { accuracyM: 20 })).recording;

    expect(readStatistics(statistics).movingTimeS).toBeGreaterThan(1650);
  });

  it("includes a final rest in the total time", () => {
    const { recording } = endSegment(recordFixes(createWalk(600, 0)).recording);

    expect(readStatistics(recording.statistics)).toMatchObject({ distanceM: 0, movingTimeS: 0, totalTimeS: 600 });
  });
});

describe("elevation", () => {
  it("converts the ellipsoid height to sea level", () => {
    const naafkopfFix = createFix(0, 0, 0, { lat: 47.06077, lon: 9.60705, ellipsoidHeightM: 2571 + 47.5 });

    expect(recordFixes([naafkopfFix]).points[0].ele).toBeCloseTo(2571, 0);
  });

  it("follows a step with a time constant of 60 s", () => {
    const [first, second] = recordFixes([createFix(0), createFix(60, 60, 0, { ellipsoidHeightM: 1150 })]).points;

    expect(second.ele - first.ele).toBeCloseTo(63.2, 1);
  });

  it("stores null for a fix without a height", () => {
    expect(recordFixes([createFix(0), createFix(10, 10, 0, { ellipsoidHeightM: null })]).points[1].ele).toBeNull();
  });
});

describe("a pause", () => {
  const before = recordFixes(createWalk(100, 1));
  const paused = applyPause(before.recording, START_TIME + 100_000);
  const resumed = applyResume(paused.recording, START_TIME + 700_000);
  const after = applyFixes(resumed, [createFix(650, 900), createFix(700, 1000), createFix(750, 1050)], null);

  it("counts no distance across the gap", () => {
    expect(after.recording.statistics.distanceM).toBeCloseTo(150, 0);
  });

  it("stops the elapsed time", () => {
    expect(getElapsedTime(after.recording, START_TIME + 750_000)).toBe(150_000);
  });

  it("keeps the live statistics equal to those of the stored track", () => {
    const track = splitIntoSegments([...before.points, ...paused.points, ...after.points]);

    expect(readStatistics(after.recording.statistics)).toEqual(calculateStatistics(track));
  });
});
