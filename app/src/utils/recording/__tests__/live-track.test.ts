import { createPoint } from "@/test/fixtures/geo";

import { EMPTY_LIVE_TRACK, extendLiveTrack, listTailSegments } from "../live-track";

const POINTS = Array.from({ length: 1020 }, (_, index) => ({ ...createPoint(index), segmentIndex: 0 }));
const LONG_TRACK = extendLiveTrack(EMPTY_LIVE_TRACK, POINTS.slice(0, 1000));

it("leaves the base of a long track unchanged by a new point", () => {
  expect(extendLiveTrack(LONG_TRACK, [POINTS[1000]]).base).toBe(LONG_TRACK.base);
});

it("merges a tail of more than 1% into the base", () => {
  expect(extendLiveTrack(LONG_TRACK, POINTS.slice(1000))).toEqual({ base: POINTS, tail: [] });
});

it("joins the tail to the base", () => {
  expect(listTailSegments(extendLiveTrack(LONG_TRACK, [POINTS[1000]]))).toEqual([POINTS.slice(999, 1001)]);
});

it("does not join the tail to the base across a pause", () => {
  const point = { ...POINTS[1000], segmentIndex: 1 };

  expect(listTailSegments(extendLiveTrack(LONG_TRACK, [point]))).toEqual([[POINTS[999]], [point]]);
});
