import fc from "fast-check";

import { createTestContext } from "@/test/context";
import { createPoint, ORIGIN, START_TIME } from "@/test/fixtures/geo";
import { createTrack, saveHike } from "@/test/fixtures/hikes";
import { createTrackFingerprint } from "@/utils/hike/fingerprint";
import { decodeTrack, encodeTrack } from "@/utils/track/encoding";

import { findDuplicateHike, findHike, findTrack } from "../hike-repository";

const UNTIMED_TRACK = [[createPoint(0), createPoint(500)]];

let db;
beforeEach(async () => ({ db } = await createTestContext()));

it("stores the statistics and timing of the track", () => {
  const { id } = saveHike(db);

  expect(findHike(db, id)).toMatchObject({
    status: "completed",
    distanceM: expect.closeTo(2000, 0),
    ascentM: 200,
    totalTimeS: 3600,
    startedAt: START_TIME,
    localDate: "2026-07-10",
  });
});

it("dates a hike in the time zone of its start", () => {
  const hike = saveHike(db, { track: [[{ lat: -43.7, lon: 170.1, ele: 800, t: Date.parse("2025-12-31T19:00Z") }]] });

  expect(hike).toMatchObject({ timeZone: "Pacific/Auckland", localDate: "2026-01-01" });
});

it("saves a track without times on the chosen date, with no duration", () => {
  const hike = saveHike(db, { track: UNTIMED_TRACK, localDate: "2019-08-03" });

  expect(hike).toMatchObject({ localDate: "2019-08-03", startedAt: Date.parse("2019-08-03T10:00Z"), totalTimeS: null });
});

it("refuses a track without times when no date is chosen", () => {
  expect(() => saveHike(db, { track: UNTIMED_TRACK })).toThrow("localDate is required");
});

it("keeps the time of day when the chosen date has another UTC offset", () => {
  const track = [[{ ...ORIGIN, ele: null, t: Date.parse("2026-07-10T00:30+02:00") }]];

  const { id } = saveHike(db, { track, localDate: "2026-01-05" });

  expect(findTrack(db, id)[0][0].t).toBe(Date.parse("2026-01-05T00:30+01:00"));
});

it("recognises a duplicate that was saved with another date", () => {
  const { id } = saveHike(db, { localDate: "2020-01-01" });

  expect(findDuplicateHike(db, createTrackFingerprint(createTrack())).id).toBe(id);
});

it("does not take the same way at another time for a duplicate", () => {
  saveHike(db);
  const laterTrack = [createTrack()[0].map((point) => ({ ...point, t: point.t + 1000 }))];

  expect(findDuplicateHike(db, createTrackFingerprint(laterTrack))).toBeNull();
});

it("gives a track the same fingerprint after it is stored", () => {
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    ele: fc.constant(null),
    t: fc.option(fc.double({ min: 1e12, max: 2e12, noNaN: true })),
  });

  fc.assert(
    fc.property(fc.array(fc.array(point)), (track) => {
      expect(createTrackFingerprint(decodeTrack(encodeTrack(track)))).toBe(createTrackFingerprint(track));
    }),
    { seed: 1 },
  );
});

it("saves nothing when the caller's transaction fails", () => {
  function saveAndFail(tx) {
    saveHike(tx, { id: "hike" });
    throw new Error("Disk full.");
  }

  expect(() => db.transaction(saveAndFail)).toThrow("Disk full.");
  expect([findHike(db, "hike"), findTrack(db, "hike")]).toEqual([null, null]);
});
