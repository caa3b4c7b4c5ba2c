import { findRoute, listRoutes } from "@/db/route-repository";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/fixtures/geo";

import { saveImportedRoute } from "../imported-route";

async function importSegments(...segments) {
  const context = await createTestContext();
  const routeId = saveImportedRoute(context, { name: "Ridge", segments });
  return { route: findRoute(context.db, routeId), routes: listRoutes(context.db) };
}

function createSegment(...eastingsM) {
  return eastingsM.map((eastM) => createPoint(eastM));
}

test("an imported route has the track's figures and an assumed grade", async () => {
  const { route } = await importSegments([createPoint(0, 0, 1000), createPoint(4000, 0, 1600)]);

  expect(route).toMatchObject({
    source: "imported",
    ascentM: 600,
    estDurationMin: expect.closeTo(150),
    pathGrades: [{ grade: "T2", isAssumed: true }],
  });
});

test("a steep stretch of the track is a challenging segment", async () => {
  const { route } = await importSegments([createPoint(0, 0, 1000), createPoint(100, 0, 1070)]);

  expect(route.challengingSegments).toEqual([{ startIdx: 0, endIdx: 1, reason: "steep" }]);
});

test("segments around a pause become one route", async () => {
  const { routes } = await importSegments(createSegment(0, 1000), createSegment(1020, 2000));

  expect(routes).toMatchObject([{ name: "Ridge", distanceM: expect.closeTo(2000) }]);
});

test("a long gap splits the route and is not counted", async () => {
  const { routes } = await importSegments(createSegment(0, 1000), createSegment(9000, 9500));

  expect(routes).toMatchObject([
    { name: "Ridge (1/2)", distanceM: expect.closeTo(1000) },
    { name: "Ridge (2/2)", distanceM: expect.closeTo(500) },
  ]);
});

test("an outlier far from the track becomes no route", async () => {
  const { routes } = await importSegments(createSegment(-20_000), createSegment(0, 1000));

  expect(routes).toMatchObject([{ name: "Ridge", distanceM: expect.closeTo(1000) }]);
});

test("a track that ends at its start is a round trip", async () => {
  const { route } = await importSegments(createSegment(0, 1000, 30));

  expect(route.isRoundTrip).toBe(true);
});

test("a very dense track is simplified and keeps its distance", async () => {
  const { route } = await importSegments(Array.from({ length: 20_001 }, (_, index) => createPoint(index)));

  expect(route.geometry.length).toBeLessThan(2000);
  expect(route.distanceM).toBeCloseTo(20_000);
});
