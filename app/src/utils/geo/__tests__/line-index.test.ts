import { createPoint } from "@/test/fixtures/geo";

import { LineIndex } from "../line-index";

it("measures to the line segment, not to its vertices", () => {
  const nearest = new LineIndex([createPoint(0), createPoint(2000)]).findNearest(createPoint(500, 40));

  expect(nearest).toMatchObject({ distanceM: expect.closeTo(40, 0), fraction: expect.closeTo(0.25) });
});

it("compares distances in metres, not in degrees", () => {
  const line = [createPoint(-500, 100), createPoint(80, 100), createPoint(80, -500)];

  expect(new LineIndex(line).findNearest(createPoint(0)).startIndex).toBe(1);
});

it("finds both passes of an out-and-back line", () => {
  const index = new LineIndex([createPoint(0), createPoint(1000), createPoint(0)]);

  expect(index.findWithin(createPoint(300, 10), 50).map((projection) => projection.startIndex)).toEqual([0, 1]);
});

it("accepts a line of one point", () => {
  expect(new LineIndex([createPoint(0)]).findNearest(createPoint(0, 30)).distanceM).toBeCloseTo(30, 0);
});
