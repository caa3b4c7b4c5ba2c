import type { Page } from "@playwright/test";

import { getText, launchApp, openTab, pressButton, setAirplaneMode } from "../support/app";
import {
  createCollection,
  createTrailTrack,
  getRow,
  scrollToPanel,
  searchArchive,
  selectOption,
} from "../support/archive";
import { expect, test } from "../support/fixtures";
import { importHikes, type TestHike } from "../support/gpx";
import { waitForMap } from "../support/map";
import { addPhotos, createTimeTags } from "../support/photos";
import { PLACES } from "../support/places";
import { createSampleHikes } from "../support/sample-archive";
import { captureScreen } from "../support/screenshots";

/** Opens `hike` from the Archive, and adds photos taken at equal steps along its track. */
async function openHikeWithPhotos(page: Page, { name, track: [points] }: TestHike, photoCount: number): Promise<void> {
  await getRow(page, name).click();
  const photos = Array.from({ length: photoCount }, (_, index) => {
    const point = points[Math.floor((points.length * (index + 1)) / (photoCount + 1))];
    return { seed: name.length + index, exif: createTimeTags(Number(point.t)) };
  });
  await addPhotos(page, photos);
}

async function captureHike(page: Page): Promise<void> {
  const notes =
    "Frost on the grass until the tree line. Two ibex below the ridge. Bring gloves for the wind at the gap.";
  await page.getByRole("textbox", { name: "Notes" }).fill(notes);
  await pressButton(page, "Choose");
  await page.getByRole("checkbox", { name: /^Autumn/ }).click();
  await captureScreen(page, "hike-collection-picker");
  await pressButton(page, "Done");
  await scrollToPanel(page, "Notes");
  await captureScreen(page, "hike-detail-end");
  await pressButton(page, "Delete hike");
  await captureScreen(page, "hike-delete");
  await pressButton(page, "Cancel");
  await scrollToPanel(page, "Elevation profile");
  await captureScreen(page, "hike-detail-summits");

  await pressButton(page, "Photo 2 of 6");
  await page.getByRole("textbox", { name: "Caption" }).fill("Looking back over Larchdale");
  await captureScreen(page, "photo-viewer");
  await pressButton(page, "Delete photo");
  await captureScreen(page, "photo-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Show on map");
  await waitForMap(page);
  await captureScreen(page, "photo-map");
  await pressButton(page, "Back");
  await pressButton(page, "Close");

  await pressButton(page, "Rename hike");
  await captureScreen(page, "hike-rename");
  await pressButton(page, "Cancel");
  await (await waitForMap(page)).evaluate((map) => map.getContainer().scrollIntoView({ block: "end" }));
  await captureScreen(page, "hike-detail");
}

async function captureCollection(page: Page): Promise<void> {
  await waitForMap(page);
  await captureScreen(page, "collection-detail");
  await pressButton(page, "Edit collection");
  await captureScreen(page, "collection-edit");
  await pressButton(page, "Cancel");
  await pressButton(page, "Choose hikes");
  await captureScreen(page, "collection-members");
  await pressButton(page, "Done");
}

async function captureSummits(page: Page): Promise<void> {
  await openTab(page, "Summits");
  await captureScreen(page, "summits");
  await selectOption(page, "Most climbed");
  await scrollToPanel(page, "Ascents per year");
  await captureScreen(page, "summits-list");
  await getRow(page, "Raven Head").click();
  await waitForMap(page);
  await captureScreen(page, "summit-detail");
  await page.getByRole("textbox", { name: "Personal note" }).fill("Best from the east in the morning light.");
  await scrollToPanel(page, "Personal note");
  await captureScreen(page, "summit-detail-end");
}

test("a well-filled archive", async ({ page }) => {
  const hikes = await createSampleHikes();
  await launchApp(page);
  await importHikes(page, hikes);
  for (const hike of [hikes[2], hikes[4]]) {
    await openHikeWithPhotos(page, hike, 2);
    await pressButton(page, "Back");
  }

  await createCollection(page, "Autumn in Larchdale", "Trip", [hikes[1].name, hikes[2].name]);
  await pressButton(page, "Back");
  await createCollection(page, "High Route", "Long-distance trail", []);
  await captureScreen(page, "collection-empty");
  await pressButton(page, "Back");
  await createCollection(page, "Great Cairn in three days", "Multi-day hike", [
    hikes[3].name,
    hikes[4].name,
    hikes[5].name,
  ]);
  await captureCollection(page);
  await pressButton(page, "Back");
  await captureScreen(page, "collections");

  await selectOption(page, "Hikes");
  await openHikeWithPhotos(page, hikes[0], 6);
  await captureHike(page);
  await pressButton(page, "Back");
  await searchArchive(page, "sula");
  await captureScreen(page, "archive-search");
  await searchArchive(page, "matterhorn");
  await captureScreen(page, "archive-no-match");
  await pressButton(page, "Clear search");
  await captureScreen(page, "archive");
  await captureSummits(page);
});

test("an empty archive", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "Archive");
  await captureScreen(page, "archive-empty");
  await selectOption(page, "Collections");
  await captureScreen(page, "collections-empty");
  await pressButton(page, "New collection");
  await pressButton(page, "Save");
  await captureScreen(page, "collection-name-missing");
  await pressButton(page, "Cancel");
  await openTab(page, "Summits");
  await captureScreen(page, "summits-empty");
});

test("a hike with a long name and no elevations, imported offline, in imperial units", async ({ page }) => {
  const name = "From Larchdale over Marmot Knoll and Raven Head with the whole family and both dogs";
  const [points] = await createTrailTrack([PLACES.village, PLACES.easyPeak, PLACES.westPeak], "2019-08-03T10:00Z");
  await launchApp(page, { units: "imperial", mapLayers: { relief: true, slope: false, pois: false, zones: false } });
  await setAirplaneMode(page, true);
  await importHikes(page, [{ name, track: [points.map((point) => ({ ...point, ele: null }))] }]);
  await expect(page.getByTestId("toast")).toBeHidden();
  await captureScreen(page, "archive-offline-missing-values");
  await openTab(page, "Summits");
  await captureScreen(page, "summits-pending");
  await openTab(page, "Archive");
  await getRow(page, name).click();
  await scrollToPanel(page, name);
  await captureScreen(page, "hike-offline-missing-values");

  await setAirplaneMode(page, false);
  await expect(getText(page, /Did you reach the top/).first()).toBeVisible();
  await scrollToPanel(page, "Summits");
  await captureScreen(page, "hike-suggested-summits");
  await page.evaluate(() => void (window.previewPlatform.photoPicker.isCameraAllowed = false));
  await pressButton(page, "Add photos");
  await captureScreen(page, "photo-source");
  await pressButton(page, "Take a photo");
  await captureScreen(page, "photo-camera-denied");
});
