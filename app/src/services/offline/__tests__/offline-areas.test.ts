import { DAY_MS } from "@/constants/time";
import { findCachedCell, saveCachedCell } from "@/db/cell-repository";
import { isOnlineAtom } from "@/services/connection/connection-state";
import { loadMapData } from "@/services/map-data/cell-cache";
import { ZONES } from "@/services/map-data/datasets";
import { START_TIME } from "@/test/fixtures/geo";
import { CHECKED_SOURCES, createPoi, createZone, UNAVAILABLE_SOURCES } from "@/test/fixtures/map-data";
import {
  createOfflineContext,
  downloadArea,
  EAST_BBOX,
  findArea,
  killAppDuring,
  listStoredKeys,
  listStoredVersions,
  REMOTE_BBOX,
  restartApp,
  serveTiles,
  WEST_BBOX,
} from "@/test/fixtures/offline";
import { listCellsInBounds } from "@/utils/geo/grid";
import { getTileKey, listAreaTiles } from "@/utils/offline/area-tiles";

import { findHighestPeakName } from "../area-cells";
import { processDownloadQueue } from "../download-queue";
import { cancelDownload, deleteOfflineArea, updateOfflineArea } from "../offline-areas";
import { cleanUpStorage, resumeDownloads } from "../offline-job";
import { measureStorageUsage } from "../tile-store";

const EAST_KEYS = listAreaTiles(EAST_BBOX).map(getTileKey).sort();

let context;
let initialFreeBytes;

function setElapsedDays(dayCount) {
  Date.now.mockReturnValue(START_TIME + dayCount * DAY_MS);
}

function updateArea(areaId) {
  updateOfflineArea(context, areaId);
  return processDownloadQueue(context);
}

function getStoredBytes() {
  return initialFreeBytes - context.platform.documents.freeBytes;
}

beforeEach(async () => {
  context = await createOfflineContext();
  initialFreeBytes = context.platform.documents.freeBytes;
  jest.spyOn(Date, "now").mockReturnValue(START_TIME);
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [90, "ready"],
  [90.01, "stale"],
])("an area of %d days is %s", async (dayCount, expectedStatus) => {
  const areaId = await downloadArea(context);

  setElapsedDays(dayCount);

  expect(findArea(context, areaId).status).toBe(expectedStatus);
});

describe("an update", () => {
  let areaId;

  beforeEach(async () => {
    areaId = await downloadArea(context);
    setElapsedDays(1);
    serveTiles(context, 2);
  });

  function failUpdate() {
    context.server.setHandler("/graph", () => Response.json({ code: "internal_error", message: "" }, { status: 500 }));
    return updateArea(areaId);
  }

  it("replaces the tiles and the date", async () => {
    await updateArea(areaId);

    expect(await listStoredVersions(context)).toEqual([2]);
    expect(findArea(context, areaId).downloadedAt).toBe(START_TIME + DAY_MS);
  });

  it("deletes the file of a tile that has become empty", async () => {
    context.server.setHandler("/tiles/terrain", () => new Response(null, { status: 204 }));

    await updateArea(areaId);

    expect(await listStoredVersions(context, "tiles/terrain")).toEqual([]);
  });

  it("keeps the old data if it fails", async () => {
    await failUpdate();

    expect(await listStoredVersions(context)).toEqual([1]);
    expect(findArea(context, areaId)).toMatchObject({ status: "failed", downloadedAt: START_TIME });
  });

  it("keeps only the old data if it is cancelled", async () => {
    await failUpdate();

    await cancelDownload(context, areaId);

    expect(findArea(context, areaId)).toMatchObject({ status: "ready", sizeBytes: getStoredBytes() });
  });
});

describe("a download of newer data", () => {
  beforeEach(async () => {
    await downloadArea(context);
    serveTiles(context, 2);
  });

  it("also replaces the graph of an adjoining area", async () => {
    await downloadArea(context, EAST_BBOX);

    expect(await listStoredVersions(context, "tiles/graph")).toEqual([2]);
  });

  it("leaves the graph of a separate area", async () => {
    await downloadArea(context, REMOTE_BBOX);

    expect(await listStoredVersions(context, "tiles/graph")).toEqual([1, 2]);
  });
});

describe("two overlapping areas", () => {
  let westId;
  let eastId;

  beforeEach(async () => {
    westId = await downloadArea(context, WEST_BBOX);
    eastId = await downloadArea(context, EAST_BBOX);
  });

  it("count their shared tiles once in the total", async () => {
    expect((await measureStorageUsage(context)).usedBytes).toBe(getStoredBytes());
  });

  it("leave exactly the other's tiles when one is deleted", async () => {
    await deleteOfflineArea(context, westId);

    expect(await listStoredKeys(context)).toEqual(EAST_KEYS);
  });

  it("leave no file when both are deleted", async () => {
    await deleteOfflineArea(context, westId);
    await deleteOfflineArea(context, eastId);

    expect(await listStoredKeys(context)).toEqual([]);
    expect(getStoredBytes()).toBe(0);
  });

  it("complete an interrupted deletion at the next launch", async () => {
    const kill = killAppDuring(context, "deleteFile", 2);
    void deleteOfflineArea(context, westId);
    await kill;

    await cleanUpStorage(await restartApp(context));

    expect(await listStoredKeys(context)).toEqual(EAST_KEYS);
  });
});

it("keeps the shared tiles of an area that is deleted during another's download", async () => {
  const westId = await downloadArea(context);
  context.server.setHandler("/zones", async () => {
    await deleteOfflineArea(context, westId);
    return { zones: [], sourceStatuses: CHECKED_SOURCES };
  });

  await downloadArea(context, EAST_BBOX);

  expect(await listStoredKeys(context)).toEqual(EAST_KEYS);
});

describe("zones and POIs", () => {
  function respondWithZone(sourceStatuses) {
    context.server.setHandler("/zones", () => ({ zones: [createZone()], sourceStatuses }));
  }

  it("are available offline with their age", async () => {
    respondWithZone(CHECKED_SOURCES);
    await downloadArea(context);
    setElapsedDays(100);
    context.store.set(isOnlineAtom, false);

    expect(await loadMapData(context, ZONES, listCellsInBounds(WEST_BBOX))).toEqual({
      items: [createZone()],
      freshness: { state: "cached", checkedAt: START_TIME },
    });
  });

  it("are marked as incomplete when a source is unavailable", async () => {
    respondWithZone(UNAVAILABLE_SOURCES);

    const areaId = await downloadArea(context);

    expect(findArea(context, areaId)).toMatchObject({ status: "ready", hasAllZones: false, hasAllPois: true });
  });

  it("are completed once the source answers", async () => {
    respondWithZone(UNAVAILABLE_SOURCES);
    const areaId = await downloadArea(context);
    respondWithZone(CHECKED_SOURCES);

    await resumeDownloads(context);

    expect(findArea(context, areaId).hasAllZones).toBe(true);
  });

  it("are not requested again while they are complete", async () => {
    await downloadArea(context);

    await resumeDownloads(context);

    expect(context.server.listRequestUrls("/zones")).toHaveLength(1);
  });

  it("keep the area queued if the connection is lost while they load", async () => {
    context.server.setHandler("/zones", () => {
      context.platform.connectivity.setAirplaneMode(true);
      throw new Error("Connection reset.");
    });

    expect(findArea(context, await downloadArea(context)).status).toBe("queued");
  });

  it("name an area after the highest peak within it", async () => {
    const pois = [
      createPoi({ osmId: "node/1", name: "Low", lat: 47.095, eleM: 1500 }),
      createPoi({ osmId: "node/2", name: "High", lat: 47.095, eleM: 2500 }),
      createPoi({ osmId: "node/3", name: "Outside", lat: 47.2, eleM: 3000 }),
    ];
    context.server.setHandler("/pois", () => ({ pois, sourceStatuses: CHECKED_SOURCES }));
    await downloadArea(context);

    expect(findHighestPeakName(context, WEST_BBOX)).toBe("High");
  });
});

it.each([
  ["deletes an old cell outside every area", "0/0", 31, false, false],
  ["keeps a recent cell", "0/0", 29, false, true],
  ["keeps the old cell of an area", "38/188", 31, false, true],
  ["keeps an old cell while offline", "0/0", 31, true, true],
])("pruning %s", async (_name, cellId, dayCount, isOffline, isKept) => {
  const key = { dataset: "zones", cellId };
  await downloadArea(context);
  saveCachedCell(context.db, key, { items: [], checkedAt: null });
  setElapsedDays(dayCount);
  context.platform.connectivity.setAirplaneMode(isOffline);

  await cleanUpStorage(context);

  expect(findCachedCell(context.db, key) !== null).toBe(isKept);
});
