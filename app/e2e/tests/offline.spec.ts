import type { Page } from "@playwright/test";

import { getText, launchApp, openTab, pressButton, restartApp, setAirplaneMode } from "../support/app";
import { getRow } from "../support/archive";
import { expect, test } from "../support/fixtures";
import { listRenderedFeatures, showPosition, waitForMap } from "../support/map";
import {
  blockApi,
  chooseArea,
  countTileFiles,
  deleteArea,
  downloadRoute,
  FAILED_REQUEST_MESSAGE,
  listAreaCards,
  openOfflineAreas,
  stallDownloads,
} from "../support/offline";
import { PLACES } from "../support/places";
import { addWaypoints, openEditor, planRoute } from "../support/plan";
import { finishRecording, prepareGps, startRecording, walkRoute } from "../support/recording";

const VALLEY_CAMERA = { center: PLACES.village, zoom: 12, bearing: 0 };

/** Hides the layer, and returns whether that changes the picture. A raster layer has no features to query. */
async function isLayerDrawn(page: Page, layerId: string): Promise<boolean> {
  const pictures: Buffer[] = [];
  for (const visibility of ["visible", "none"] as const) {
    const map = await waitForMap(page);
    await map.evaluate(
      (view, layer) =>
        view
          .setLayoutProperty(layer.layerId, "visibility", layer.visibility)
          .once("idle")
          .then(() => undefined),
      { layerId, visibility },
    );
    pictures.push(await page.screenshot());
  }
  return !pictures[0].equals(pictures[1]);
}

test("acceptance check 4: after a cold start in airplane mode, a downloaded area shows tiles, labels, relief and POIs", async ({
  page,
}) => {
  await launchApp(page);
  await planRoute(page, [PLACES.village, PLACES.easyPeak], "Up the knoll");
  await downloadRoute(page);

  await waitForMap(page);
  await setAirplaneMode(page, true);
  await blockApi(page);
  await restartApp(page);
  await getText(page, /^Offline/).waitFor();
  await showPosition(page, PLACES.viewpoint, 13);

  await expect
    .poll(() => listRenderedFeatures(page, "base"))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ kind: "forest" }),
        expect.objectContaining({ kind: "path" }),
        expect.objectContaining({ name: PLACES.village.name }),
      ]),
    );
  await expect
    .poll(() => listRenderedFeatures(page, "pois"))
    .toContainEqual(expect.objectContaining({ name: PLACES.viewpoint.name }));
  expect(await isLayerDrawn(page, "relief")).toBe(true);
  expect(await isLayerDrawn(page, "slope")).toBe(true);

  await showPosition(page, PLACES.hardPeak);
  await expect(getText(page, "This area is not downloaded")).toBeVisible();
});

test.describe("with a network on which every request to the API fails", () => {
  test.use({ expectedConsoleError: FAILED_REQUEST_MESSAGE });

  test("after a cold start, a route is planned, warned about and recorded, and its summit is logged", async ({
    page,
  }) => {
    // With these layers off, only the download can have stored the zones and peaks.
    const mapLayers = { relief: false, slope: false, pois: false, zones: false };
    await launchApp(page, { lastMapCamera: VALLEY_CAMERA, mapLayers });
    await waitForMap(page);
    await pressButton(page, "Download this area");
    await pressButton(page, "Download");
    await listAreaCards(page, "Ready").waitFor();
    await blockApi(page);
    await restartApp(page);
    await prepareGps(page);

    await planRoute(page, [PLACES.lakeShore, PLACES.easyPeak], "Lake to knoll");
    await expect(getText(page, PLACES.reserve.name)).toBeVisible();
    await expect(getText(page, /^Restrictions as of/)).toBeVisible();

    await startRecording(page, "Start recording");
    await walkRoute(page);
    await finishRecording(page);
    await expect(getText(page, /^Peaks as of/)).toBeVisible();
    await pressButton(page, "Done");
    await openTab(page, "Summits");
    await expect(getRow(page, PLACES.easyPeak.name)).toContainText("1 ascent");
  });
});

test("outside the downloaded areas, routing needs a connection", async ({ page }) => {
  await launchApp(page, { lastMapCamera: VALLEY_CAMERA });
  await setAirplaneMode(page, true);
  await openEditor(page);

  await addWaypoints(page, [PLACES.village, PLACES.easyPeak]);

  await expect(getText(page, "Routing needs a connection")).toBeVisible();
});

test("a download resumes after a restart, and deleting its area leaves no file", async ({ page }) => {
  await launchApp(page, { lastMapCamera: VALLEY_CAMERA });
  await openOfflineAreas(page);
  await chooseArea(page, PLACES.village);
  const releaseDownloads = await stallDownloads(page);
  await pressButton(page, "Download");
  await listAreaCards(page, "Downloading").waitFor();

  await restartApp(page);
  releaseDownloads();
  await openOfflineAreas(page);
  await deleteArea(page, listAreaCards(page, "Ready"));

  await expect(getText(page, "No offline areas yet")).toBeVisible();
  await expect.poll(() => countTileFiles(page)).toBe(0);
});
