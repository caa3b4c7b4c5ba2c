import { createPoint, ORIGIN, START_TIME } from "@/test/fixtures/geo";
import { calculateDistance } from "@/utils/geo/distance";

import { locatePhotos } from "../position";

/** Walks 1 km, rests for two hours, walks 1 km, and continues 3 km further on after two more hours. */
const TRACK = [
  [createPoint(0, 0, null, 0), createPoint(1000, 0, null, 1000)],
  [createPoint(1000, 0, null, 8200), createPoint(2000, 0, null, 9200)],
  [createPoint(5000, 0, null, 16_400)],
];

function findDistanceAt(timeS, track = TRACK) {
  const [position] = locatePhotos([{ lat: null, lon: null, takenAt: START_TIME + timeS * 1000 }], track);
  return position && Math.round(calculateDistance(ORIGIN, position));
}

it("prefers the EXIF position to the time", () => {
  const [position] = locatePhotos([{ lat: 46, lon: 8, takenAt: START_TIME }], TRACK);

  expect(position).toEqual({ lat: 46, lon: 8 });
});

it.each([
  ["between two points", 250, 250],
  ["during a rest", 4000, 1000],
  ["shortly before the start", -600, 0],
  ["shortly after the end", 17_000, 5000],
])("locates a photo taken %s", (_, timeS, expectedDistanceM) => {
  expect(findDistanceAt(timeS)).toBe(expectedDistanceM);
});

it.each([
  ["the day before", -86_400],
  ["in the middle of an unrecorded stretch", 13_000],
])("does not locate a photo taken %s", (_, timeS) => {
  expect(findDistanceAt(timeS)).toBeNull();
});

it("does not locate a photo on a track without times", () => {
  expect(findDistanceAt(0, [[createPoint(0), createPoint(100)]])).toBeNull();
});
