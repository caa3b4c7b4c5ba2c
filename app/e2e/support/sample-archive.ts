import { createTrailTrack } from "./archive";
import type { TestHike } from "./gpx";
import { PLACES } from "./places";

type PlaceKey = keyof typeof PLACES;

/** A hike is a round trip unless `isOneWay` is set. */
const SAMPLE_HIKES: [name: string, start: string, placeKeys: PlaceKey[], isOneWay?: boolean][] = [
  ["Raven Head ridge", "2026-09-26T09:40", ["village", "easyPeak", "westPeak", "westSaddle"]],
  ["Around Mirror Lake", "2026-09-12T12:10", ["village", "lakeShore", "spring"]],
  ["Sunrise on Gentian Top", "2026-09-05T05:30", ["village", "restZonePeak"]],
  ["Over Crystal Pass", "2026-08-16T09:15", ["hut", "northSaddle", "eastPeak", "hamlet", "village"], true],
  ["Summit day", "2026-08-15T07:20", ["hut", "highestPeak"]],
  ["Up to Glacier Hut", "2026-08-14T14:05", ["village", "lakeShore", "hut"], true],
  ["After-work lap", "2026-06-10T19:30", ["village", "easyPeak"]],
  ["Golden larches at Clover Alp", "2025-10-18T12:00", ["village", "hamlet"]],
  ["The Needle, at last", "2025-08-23T07:00", ["hut", "hardPeak"]],
  ["West ridge traverse", "2025-07-19T08:30", ["village", "easyPeak", "westPeak", "alpinePeak"]],
  ["Shepherd's loop", "2024-09-07T09:45", ["village", "restZonePeak", "eastSaddle", "eastPeak"]],
  ["Birthday picnic", "2024-05-25T12:30", ["parking", "easyPeak"]],
  ["Ibex Horn by Cold Spring", "2023-08-12T08:10", ["village", "spring", "alpinePeak"]],
  ["Windy Gap in the fog", "2022-09-17T10:20", ["village", "viewpoint", "westSaddle", "westPeak"]],
  ["Our first summit", "2020-07-04T11:00", ["busStop", "easyPeak"]],
];

/** Seven years of hikes on the sample region's trails, latest first. */
export function createSampleHikes(): Promise<TestHike[]> {
  return Promise.all(
    SAMPLE_HIKES.map(async ([name, start, placeKeys, isOneWay]) => {
      const places = placeKeys.map((key) => PLACES[key]);
      return { name, track: await createTrailTrack(places, `${start}Z`, !isOneWay) };
    }),
  );
}
