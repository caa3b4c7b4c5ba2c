import { unzipSync } from "fflate";

import { getButton, getText, launchApp, openTab, pressButton, restartApp } from "../support/app";
import { expect, test } from "../support/fixtures";
import {
  createFile,
  createGpxFile,
  createTrack,
  importHikes,
  openImportPreview,
  receiveSharedFile,
  removeTimes,
} from "../support/gpx";
import { addPhotos } from "../support/photos";
import { PLACES } from "../support/places";

const SUMMIT_HIKE = { name: "Marmot morning", track: createTrack([PLACES.village, PLACES.easyPeak]) };
const LAKE_HIKE = { name: "Lake walk", track: createTrack([PLACES.village, PLACES.lakeShore], "2025-09-20T11:00:00Z") };

/** 0.009° of latitude is 1.0 km. */
const ONE_KILOMETER_GPX = `<?xml version="1.0"?>
<gpx version="1.0" creator="Another app" xmlns="http://www.topografix.com/GPX/1/0">
  <trk><name>Valley path</name><trkseg>
    <trkpt lat="46.610" lon="-30.382"><ele>1320</ele><time>2024-06-15T10:00:00Z</time></trkpt>
    <trkpt lat="46.619" lon="-30.382"><ele>1440</ele><time>2024-06-15T10:25:00Z</time></trkpt>
  </trkseg></trk>
</gpx>`;

function countPoints(file) {
  return file.buffer.toString().match(/<trkpt /g).length;
}

test.beforeEach(({ page }) => launchApp(page));

test("acceptance check 7: a GPX with times becomes a hike in the Archive with computed statistics", async ({
  page,
}) => {
  await openImportPreview(page, [createFile("valley.gpx", ONE_KILOMETER_GPX)]);
  await pressButton(page, "Save as completed hike");

  await expect(getButton(page, "Export GPX")).toBeVisible();
  await expect(page.getByRole("group", { name: "Distance: 1.0 km" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Ascent: 120 m" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Total time: 25 min" })).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, /^Valley path/)).toContainText("1.0 km");
});

test("acceptance check 8: a malformed GPX shows the error and saves nothing", async ({ page }) => {
  await openImportPreview(page, [createFile("valley.gpx", ONE_KILOMETER_GPX.slice(0, -20))]);

  await expect(getText(page, "File is not a readable GPX")).toBeVisible();
  await restartApp(page);
  await openTab(page, "Archive");
  await expect(getText(page, "No hikes yet — record or import one")).toBeVisible();
});

test("acceptance check 10: the export of a hike with photos re-imports with an identical point count", async ({
  page,
}) => {
  await importHikes(page, [SUMMIT_HIKE]);
  await pressButton(page, /^Marmot morning/);
  await addPhotos(page, [{ seed: 1 }, { seed: 2 }]);
  const exportedFile = await receiveSharedFile(page, "Export GPX");
  await pressButton(page, "Back");

  await openImportPreview(page, [exportedFile]);
  await expect(getText(page, "Already in your archive")).toBeVisible();
  await pressButton(page, "Save a second copy");

  expect(countPoints(exportedFile)).toBe(SUMMIT_HIKE.track[0].length);
  expect(countPoints(await receiveSharedFile(page, "Export GPX"))).toBe(SUMMIT_HIKE.track[0].length);
});

test("a track without times needs a date before it becomes a hike", async ({ page }) => {
  await openImportPreview(page, [createGpxFile({ name: "Old tour", track: removeTimes(SUMMIT_HIKE.track) })]);
  await page.getByRole("radio", { name: "Completed hike" }).click();
  await pressButton(page, "Save as completed hike");
  await expect(getText(page, "Set the date on which you did this hike")).toBeVisible();

  await pressButton(page, "Set date");
  await page.getByLabel("Date", { exact: true }).fill("2015-08-01");
  await pressButton(page, "Save as completed hike");

  await expect(getText(page, /1 August 2015/)).toBeVisible();
});

test("a file opened from another app shows its preview with its summit", async ({ page }) => {
  const { name, buffer } = createGpxFile(SUMMIT_HIKE);

  await page.evaluate((file) => window.previewPlatform.incomingFiles.openFile(file), {
    name,
    bytes: Uint8Array.from(buffer),
  });

  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Marmot morning");
  await expect(getText(page, PLACES.easyPeak.name).first()).toBeVisible();
  await pressButton(page, "Back");
  await expect(getText(page, "No hikes yet — record or import one")).toBeVisible();
});

test("Export all shares a zip whose hikes are recognised as duplicates", async ({ page }) => {
  await importHikes(page, [SUMMIT_HIKE, LAKE_HIKE]);
  await openTab(page, "Settings");

  const zipFile = await receiveSharedFile(page, /^Export all/);
  await openImportPreview(page, [zipFile]);

  expect(Object.keys(unzipSync(zipFile.buffer))).toEqual(["2025-09-20 Lake walk.gpx", "2026-07-11 Marmot morning.gpx"]);
  await expect(page.getByRole("radio", { name: "2 duplicates" })).toBeVisible();
  await expect(getButton(page, "Select tracks to save")).toBeDisabled();
});

test("a batch saves the selected tracks with their edits", async ({ page }) => {
  await openImportPreview(page, [createGpxFile(SUMMIT_HIKE), createGpxFile(LAKE_HIKE), createFile("empty.gpx", "")]);
  await page.getByRole("checkbox", { name: "Import Marmot morning" }).click();
  await pressButton(page, /^Lake walk/);
  await page.getByRole("textbox", { name: "Name" }).fill("Mirror Lake");
  await pressButton(page, "Done");

  await pressButton(page, "Save 1 hike");
  await expect(getButton(page, "Export GPX")).toBeVisible();
  await pressButton(page, "Back");

  await expect(getButton(page, /^Mirror Lake/)).toBeVisible();
  await expect(getButton(page, /^Marmot morning/)).toHaveCount(0);
});
