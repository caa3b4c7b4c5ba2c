import { createPoint } from "@/test/fixtures/geo";
import { createPoi } from "@/test/fixtures/map-data";

import { findRoutePois, listRouteSummits } from "../route-pois";

const OUT_AND_BACK = [createPoint(0), createPoint(2000), createPoint(0)];

function findPois(...pois) {
  return findRoutePois(pois.map(createPoi), OUT_AND_BACK, [0, 2000, 4000]);
}

test("POIs are in walking order, at the distance of their first pass", () => {
  const pois = findPois({ name: "Far", ...createPoint(1500, 20) }, { name: "Near", ...createPoint(400, -60) });

  expect(pois.map(({ name, routeDistanceM }) => [name, Math.round(routeDistanceM)])).toEqual([
    ["Near", 400],
    ["Far", 1500],
  ]);
});

test("a POI over 100 m from the route is left out", () => {
  expect(findPois(createPoint(400, 110))).toEqual([]);
});

test("a bus stop on both sides of the road is listed once", () => {
  const stop = { kind: "transit_stop", name: "Post Office" };

  expect(findPois({ ...stop, ...createPoint(400, 5) }, { ...stop, ...createPoint(420, -5) })).toHaveLength(1);
});

test("unnamed water is listed, but unnamed parking is not", () => {
  expect(findPois({ kind: "parking", name: null }, { kind: "water", name: null })).toMatchObject([{ kind: "water" }]);
});

test("a peak that the route only passes is not one of its summits", () => {
  const pois = findPois({ name: "Passed", ...createPoint(400, 80) }, { name: "Climbed", ...createPoint(2000) });

  expect(listRouteSummits(pois)).toMatchObject([{ name: "Climbed" }]);
});
