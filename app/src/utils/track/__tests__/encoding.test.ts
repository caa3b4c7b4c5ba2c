import fc from "fast-check";

import { decodeTrack, encodeTrack } from "../encoding";

const pointArbitrary = fc.record({
  lat: fc.integer({ min: -9e8, max: 9e8 }).map((value) => value / 1e7),
  lon: fc.integer({ min: -18e8, max: 18e8 }).map((value) => value / 1e7),
  ele: fc.option(fc.integer({ min: -50_000, max: 900_000 }).map((value) => value / 100)),
  t: fc.option(fc.integer({ min: 0, max: 4e12 })),
});

it("restores points, missing values and segments", () => {
  fc.assert(
    fc.property(fc.array(fc.array(pointArbitrary)), (track) => {
      expect(decodeTrack(encodeTrack(track))).toEqual(track);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it("reads the stored format", () => {
  const storedText = '[{"lat":[471000000,5],"lon":[96000000,-5],"ele":[null,123456],"t":[1000,null]}]';

  expect(decodeTrack(storedText)).toEqual([
    [
      { lat: 47.1, lon: 9.6, ele: null, t: 1000 },
      { lat: 47.1000005, lon: 9.5999995, ele: 1234.56, t: null },
    ],
  ]);
});
