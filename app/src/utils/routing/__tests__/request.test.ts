import { createPoint, ORIGIN } from "@/test/fixtures/geo";
import type { LatLon } from "@/types/geo";
import { findTile } from "@/utils/geo/tiles";

import { GRAPH_ZOOM } from "../graph-tile";
import { selectGraphTiles } from "../request";

function selectTiles(waypoints: LatLon[], storedPositions: LatLon[]) {
  const storedTiles = storedPositions.map((position) => findTile(position, GRAPH_ZOOM));
  return selectGraphTiles({ waypoints, roundTrip: false, maxGrade: "T3" }, ({ x, y }) =>
    storedTiles.some((tile) => tile.x === x && tile.y === y),
  );
}

function matchRouteError(fields: object) {
  return expect.objectContaining({ body: expect.objectContaining(fields) });
}

it("selects the stored tiles near the waypoints, and none far away", () => {
  const tiles = selectTiles([ORIGIN, ORIGIN], [ORIGIN, createPoint(7000), createPoint(50_000)]);

  expect(tiles).toEqual([
    { zoom: 13, x: 4314, y: 2878 },
    { zoom: 13, x: 4316, y: 2878 },
  ]);
});

it("names a waypoint whose tile is not stored", () => {
  expect(() => selectTiles([ORIGIN, createPoint(7000)], [ORIGIN])).toThrow(
    matchRouteError({ code: "outside_coverage", waypointIndex: 1 }),
  );
});

it("refuses more than 50 waypoints", () => {
  expect(() => selectTiles(Array(51).fill(ORIGIN), [ORIGIN])).toThrow(matchRouteError({ code: "too_many_waypoints" }));
});
