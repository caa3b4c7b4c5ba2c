import { gzipSync, zipSync } from "fflate";

import { MAX_GPX_SIZE_BYTES } from "@/constants/limits";
import { listHikeTitles } from "@/db/archive-repository";
import { findHike, findTrack } from "@/db/hike-repository";
import { findRoute } from "@/db/route-repository";
import { TEMPORARY_ROOT_DIRECTORY } from "@/services/files/temporary-files";
import { createTestContext } from "@/test/context";
import { createPoint, START_TIME } from "@/test/fixtures/geo";
import { createDayTrack, createGpxFile, encodeText } from "@/test/fixtures/gpx";
import { saveHike } from "@/test/fixtures/hikes";

import { wrapFileContent } from "../file-content";
import { editCandidate, listCandidates, selectAll, setAllTargets, setMerged } from "../file-results";
import { discardImport, editImport, importSessionsAtom, saveImport, startImport } from "../import-session";

const MONDAY = createGpxFile("monday.gpx", { Monday: createDayTrack(0) });
const TUESDAY = createGpxFile("tuesday.gpx", { Tuesday: createDayTrack(1) });
const UNTIMED = createGpxFile("plan.gpx", { Plan: createDayTrack(null) });
const TWO_DAYS = createGpxFile("Trip.GPX", { Tuesday: createDayTrack(1), Monday: createDayTrack(0) });
const TRUNCATED = { name: "truncated.gpx", bytes: MONDAY.bytes.slice(0, 100) };

let context;
let importId;

beforeEach(async () => {
  context = await createTestContext();
});

function getSession() {
  return context.store.get(importSessionsAtom)[importId];
}

async function waitUntilRead() {
  while (getSession().phase === "reading") await new Promise((resolve) => setTimeout(resolve));
  return getSession().results;
}

function readFiles(files, source = "gpx") {
  const externalFiles = files.map((file) => wrapFileContent(context.platform.cache, file));
  importId = startImport(context, externalFiles, source);
  return waitUntilRead();
}

async function readCandidates(files, source?) {
  return listCandidates(await readFiles(files, source));
}

function changeCandidate(candidate, changes) {
  editImport(context, importId, (results) => editCandidate(results, candidate.id, changes));
}

async function saveFirstRecord() {
  return (await saveImport(context, importId)).records[0].id;
}

function listHikeNames() {
  return listHikeTitles(context.db).map((hike) => hike.name);
}

function listErrorCodes(results) {
  return Object.fromEntries(results.map((result) => [result.name, result.errorCode]));
}

describe("reading", () => {
  it("saves nothing before the user confirms", async () => {
    await readFiles([MONDAY]);

    expect(listHikeNames()).toEqual([]);
  });

  it("gives each file its own result", async () => {
    const results = await readFiles([TRUNCATED, MONDAY]);

    expect(listErrorCodes(results)).toEqual({ "monday.gpx": null, "truncated.gpx": "unreadable" });
  });

  it("names an unnamed track after its file", async () => {
    const [candidate] = await readCandidates([createGpxFile("Lake walk.GPX", { "": createDayTrack(0) })]);

    expect(candidate.name).toBe("Lake walk");
  });

  it("offers a track without times as a planned route", async () => {
    expect(await readCandidates([UNTIMED])).toMatchObject([{ target: "route", localDate: null }]);
  });

  it("offers a community track as a planned route under the report's title", async () => {
    const candidates = await readCandidates([{ ...MONDAY, name: "North ridge" }], "community");

    expect(candidates).toMatchObject([{ name: "North ridge", target: "route" }]);
  });

  it("refuses an oversized file by its size alone", async () => {
    const file = { ...wrapFileContent(context.platform.cache, MONDAY), sizeBytes: MAX_GPX_SIZE_BYTES + 1 };

    importId = startImport(context, [file], "gpx");

    expect(await waitUntilRead()).toMatchObject([{ errorCode: "tooLarge" }]);
  });

  it("reports a file that cannot be copied", async () => {
    context.platform.cache.freeBytes = 0;

    expect(await readFiles([MONDAY])).toMatchObject([{ errorCode: "readFailed" }]);
  });

  it("leaves no file behind when it is cancelled", async () => {
    importId = startImport(context, [wrapFileContent(context.platform.cache, MONDAY)], "gpx");

    discardImport(context, importId);
    await new Promise((resolve) => setTimeout(resolve, 20));

    expect(await context.platform.cache.listFiles(TEMPORARY_ROOT_DIRECTORY)).toEqual([]);
  });
});

describe("zips", () => {
  it("reads plain and gzipped entries, skips macOS metadata and reports other track formats", async () => {
    const bytes = zipSync({
      "2026/MONDAY.GPX": MONDAY.bytes,
      "activities/1.gpx.gz": gzipSync(TUESDAY.bytes),
      "activities/2.fit.gz": encodeText("fit"),
      "__MACOSX/2026/._MONDAY.GPX": encodeText("metadata"),
      "photo.jpg": encodeText("jpeg"),
    });

    const results = await readFiles([{ name: "export", bytes }]);

    expect(listErrorCodes(results)).toEqual({ "MONDAY.GPX": null, "1.gpx.gz": null, "2.fit.gz": "otherFormat" });
  });

  it("keeps the other entries when one is malformed", async () => {
    const bytes = zipSync({ "a.gpx": TRUNCATED.bytes, "b.gpx": MONDAY.bytes });

    expect(listErrorCodes(await readFiles([{ name: "a.zip", bytes }]))).toEqual({
      "a.gpx": "unreadable",
      "b.gpx": null,
    });
  });

  it("reports a zip without GPX entries", async () => {
    const bytes = zipSync({ "photo.jpg": encodeText("jpeg") });

    expect(await readFiles([{ name: "a.zip", bytes }])).toMatchObject([{ errorCode: "noGpxInZip" }]);
  });

  it("reports a truncated zip", async () => {
    const bytes = zipSync({ "a.gpx": MONDAY.bytes }).slice(0, 80);

    expect(await readFiles([{ name: "a.zip", bytes }])).toMatchObject([{ errorCode: "damagedZip" }]);
  });
});

describe("duplicates", () => {
  it("flags and deselects a track that is in the archive", async () => {
    saveHike(context.db, { name: "Earlier", track: createDayTrack(0) });

    expect(await readCandidates([MONDAY])).toMatchObject([
      { duplicate: { name: "Earlier", origin: "archive" }, isSelected: false },
    ]);
  });

  it("flags the second copy within an import", async () => {
    const candidates = await readCandidates([MONDAY, MONDAY]);

    expect(candidates.map(({ duplicate }) => duplicate)).toEqual([null, { name: "Monday", origin: "import" }]);
  });

  it("leaves a duplicate out of Select all", async () => {
    const results = selectAll(await readFiles([MONDAY, MONDAY]));

    expect(listCandidates(results).map(({ isSelected }) => isSelected)).toEqual([true, false]);
  });

  it("saves a duplicate that the user selects", async () => {
    saveHike(context.db, { name: "Monday", track: createDayTrack(0) });
    const [candidate] = await readCandidates([MONDAY]);

    changeCandidate(candidate, { isSelected: true });
    await saveImport(context, importId);

    expect(listHikeNames()).toEqual(["Monday", "Monday"]);
  });

  it("recognises a file whose tracks were merged before", async () => {
    saveHike(context.db, { name: "Earlier", track: [...createDayTrack(0), ...createDayTrack(1)] });

    expect(await readCandidates([TWO_DAYS])).toMatchObject([{ duplicate: { name: "Earlier" }, isSelected: false }]);
  });
});

describe("saving", () => {
  it("saves a completed hike with its statistics", async () => {
    await readFiles([MONDAY]);

    expect(findHike(context.db, await saveFirstRecord())).toMatchObject({
      name: "Monday",
      source: "gpx",
      status: "completed",
      localDate: "2026-07-10",
      distanceM: expect.closeTo(1000, 0),
      ascentM: 100,
      totalTimeS: 1800,
    });
  });

  it("saves a planned route for the chosen date", async () => {
    const [candidate] = await readCandidates([UNTIMED]);

    changeCandidate(candidate, { plannedDate: "2030-08-01" });

    expect(findRoute(context.db, await saveFirstRecord())).toMatchObject({ name: "Plan", plannedDate: "2030-08-01" });
  });

  it("saves a track without times as a hike on the entered date", async () => {
    const [candidate] = await readCandidates([UNTIMED]);

    changeCandidate(candidate, { target: "hike", localDate: "2015-08-01" });

    expect(findHike(context.db, await saveFirstRecord())).toMatchObject({ localDate: "2015-08-01", totalTimeS: null });
  });

  it("gives a hike from a community report the source community", async () => {
    await readFiles([MONDAY], "community");

    editImport(context, importId, (results) => setAllTargets(results, "hike"));

    expect(findHike(context.db, await saveFirstRecord()).source).toBe("community");
  });

  it("saves several tracks as several hikes", async () => {
    await readFiles([TWO_DAYS]);

    await saveImport(context, importId);

    expect(listHikeNames()).toEqual(["Monday", "Tuesday"]);
  });

  it("merges tracks into segments in the order of their times", async () => {
    const [result] = await readFiles([TWO_DAYS]);

    editImport(context, importId, (results) => setMerged(results, result.id, true));
    const track = findTrack(context.db, await saveFirstRecord());

    expect(track.map((segment) => segment[0].t)).toEqual([START_TIME, START_TIME + 86_400_000]);
  });

  it("saves no track of a file when one of them fails", async () => {
    const file = createGpxFile("trip.gpx", { Monday: createDayTrack(0), Plan: createDayTrack(null) });
    const [, untimedCandidate] = await readCandidates([file]);

    changeCandidate(untimedCandidate, { target: "hike" });
    const { status } = await saveImport(context, importId);

    expect([status, listHikeNames()]).toEqual(["failed", []]);
  });

  it("keeps only the unsaved files in the preview after a failure", async () => {
    const [tuesday] = await readCandidates([MONDAY, TUESDAY]);
    await context.platform.cache.deleteFile(tuesday.trackPaths[0]);

    await saveImport(context, importId);

    expect(listHikeNames()).toEqual(["Monday"]);
    expect(getSession()).toMatchObject({ phase: "ready", results: [{ name: "tuesday.gpx" }] });
  });

  it("stops when it is cancelled", async () => {
    await readFiles([MONDAY, TUESDAY]);

    const saving = saveImport(context, importId);
    getSession().controller.abort();

    expect(await saving).toEqual({ status: "cancelled", records: [] });
  });
});

it("offers a track with only a few timed points as a planned route", async () => {
  const points = [0, null, null, null, 900].map((timeS, index) => createPoint(index * 100, 0, null, timeS));

  const [candidate] = await readCandidates([createGpxFile("drawn.gpx", { Drawn: [points] })]);

  expect(candidate.target).toBe("route");
});
