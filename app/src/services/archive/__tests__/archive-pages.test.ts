import { eq } from "drizzle-orm";

import { updateHike } from "@/db/hike-repository";
import { erasePhoto } from "@/db/photo-repository";
import { hikes } from "@/db/schema/hikes";
import { updateRecords } from "@/db/synced-records";
import { publishRecordEdit } from "@/services/record-changes";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/fixtures/geo";
import { saveAscent, saveHike, savePhotoRecord } from "@/test/fixtures/hikes";
import { createPoi } from "@/test/fixtures/map-data";

import { loadArchivePage, prefetchSearchTexts } from "../archive-pages";

let context;
beforeEach(async () => (context = await createTestContext()));

function loadPage(filter = {}, offset = 0) {
  return loadArchivePage(context, { searchText: "", year: null, ...filter }, offset);
}

async function listNames(filter) {
  return (await loadPage(filter)).hikes.map((hike) => hike.name);
}

it("lists the latest hike first", async () => {
  for (const localDate of ["2021-05-01", "2023-05-01", "2022-05-01"])
    saveHike(context.db, { name: localDate, localDate });

  expect(await listNames()).toEqual(["2023-05-01", "2022-05-01", "2021-05-01"]);
});

it("leaves out the hike that is being recorded", async () => {
  const { id } = saveHike(context.db);
  updateRecords(context.db, hikes, eq(hikes.id, id), { status: "recording" });

  expect(await loadPage()).toMatchObject({ hikes: [], totals: { hikeCount: 0 } });
});

it("pages through every hike once", async () => {
  const hikeIds = Array.from({ length: 40 }, () => saveHike(context.db).id);

  const firstPage = await loadPage();
  const secondPage = await loadPage({}, firstPage.nextOffset);

  expect([...firstPage.hikes, ...secondPage.hikes].map((hike) => hike.id).sort()).toEqual(hikeIds.sort());
  expect(secondPage.nextOffset).toBeNull();
});

it("totals the hikes of the chosen year", async () => {
  for (const localDate of ["2021-12-31", "2022-01-01", "2022-12-31"]) saveHike(context.db, { localDate });

  expect((await loadPage({ year: 2022 })).totals).toMatchObject({ hikeCount: 2, ascentM: 400, totalTimeS: 7200 });
});

it("has no total ascent when no hike has elevations", async () => {
  saveHike(context.db, { track: [[createPoint(0), createPoint(500)]], localDate: "2022-05-01" });

  expect((await loadPage()).totals.ascentM).toBeNull();
});

it("names a hike's counted summits, highest first", async () => {
  const hike = saveHike(context.db);
  saveAscent(context.db, hike, createPoi({ osmId: "node/1", name: "Low", eleM: 1900 }));
  saveAscent(context.db, hike, createPoi({ osmId: "node/2", name: "High", eleM: 2100 }));
  saveAscent(context.db, hike, createPoi({ osmId: "node/3", name: "Suggested" }), false);

  expect((await loadPage()).hikes[0].summitNames).toEqual(["High", "Low"]);
});

it("takes each hike's earliest remaining photo as its cover", async () => {
  const hike = saveHike(context.db);
  saveHike(context.db, { localDate: "2020-01-01" });
  const photoIds = [3, 1, 2].map((takenAt) => savePhotoRecord(context.db, hike, { takenAt }));
  erasePhoto(context.db, photoIds[1]);

  expect((await loadPage()).hikes.map((summary) => summary.coverPhotoId)).toEqual([photoIds[2], null]);
});

describe("search", () => {
  beforeEach(() => {
    const hike = saveHike(context.db, { name: "Über den Grat", notes: "Große Ga\u0308msen, 100% sun" });
    saveAscent(context.db, hike, createPoi({ name: "Galdhøpiggen" }));
    saveHike(context.db, { name: "Lake walk" });
  });

  it.each(["uber", "ÜBER", "grosse", "gämsen", "galdhopiggen", " sun  grat ", "%"])(
    "matches %p",
    async (searchText) => {
      expect(await listNames({ searchText })).toEqual(["Über den Grat"]);
    },
  );

  it.each(["lake grat", "_", "' or 1=1 --"])("does not match %p", async (searchText) => {
    expect(await listNames({ searchText })).toEqual([]);
  });

  it("finds notes that were edited after an earlier search", async () => {
    const [lakeWalk] = (await loadPage({ searchText: "lake" })).hikes;
    updateHike(context.db, lakeWalk.id, { notes: "Heron" });
    await publishRecordEdit(context);

    expect(await listNames({ searchText: "heron" })).toEqual(["Lake walk"]);
  });
});

it("searches the prefetched texts without reading them again", async () => {
  const hike = saveHike(context.db, { notes: "Ibex" });
  await prefetchSearchTexts(context);
  updateHike(context.db, hike.id, { notes: "Not published yet" });

  const { hikes } = await loadArchivePage(context, { searchText: "ibex", year: null });

  expect(hikes).toMatchObject([{ id: hike.id }]);
});
