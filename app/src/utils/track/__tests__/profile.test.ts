import { createPoint } from "@/test/fixtures/geo";

import { createProfile, findSampleAtDistance } from "../profile";

it("interpolates the elevation and the gradient between points", () => {
  const profile = createProfile([[createPoint(0, 0, 1000), createPoint(0, 1600, 1400)]]);

  expect(findSampleAtDistance(profile, 800)).toMatchObject({
    eleM: expect.closeTo(1200),
    gradient: expect.closeTo(0.25),
  });
});

it("continues the distance after a gap without counting it", () => {
  const profile = createProfile([
    [createPoint(0, 0, 1000), createPoint(0, 100, 1010)],
    [createPoint(0, 9000, 2000), createPoint(0, 9100, 2010)],
  ]);

  expect(profile.sections[1][0]).toMatchObject({ distanceM: expect.closeTo(100), eleM: 2000 });
});

it("is null for a track without elevations", () => {
  expect(createProfile([[createPoint(0), createPoint(100)]])).toBeNull();
});
