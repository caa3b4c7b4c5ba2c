import { createPoint } from "@/test/fixtures/geo";

import { addPoint, calculateStatistics, createAccumulator, readStatistics } from "../statistics";

function createClimb(elevations) {
  return [elevations.map((ele, index) => createPoint(index * 10, 0, ele))];
}

function createTimedWalk(getNorthM, durationS) {
  return [
    Array.from({ length: durationS / 5 + 1 }, (_, index) => createPoint(0, getNorthM(index * 5), null, index * 5)),
  ];
}

describe("distance", () => {
  it("sums the haversine distances between points", () => {
    const points = [0, 1, 2].map((lat) => ({ lat, lon: 0, ele: null }));

    expect(calculateStatistics([points]).distanceM).toBeCloseTo(222_390, 0);
  });

  it("counts nothing across the gap between segments", () => {
    const track = [
      [createPoint(0, 0, 1000), createPoint(0, 100, 1000)],
      [createPoint(0, 5000, 2000), createPoint(0, 5100, 2000)],
    ];

    expect(calculateStatistics(track)).toMatchObject({ distanceM: expect.closeTo(200), ascentM: 0 });
  });
});

describe("ascent and descent", () => {
  it("ignores oscillation below 5 m", () => {
    expect(calculateStatistics(createClimb([100, 104, 100, 104, 100]))).toMatchObject({ ascentM: 0, descentM: 0 });
  });

  it("counts a gradual climb whose single steps are below 5 m", () => {
    expect(calculateStatistics(createClimb([100, 103, 106, 109, 112, 102]))).toMatchObject({
      ascentM: 12,
      descentM: 10,
    });
  });

  it("skips points without an elevation", () => {
    expect(calculateStatistics(createClimb([100, null, 120])).ascentM).toBe(20);
  });

  it("treats a single elevation of 0 as a value", () => {
    expect(calculateStatistics(createClimb([0, 20])).ascentM).toBe(20);
  });

  it.each([[[null, null]], [[0, 0]]])("is null for the elevations %j", (elevations) => {
    expect(calculateStatistics(createClimb(elevations))).toMatchObject({
      ascentM: null,
      descentM: null,
      maxEleM: null,
    });
  });
});

describe("time", () => {
  it("counts a slow climb at 0.7 km/h as moving", () => {
    expect(calculateStatistics(createTimedWalk((timeS) => timeS * 0.2, 600)).movingTimeS).toBe(600);
  });

  it("stops counting drift once it fills the 30 s window", () => {
    const statistics = calculateStatistics(createTimedWalk((timeS) => (timeS % 10 === 0 ? 0 : 3), 600));

    expect(statistics.movingTimeS).toBeLessThan(30);
  });

  it("includes a pause in the total time only", () => {
    const track = [
      [createPoint(0, 0, null, 0), createPoint(0, 60, null, 60)],
      [createPoint(0, 900, null, 600), createPoint(0, 960, null, 660)],
    ];

    expect(calculateStatistics(track)).toMatchObject({ movingTimeS: 120, totalTimeS: 660 });
  });

  it.each([
    ["future", 900],
    ["past", -900],
  ])("keeps counting after one time in the %s", (_name, errorS) => {
    const [points] = createTimedWalk((timeS) => timeS, 3600);
    points[360].t += errorS * 1000;

    expect(calculateStatistics([points]).movingTimeS).toBeGreaterThan(3550);
  });

  it("never gives more moving time than total time", () => {
    const [points] = createTimedWalk((timeS) => timeS, 600);

    expect(calculateStatistics([points, points])).toMatchObject({ movingTimeS: 600, totalTimeS: 600 });
  });

  it("is null if only a few points have a time", () => {
    const points = [0, null, null, null, 90_000].map((timeS, index) => createPoint(index * 100, 0, null, timeS));

    expect(calculateStatistics([points])).toMatchObject({ movingTimeS: null, totalTimeS: null });
  });

  it("is null without timestamps", () => {
    expect(calculateStatistics(createClimb([1, 2]))).toMatchObject({ movingTimeS: null, totalTimeS: null });
  });
});

it("gives the same result when the accumulator is stored as JSON after each point", () => {
  const points = Array.from({ length: 20 }, (_, index) => createPoint(index * 7, 0, 1000 + index * 2, index * 5));
  let accumulator = createAccumulator();

  for (const point of points) {
    addPoint(accumulator, point);
    accumulator = JSON.parse(JSON.stringify(accumulator));
  }

  expect(readStatistics(accumulator)).toEqual(calculateStatistics([points]));
});
