import { createPoint } from "@/test/fixtures/geo";

import { findTimeOutliers } from "../time-outliers";

const YEAR_S = 365 * 86_400;

/** 100 points at intervals of 10 s, each moved in time by `getOffsetS`. */
function createSegment(getOffsetS) {
  return Array.from({ length: 100 }, (_, index) => createPoint(index, 0, null, index * 10 + getOffsetS(index)));
}

it.each([
  [0, YEAR_S],
  [80, YEAR_S],
  [20, -YEAR_S],
])("finds the point at index %i whose time is off by %i s", (outlierIndex, offsetS) => {
  const segment = createSegment((index) => (index === outlierIndex ? offsetS : 0));

  expect(findTimeOutliers(segment)).toEqual([segment[outlierIndex]]);
});

it("accepts a few points after a long rest", () => {
  expect(findTimeOutliers(createSegment((index) => (index > 97 ? 86_400 : 0)))).toEqual([]);
});

it("accepts two recordings that were joined in reverse order", () => {
  expect(findTimeOutliers(createSegment((index) => (index < 30 ? YEAR_S : 0)))).toEqual([]);
});
