import { DAY_MS } from "@/constants/time";
import { isOnlineAtom } from "@/services/connection/connection-state";
import { createTestContext } from "@/test/context";
import { START_TIME } from "@/test/fixtures/geo";
import { CHECKED_SOURCES, createZone, UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";

import { loadMapData } from "../cell-cache";
import { ZONES } from "../datasets";

const CELL = { column: 38, row: 188 };
const NEIGHBOR_CELL = { column: 39, row: 188 };
const ZONE = createZone();

let context;

function respondWith(zones, sourceStatuses = CHECKED_SOURCES) {
  context.server.setHandler("/zones", () => ({ zones, sourceStatuses }));
}

function loadZones(cells = [CELL]) {
  return loadMapData(context, ZONES, cells);
}

async function storeExpiredCell() {
  await loadZones();
  Date.now.mockReturnValue(START_TIME + DAY_MS);
}

beforeEach(async () => {
  context = await createTestContext();
  jest.spyOn(Date, "now").mockReturnValue(START_TIME);
  respondWith([ZONE]);
});

afterEach(() => jest.restoreAllMocks());

it("requests the bounds of the cell", async () => {
  await loadZones();

  expect(context.server.listRequestUrls("/zones")[0].searchParams.get("bbox")).toBe("9.5,47,9.75,47.25");
});

it("does not request a recently checked cell again", async () => {
  await loadZones();
  await loadZones();

  expect(context.server.listRequestUrls("/zones")).toHaveLength(1);
});

it("lists a zone that spans two cells once", async () => {
  expect(await loadZones([CELL, NEIGHBOR_CELL])).toEqual({ items: [ZONE], freshness: { state: "checked" } });
});

it("drops a zone that a complete response no longer has", async () => {
  await storeExpiredCell();
  respondWith([]);

  expect((await loadZones()).items).toEqual([]);
});

it("returns the cache with its age when the request fails", async () => {
  await storeExpiredCell();
  context.platform.connectivity.setAirplaneMode(true);

  expect(await loadZones()).toEqual({ items: [ZONE], freshness: { state: "cached", checkedAt: START_TIME } });
});

it("returns the cache when the server has not answered in 4 s", async () => {
  await storeExpiredCell();
  context.server.setHandler("/zones", () => new Promise(() => undefined));
  jest.useFakeTimers({ doNotFake: ["Date"] });

  const result = loadZones();
  await jest.advanceTimersByTimeAsync(4000);
  jest.useRealTimers();

  expect((await result).freshness).toEqual({ state: "cached", checkedAt: START_TIME });
});

it("keeps known zones when the response is partial", async () => {
  await storeExpiredCell();
  respondWith([], UNAVAILABLE_SOURCES);

  expect(await loadZones()).toEqual({ items: [ZONE], freshness: { state: "cached", checkedAt: START_TIME } });
});

it("does not count a partial response as checked on the next call", async () => {
  respondWith([], UNAVAILABLE_SOURCES);
  await loadZones();

  expect((await loadZones()).freshness).toEqual({ state: "unchecked" });
});

it("reports the age of a source that the server could not refresh", async () => {
  respondWith([ZONE], [{ source: "official_ch", state: "stale", checkedAt: "2026-05-01T00:00:00Z" }]);

  expect((await loadZones()).freshness).toEqual({ state: "cached", checkedAt: Date.UTC(2026, 4, 1) });
});

it("is unchecked when one of several cells was never loaded", async () => {
  await loadZones();
  context.store.set(isOnlineAtom, false);

  expect(await loadZones([CELL, NEIGHBOR_CELL])).toEqual({ items: [ZONE], freshness: { state: "unchecked" } });
});

it("sends no request while offline", async () => {
  context.store.set(isOnlineAtom, false);

  await loadZones();

  expect(context.server.requests).toEqual([]);
});
