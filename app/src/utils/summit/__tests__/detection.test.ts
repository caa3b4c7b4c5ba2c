import { createPoint, START_TIME } from "@/test/fixtures/geo";
import { createPoi } from "@/test/fixtures/map-data";

import { detectSummits } from "../detection";

const PEAK = createPoi({ eleM: 2000 });

function detectConfirmedFlags(track, pois = [PEAK]) {
  return detectSummits(track, pois).map((summit) => summit.confirmed);
}

it.each([
  [20, 2000],
  [49.8, 2000],
  [0, 1970],
  [0, 2030],
])("counts a point %d m from the peak at %d m", (distanceM, eleM) => {
  expect(detectConfirmedFlags([[createPoint(500, 0, 1800), createPoint(distanceM, 0, eleM)]])).toEqual([true]);
});

it("ignores a track that stays more than 50 m away", () => {
  expect(detectConfirmedFlags([[createPoint(-500, 50.2, 2000), createPoint(500, 50.2, 2000)]])).toEqual([]);
});

it.each([1969, 2031, null])("suggests a point on the peak whose elevation is %p", (eleM) => {
  expect(detectConfirmedFlags([[createPoint(500, 0, 1800), createPoint(0, 0, eleM)]])).toEqual([false]);
});

it("suggests a peak without an elevation", () => {
  expect(detectConfirmedFlags([[createPoint(0, 0, 2000)]], [createPoi({ eleM: null })])).toEqual([false]);
});

it("treats elevations that are all 0 as missing", () => {
  expect(detectConfirmedFlags([[createPoint(0, 0, 0), createPoint(9, 0, 0)]], [createPoi({ eleM: 20 })])).toEqual([
    false,
  ]);
});

it("suggests a pass between two sparse points, at the interpolated time", () => {
  const [summit] = detectSummits([[createPoint(-100, 0, 2000, 0), createPoint(300, 0, 2000, 400)]], [PEAK]);

  expect(summit.confirmed).toBe(false);
  expect(summit.reachedAt).toBeCloseTo(START_TIME + 100_000, 0);
});

it("finds nothing in the gap between two segments", () => {
  expect(detectConfirmedFlags([[createPoint(-100, 0, 2000)], [], [createPoint(100, 0, 2000)]])).toEqual([]);
});

it("reports a peak that is reached twice once, at the closer point", () => {
  const track = [[createPoint(30, 0, 2000, 0), createPoint(900, 0, 1800, 600), createPoint(5, 0, 2000, 1200)]];

  expect(detectSummits(track, [PEAK])).toEqual([{ peak: PEAK, confirmed: true, reachedAt: START_TIME + 1_200_000 }]);
});

it("prefers a point that counts to a closer one that does not", () => {
  expect(detectConfirmedFlags([[createPoint(0, 0, 1900), createPoint(40, 0, 2000)]])).toEqual([true]);
});

it("ignores POIs that are not peaks", () => {
  expect(detectConfirmedFlags([[createPoint(0, 0, 2000)]], [createPoi({ kind: "hut" })])).toEqual([]);
});
