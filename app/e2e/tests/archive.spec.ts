import type { Page } from "@playwright/test";

import { getButton, getText, launchApp, openTab, pressButton, restartApp } from "../support/app";
import { createCollection, getRow } from "../support/archive";
import { expect, test } from "../support/fixtures";
import { createTrack, importHikes } from "../support/gpx";
import { listRenderedFeatures } from "../support/map";
import { addPhotos, createTimeTags } from "../support/photos";
import { PLACES } from "../support/places";

const SUMMED_STATS = ["Distance", "Ascent", "Descent", "Moving time", "Total time"];
const PEAK_HIKE = { name: "Evening walk", track: createTrack([PLACES.village, PLACES.easyPeak]) };

/** The figures of SUMMED_STATS on the current screen, each in units of its last digit: 100 m, 1 m or 1 minute. */
async function readStats(page: Page): Promise<number[]> {
  const texts = await Promise.all(
    SUMMED_STATS.map((label) => page.getByRole("group", { name: new RegExp(`^${label}: `) }).innerText()),
  );
  return texts.map((text) =>
    text
      .replace(/[^\d:]/g, "")
      .split(":")
      .reduce((total, part) => total * 60 + Number(part), 0),
  );
}

test("acceptance check 9: the totals of a multi-day collection equal the sum of its two hikes", async ({ page }) => {
  const hikes = [
    { name: "To the hut", track: createTrack([PLACES.village, PLACES.westPeak, PLACES.hut], "2026-07-11T09:00Z") },
    { name: "Way home", track: createTrack([PLACES.hut, PLACES.eastPeak, PLACES.village], "2026-07-12T09:00Z") },
  ];
  await launchApp(page);
  await importHikes(page, hikes);
  const hikeStats: number[][] = [];
  for (const { name } of hikes) {
    await getRow(page, name).click();
    await expect(getButton(page, "Rename hike")).toBeVisible();
    hikeStats.push(await readStats(page));
    await pressButton(page, "Back");
  }

  await createCollection(page, "Hut weekend", "Multi-day hike", ["To the hut", "Way home"]);

  await expect(getText(page, /Multi-day hike · 2 hikes · 2 summit ascents/)).toBeVisible();
  for (const [index, total] of (await readStats(page)).entries()) {
    expect(Math.min(hikeStats[0][index], hikeStats[1][index])).toBeGreaterThan(10);
    // Each figure is rounded for display, so the last digit may differ by 1.
    expect(Math.abs(total - hikeStats[0][index] - hikeStats[1][index]), SUMMED_STATS[index]).toBeLessThanOrEqual(1);
  }
});

test("photos, a caption and notes survive a restart, and a photo's time places it on the map", async ({ page }) => {
  await launchApp(page);
  await importHikes(page, [PEAK_HIKE]);
  await getRow(page, PEAK_HIKE.name).click();
  await addPhotos(page, [{ seed: 1, exif: createTimeTags(Number(PEAK_HIKE.track[0][20].t)) }, { seed: 2 }]);
  await pressButton(page, "Photo 1 of 2");
  await pressButton(page, "Next photo");
  await expect(page.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
  await page.getByRole("textbox", { name: "Caption" }).fill("Last light");
  await pressButton(page, "Close");
  await page.getByRole("textbox", { name: "Notes" }).fill("Saw a marmot");
  await pressButton(page, "Back");

  await restartApp(page);
  await openTab(page, "Archive");
  await getRow(page, PEAK_HIKE.name).click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Saw a marmot");
  await expect(getButton(page, "Photo 2 of 2 Last light")).toBeVisible();
  await expect.poll(() => listRenderedFeatures(page, "photo-markers")).toHaveLength(1);
});

test("deleting the last photo in the viewer shows the one before it", async ({ page }) => {
  await launchApp(page);
  await importHikes(page, [PEAK_HIKE]);
  await getRow(page, PEAK_HIKE.name).click();
  await addPhotos(page, [{ seed: 1 }, { seed: 2 }, { seed: 3 }]);
  await pressButton(page, "Photo 3 of 3");

  await pressButton(page, "Delete photo");
  await pressButton(page, "Delete");

  await expect(page.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo without a caption" }).last()).toBeInViewport({ ratio: 0.9 });
});

test("deleting the only hike empties the Archive and the summit log", async ({ page }) => {
  await launchApp(page);
  await importHikes(page, [PEAK_HIKE]);
  await openTab(page, "Summits");
  await expect(getRow(page, "Marmot Knoll")).toContainText("1 ascent");
  await openTab(page, "Archive");
  await getRow(page, PEAK_HIKE.name).click();

  await pressButton(page, "Delete hike");
  await pressButton(page, "Delete");

  await expect(getText(page, "No hikes yet — record or import one")).toBeVisible();
  await openTab(page, "Summits");
  await expect(getText(page, "Summits appear after your first hike")).toBeVisible();
});
