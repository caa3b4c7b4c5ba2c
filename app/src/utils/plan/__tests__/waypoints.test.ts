import { createPoint } from "@/test/fixtures/geo";

import { addWaypoint, findInsertion, insertVia, moveWaypoint, removeWaypoint, swapWaypoints } from "../waypoints";

function createPlace(name) {
  return { lat: 47, lon: 9, name };
}

function createWaypoints(...names) {
  return names.map(createPlace).reduce(addWaypoint, []);
}

function describeWaypoints(waypoints) {
  return waypoints.map(({ order, name, kind }) => `${order} ${name} ${kind}`);
}

test("the first position is the start, and later ones are destinations", () => {
  expect(describeWaypoints(createWaypoints("A", "B", "C"))).toEqual([
    "0 A start",
    "1 B destination",
    "2 C destination",
  ]);
});

test("the next position replaces a deleted start", () => {
  const waypoints = addWaypoint(removeWaypoint(createWaypoints("A", "B"), 0), createPlace("C"));

  expect(describeWaypoints(waypoints)).toEqual(["0 C start", "1 B destination"]);
});

test("a via becomes the destination when that is deleted", () => {
  const waypoints = removeWaypoint(insertVia(createWaypoints("A", "B"), 1, createPlace("V")), 2);

  expect(describeWaypoints(waypoints)).toEqual(["0 A start", "1 V destination"]);
});

test("swapping the first two waypoints changes the start", () => {
  const waypoints = swapWaypoints(createWaypoints("A", "B", "C"), 0);

  expect(describeWaypoints(waypoints)).toEqual(["0 B start", "1 A destination", "2 C destination"]);
});

test("a waypoint that is moved off its POI loses the name", () => {
  const [, destination] = moveWaypoint(createWaypoints("A", "B"), 1, { lat: 46, lon: 8 });

  expect(destination).toEqual({ lat: 46, lon: 8, order: 1, kind: "destination" });
});

describe("a tap on a triangular round trip", () => {
  const route = {
    geometry: [createPoint(0), createPoint(1000), createPoint(0, 1000), createPoint(0)],
    snappedWaypoints: [{ geometryIdx: 0 }, { geometryIdx: 1 }, { geometryIdx: 2 }],
  };

  test.each([
    ["first", createPoint(500, 10), 1],
    ["second", createPoint(500, 510), 2],
    ["return", createPoint(10, 500), 3],
  ])("inserts into the %s leg", (_, position, expectedIndex) => {
    expect(findInsertion(route, position, 20).index).toBe(expectedIndex);
  });

  test("inserts nothing beyond the tolerance", () => {
    expect(findInsertion(route, createPoint(500, -30), 20)).toBeNull();
  });
});
