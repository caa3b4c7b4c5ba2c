import { STORAGE_RESERVE_BYTES } from "@/constants/limits";
import { checkConnection } from "@/services/connection/connection-state";
import {
  createGraphResponse,
  createOfflineContext,
  createTileResponse,
  downloadArea,
  EAST_BBOX,
  findArea,
  killAppDuring,
  listStoredKeys,
  listStoredVersions,
  restartApp,
  serveTiles,
  WEST_BBOX,
} from "@/test/fixtures/offline";
import { getTileKey, listAreaTiles } from "@/utils/offline/area-tiles";

import { downloadProgressAtom, processDownloadQueue } from "../download-queue";
import { addOfflineArea, cancelDownload, updateOfflineArea } from "../offline-areas";
import { resumeDownloads } from "../offline-job";
import { estimateAreaSize } from "../size-estimate";
import { measureStorageUsage } from "../tile-store";

const WEST_KEYS = listAreaTiles(WEST_BBOX).map(getTileKey).sort();
const SERVER_ERROR = { code: "internal_error", message: "" };

let context;

/** Downloads until the first slope tile, at which the connection is lost. */
async function interruptDownload() {
  context.server.setHandler("/tiles/slope", () => {
    context.platform.connectivity.setAirplaneMode(true);
    throw new Error("Connection reset.");
  });
  return downloadArea(context);
}

async function reconnect(version = 1) {
  serveTiles(context, version);
  context.platform.connectivity.setAirplaneMode(false);
  context.server.requests.length = 0;
  await checkConnection(context);
}

/** Resolves when a slope tile is requested; the server never answers. */
function stallSlopeTiles() {
  return new Promise((resolve) => context.server.setHandler("/tiles/slope", () => new Promise(() => resolve())));
}

beforeEach(async () => {
  context = await createOfflineContext();
});

describe("a download", () => {
  it("stores every tile of the area", async () => {
    const areaId = await downloadArea(context);

    expect(await listStoredKeys(context)).toEqual(WEST_KEYS);
    expect(findArea(context, areaId)).toMatchObject({ status: "ready", hasAllZones: true, hasAllPois: true });
  });

  it("has the size of its files", async () => {
    const initialFreeBytes = context.platform.documents.freeBytes;

    const areaId = await downloadArea(context);

    expect(findArea(context, areaId).sizeBytes).toBe(initialFreeBytes - context.platform.documents.freeBytes);
  });

  it("stores no file for a terrain tile outside the elevation model", async () => {
    context.server.setHandler("/tiles/terrain", () => new Response(null, { status: 204 }));

    await downloadArea(context);

    expect(await listStoredKeys(context)).toEqual(WEST_KEYS.filter((key) => !key.startsWith("terrain")));
  });

  it("does not request the tiles that another area has stored", async () => {
    await downloadArea(context);
    await downloadArea(context, EAST_BBOX);

    const paths = context.server.listRequestUrls("/tiles").map((url) => url.pathname);
    expect(paths).toEqual([...new Set(paths)]);
  });

  it("is refused past the size limit", () => {
    expect(() => addOfflineArea(context, { name: "Alps", bbox: [8, 46, 10, 47] })).toThrow(RangeError);
  });

  it("fails outside the server's regions", async () => {
    const areaId = await downloadArea(context, [7, 46, 7.01, 46.01]);

    expect(findArea(context, areaId)).toMatchObject({ status: "failed", failure: "coverage" });
  });
});

describe("the queue", () => {
  let firstId;
  let secondId;

  beforeEach(async () => {
    const stall = stallSlopeTiles();
    firstId = addOfflineArea(context, { name: "West", bbox: WEST_BBOX });
    secondId = addOfflineArea(context, { name: "East", bbox: EAST_BBOX });
    await stall;
  });

  afterEach(() => Promise.all([secondId, firstId].map((areaId) => cancelDownload(context, areaId))));

  it("downloads one area at a time", () => {
    expect([firstId, secondId].map((areaId) => findArea(context, areaId).status)).toEqual(["downloading", "queued"]);
  });

  it("reports the progress", () => {
    expect(context.store.get(downloadProgressAtom)).toBeGreaterThan(0);
  });

  it("continues with the next area after Cancel", async () => {
    const cancellation = cancelDownload(context, firstId);
    serveTiles(context, 1);
    await cancellation;
    await processDownloadQueue(context);

    expect(await listStoredKeys(context)).toEqual(listAreaTiles(EAST_BBOX).map(getTileKey).sort());
  });

  it("keeps nothing of a cancelled download", async () => {
    await cancelDownload(context, secondId);
    await cancelDownload(context, firstId);

    expect(findArea(context, firstId)).toBeUndefined();
    expect((await measureStorageUsage(context)).usedBytes).toBe(0);
  });
});

describe("an interrupted download", () => {
  it("stays queued and installs no tile", async () => {
    const areaId = await interruptDownload();

    expect(findArea(context, areaId)).toMatchObject({ status: "queued", downloadedAt: null });
    expect(await listStoredKeys(context)).toEqual([]);
  });

  it("resumes after a restart without requesting its staged tiles again", async () => {
    await interruptDownload();
    context = await restartApp(context);
    await reconnect();

    await resumeDownloads(context);

    expect(await listStoredKeys(context)).toEqual(WEST_KEYS);
    expect(context.server.listRequestUrls("/tiles/base")).toEqual([]);
  });

  it("starts again if the server has imported newer data", async () => {
    await interruptDownload();
    await reconnect(2);

    await resumeDownloads(context);

    expect(await listStoredVersions(context)).toEqual([2]);
  });

  it("installs no partly written file", async () => {
    const areaId = await interruptDownload();
    await context.platform.documents.writeFile(`staged-tiles/${areaId}/slope/14/0/0.partial`, "ti");
    await reconnect();

    await resumeDownloads(context);

    expect(await listStoredKeys(context)).toEqual(WEST_KEYS);
  });

  it("completes its installation after a restart, without a connection", async () => {
    const kill = killAppDuring(context, "moveFile", 5);
    const areaId = addOfflineArea(context, { name: "West", bbox: WEST_BBOX });
    await kill;
    context = await restartApp(context);
    context.platform.connectivity.setAirplaneMode(true);
    await checkConnection(context);

    await resumeDownloads(context);

    expect(await listStoredKeys(context)).toEqual(WEST_KEYS);
    expect(findArea(context, areaId).status).toBe("ready");
  });
});

describe("a faulty response", () => {
  const portalPage = () => new Response("<html>Log in</html>", { headers: { "Content-Type": "text/html" } });

  it.each([
    ["a captive portal's page", "/tiles/slope", portalPage, "connection"],
    ["an empty response for a base tile", "/tiles/base", () => new Response(null, { status: 204 }), "connection"],
    ["a truncated graph tile", "/graph", () => createGraphResponse("CBGT"), "connection"],
    ["a server error", "/tiles/slope", () => Response.json(SERVER_ERROR, { status: 500 }), "server"],
  ])("fails the download: %s", async (_name, pathPrefix, handler, failure) => {
    context.server.setHandler(pathPrefix, handler);

    const areaId = await downloadArea(context);

    expect(findArea(context, areaId)).toMatchObject({ status: "failed", failure, downloadedAt: null });
  });

  it("is detectable by its length, because map tiles are requested uncompressed", async () => {
    await downloadArea(context);

    const tileRequest = context.server.requests.find((request) => request.url.includes("/tiles/base/"));
    expect(tileRequest.headers.get("Accept-Encoding")).toBe("identity");
  });

  it("is not among the tiles of the resumed download", async () => {
    context.server.setHandler("/tiles/slope", portalPage);
    await downloadArea(context);
    await reconnect();

    await resumeDownloads(context);

    expect(await listStoredVersions(context)).toEqual([1]);
  });

  it("is retried", async () => {
    const handler = jest.fn(({ url }) => createTileResponse(url, 1)).mockImplementationOnce(portalPage);
    context.server.setHandler("/tiles/base/2/", handler);

    await downloadArea(context);

    expect(await listStoredKeys(context)).toEqual(WEST_KEYS);
  });

  it("is retried after the Retry-After of a rate limit", async () => {
    const requestTimes = [];
    context.server.setHandler("/tiles/base/2/", ({ url }) => {
      requestTimes.push(Date.now());
      if (requestTimes.length > 1) return createTileResponse(url, 1);
      return Response.json({ code: "rate_limited", message: "" }, { status: 429, headers: { "Retry-After": "1" } });
    });

    await downloadArea(context);

    expect(requestTimes[1] - requestTimes[0]).toBeGreaterThan(990);
  });
});

it("does not mix the data of two imports", async () => {
  context.server.setHandler("/tiles/slope", ({ url }) => {
    serveTiles(context, 2);
    return createTileResponse(url, 2);
  });

  await downloadArea(context);

  expect(await listStoredVersions(context)).toEqual([2]);
});

describe("a full disk", () => {
  let areaId;

  beforeEach(async () => {
    context.platform.documents.freeBytes = STORAGE_RESERVE_BYTES + 60;
    areaId = await downloadArea(context);
  });

  it("fails the download before the reserve is used up", () => {
    expect(findArea(context, areaId)).toMatchObject({ status: "failed", failure: "storage" });
  });

  it("lets the download continue once there is space", async () => {
    context.platform.documents.freeBytes = 1e9;

    updateOfflineArea(context, areaId);
    await processDownloadQueue(context);

    expect(findArea(context, areaId)).toMatchObject({ status: "ready", failure: null });
  });
});

it("estimates the size from a sample of each layer", async () => {
  const estimatedBytes = await estimateAreaSize(context, WEST_BBOX, new AbortController().signal);

  expect(context.server.listRequestUrls("/tiles/base")).toHaveLength(8);
  expect(estimatedBytes).toBe(findArea(context, await downloadArea(context)).sizeBytes);
});
