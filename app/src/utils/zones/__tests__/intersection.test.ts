import { createPoint } from "@/test/fixtures/geo";
import { createSquareRing, createZone } from "@/test/fixtures/map-data";

import { findIntersectingZones, findZonesAt } from "../intersection";

const ZONE = createZone();

it("finds a zone that a line segment crosses with no vertex inside", () => {
  expect(findIntersectingZones([ZONE], [[createPoint(-500), createPoint(500)]])).toEqual([ZONE]);
});

it("finds a zone that contains the whole line", () => {
  expect(findIntersectingZones([ZONE], [[createPoint(-10), createPoint(10)]])).toEqual([ZONE]);
});

it("ignores a line that passes a corner within the zone's bounding box", () => {
  expect(findIntersectingZones([ZONE], [[createPoint(0, 250), createPoint(250, 0)]])).toEqual([]);
});

it("ignores a line inside a hole", () => {
  const polygon = { type: "MultiPolygon", coordinates: [[createSquareRing(100), createSquareRing(50)]] };

  expect(findIntersectingZones([createZone({ polygon })], [[createPoint(-10), createPoint(10)]])).toEqual([]);
});

it("ignores a zone in the gap between two segments", () => {
  const track = [
    [createPoint(-500), createPoint(-200)],
    [createPoint(200), createPoint(500)],
  ];

  expect(findIntersectingZones([ZONE], track)).toEqual([]);
});

it("finds every zone that overlaps at a position", () => {
  expect(findZonesAt([ZONE, createZone({ id: "way/2" })], createPoint(0))).toHaveLength(2);
});
