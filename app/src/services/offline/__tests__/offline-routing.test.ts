import { ConnectionError } from "@/api/request";
import { isOnlineAtom } from "@/services/connection/connection-state";
import { requestRoute } from "@/services/plan/routing";
import { createGraphResponse, createOfflineContext, downloadArea, REMOTE_BBOX } from "@/test/fixtures/offline";
import { GRAPH_TILES, ROUTING_CASES } from "@/test/fixtures/routing-vectors";
import { calculateBounds, getCenter } from "@/utils/geo/bounds";
import { interpolatePosition } from "@/utils/geo/distance";
import { findTile } from "@/utils/geo/tiles";
import { decodeGraphTile, getPointPosition, GRAPH_ZOOM } from "@/utils/routing/graph-tile";

import { deleteOfflineArea } from "../offline-areas";

/** A line segment belongs to the tile of its midpoint. */
const TILE_POSITIONS = GRAPH_TILES.map(decodeGraphTile).map((tile) =>
  interpolatePosition(getPointPosition(tile, 0), getPointPosition(tile, 1), 0.5),
);
const ONE_WAY = ROUTING_CASES.find(({ name }) => name === "visits a waypoint in between");
const ROUND_TRIP = ROUTING_CASES.find(({ name }) => name === "returns on another way");
const GRADE_LIMIT = ROUTING_CASES.find(({ expected }) => expected.code === "grade_limit");

let context;
let areaIds;

function findRoute(request) {
  return requestRoute(context, request, new AbortController().signal);
}

beforeEach(async () => {
  context = await createOfflineContext();
  areaIds = [];
  // Each graph tile is an area of its own.
  for (const [index, position] of TILE_POSITIONS.entries()) {
    const { x, y } = findTile(position, GRAPH_ZOOM);
    context.server.setHandler(`/graph/${x}/${y}`, () => createGraphResponse(GRAPH_TILES[index]));
    areaIds.push(await downloadArea(context, calculateBounds([position])));
  }
});

afterEach(() => jest.useRealTimers());

describe("offline", () => {
  beforeEach(async () => {
    await downloadArea(context, REMOTE_BBOX);
    context.store.set(isOnlineAtom, false);
  });

  it.each([
    ["a route", ONE_WAY],
    ["a round trip", ROUND_TRIP],
  ])("finds %s across adjacent areas", async (_name, { request, expected }) => {
    expect((await findRoute(request)).distanceM).toBeCloseTo(expected.distanceM, 0);
  });

  it("reports the grade that a route needs", async () => {
    await expect(findRoute(GRADE_LIMIT.request)).rejects.toMatchObject({ body: GRADE_LIMIT.expected });
  });

  it("does not wait for the server", async () => {
    await findRoute(ONE_WAY.request);

    expect(context.server.listRequestUrls("/route")).toEqual([]);
  });

  it.each([
    ["outside every area", { lat: 47.3, lon: 9.3 }],
    ["in an area beyond a gap", getCenter(REMOTE_BBOX)],
  ])("needs a connection for a waypoint %s", async (_name, waypoint) => {
    const waypoints = [ONE_WAY.request.waypoints[0], waypoint];

    await expect(findRoute({ ...ONE_WAY.request, waypoints })).rejects.toThrow(ConnectionError);
  });

  it("needs a connection once the areas are deleted", async () => {
    await findRoute(ONE_WAY.request);

    for (const areaId of areaIds) await deleteOfflineArea(context, areaId);

    await expect(findRoute(ONE_WAY.request)).rejects.toThrow(ConnectionError);
  });

  it("reads the graph once for several routes", async () => {
    const readBytes = jest.spyOn(context.platform.documents, "readBytes");

    await findRoute(ONE_WAY.request);
    await findRoute(ROUND_TRIP.request);

    expect(readBytes).toHaveBeenCalledTimes(GRAPH_TILES.length);
  });
});

describe("online", () => {
  it("prefers the server's route", async () => {
    context.server.setHandler("/route", () => ({ distanceM: 1 }));

    expect(await findRoute(ONE_WAY.request)).toEqual({ distanceM: 1 });
  });

  it("keeps the server's refusal", async () => {
    context.server.setHandler("/route", () => Response.json({ code: "no_path", message: "" }, { status: 422 }));

    await expect(findRoute(ONE_WAY.request)).rejects.toMatchObject({ body: { code: "no_path" } });
  });

  it("routes on the phone when the server has not answered in 3 s", async () => {
    context.server.setHandler("/route", () => new Promise(() => undefined));
    jest.useFakeTimers();

    const route = findRoute(ONE_WAY.request);
    await jest.advanceTimersByTimeAsync(3000);

    expect((await route).distanceM).toBeCloseTo(ONE_WAY.expected.distanceM, 0);
  });
});
