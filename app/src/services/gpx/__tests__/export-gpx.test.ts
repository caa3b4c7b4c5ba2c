import { unzipSync } from "fflate";

import { findTrack } from "@/db/hike-repository";
import { TEMPORARY_ROOT_DIRECTORY } from "@/services/files/temporary-files";
import { saveImportedRoute } from "@/services/plan/imported-route";
import { createTestContext } from "@/test/context";
import { createTrack, saveHike } from "@/test/fixtures/hikes";
import { parseGpx } from "@/utils/gpx/parse-gpx";

import { createHikeArchive, exportGpx } from "../export-gpx";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function createArchive(signal = new AbortController().signal) {
  return createHikeArchive(context, signal, jest.fn());
}

it("shares a hike with its name, notes and stored track", async () => {
  const { id } = saveHike(context.db, { name: "Up/down", notes: "Windy" });

  await exportGpx(context, { hikeId: id });

  const [{ name, bytes }] = context.platform.sharing.sharedFiles;
  expect(name).toBe("2026-07-10 Up down.gpx");
  expect((await parseGpx(bytes)).tracks).toMatchObject([
    { name: "Up/down", notes: "Windy", segments: findTrack(context.db, id) },
  ]);
});

it("shares a planned route as a track without times", async () => {
  const routeId = saveImportedRoute(context, { name: "Plan", segments: createTrack() });

  await exportGpx(context, { routeId });

  const [track] = (await parseGpx(context.platform.sharing.sharedFiles[0].bytes)).tracks;
  expect(track.segments[0].map((point) => point.t)).toEqual([null, null, null]);
});

it("gives hikes of the same name and date their own zip entries", async () => {
  saveHike(context.db, { name: "Tour" });
  saveHike(context.db, { name: "Tour" });

  const zipPath = await createArchive();

  const entries = unzipSync(await context.platform.cache.readBytes(zipPath));
  expect(Object.keys(entries)).toEqual(["2026-07-10 Tour.gpx", "2026-07-10 Tour (2).gpx"]);
});

it("leaves no file behind when the storage fills up", async () => {
  saveHike(context.db);
  saveHike(context.db);
  context.platform.cache.freeBytes = 1000;

  await expect(createArchive()).rejects.toThrow("No space");
  expect(await context.platform.cache.listFiles(TEMPORARY_ROOT_DIRECTORY)).toEqual([]);
});

it("stops when it is cancelled", async () => {
  saveHike(context.db);

  await expect(createArchive(AbortSignal.abort())).rejects.toThrow("aborted");
});
