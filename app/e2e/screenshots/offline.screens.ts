import type { Page } from "@playwright/test";

import { queryKeys } from "@/constants/query-keys";
import { DAY_MS } from "@/constants/time";

import { API_URL } from "../support/addresses";
import { getButton, getText, launchApp, openTab, pressButton, restartApp, setAirplaneMode } from "../support/app";
import { test } from "../support/fixtures";
import { showPosition, waitForMap } from "../support/map";
import {
  blockApi,
  chooseArea,
  FAILED_REQUEST_MESSAGE,
  listAreaCards,
  openOfflineAreas,
  stallDownloads,
} from "../support/offline";
import { PLACES } from "../support/places";
import { planRoute } from "../support/plan";
import { captureQueryStates } from "../support/query-states";
import { captureScreen } from "../support/screenshots";

test.use({ expectedConsoleError: FAILED_REQUEST_MESSAGE });

async function setFreeBytes(page: Page, freeBytes: number): Promise<void> {
  await page.evaluate((changes) => void Object.assign(window.previewPlatform.documents, changes), { freeBytes });
}

async function captureRefusal(page: Page, title: string, name: string): Promise<void> {
  await waitForMap(page);
  await pressButton(page, "Download this area");
  await page.getByRole("dialog").getByText(title).waitFor();
  await captureScreen(page, name);
  await pressButton(page, "Close");
}

test("downloading a route", async ({ page }) => {
  await launchApp(page);
  await planRoute(page, [PLACES.village, PLACES.lakeShore], "Mirror Lake");
  await captureScreen(page, "offline-route-not-downloaded");
  const releaseEstimate = await stallDownloads(page);
  await pressButton(page, "Download for offline");
  await captureScreen(page, "offline-download-estimating");
  releaseEstimate();
  await getButton(page, "Download").waitFor();
  await captureScreen(page, "offline-download");

  const releaseDownload = await stallDownloads(page);
  await pressButton(page, "Download");
  await captureScreen(page, "offline-route-downloading");
  releaseDownload();
  await getText(page, "Available offline").waitFor();
  await setAirplaneMode(page, true);
  await captureScreen(page, "offline-route-ready");
  await pressButton(page, "Back");
  await captureScreen(page, "offline-route-list");

  await openTab(page, "Settings");
  await getButton(page, /^Offline areas/).evaluate((row) => row.scrollIntoView({ block: "center" }));
  await captureScreen(page, "offline-settings");

  await blockApi(page);
  await openTab(page, "Map");
  await showPosition(page, PLACES.lakeShore, 11.2);
  await captureScreen(page, "offline-map");
  await showPosition(page, PLACES.highestPeak, 15);
  await captureScreen(page, "offline-map-outside");
});

test("refused downloads", async ({ page }) => {
  await launchApp(page);
  await setFreeBytes(page, 31e6);
  await captureRefusal(page, "Not enough storage", "offline-download-no-storage");
  await showPosition(page, PLACES.village, 7);
  await captureRefusal(page, "This area is too large", "offline-download-too-large");
  await showPosition(page, { lat: 46.6, lon: -31 });
  await captureRefusal(page, "No map for this area", "offline-download-no-coverage");
  await showPosition(page, PLACES.village);
  await setAirplaneMode(page, true);
  await captureRefusal(page, "Downloading needs a connection", "offline-download-no-connection");
});

test("the Offline areas screen", async ({ page }) => {
  await page.clock.setSystemTime(Date.now() - 120 * DAY_MS);
  await launchApp(page);
  await openOfflineAreas(page);
  await captureScreen(page, "offline-areas-empty");
  await captureQueryStates(page, "offline-areas", queryKeys.offline);
  await chooseArea(page, PLACES.easyPeak);
  await pressButton(page, "Download");
  await listAreaCards(page, "Ready").click();
  await captureScreen(page, "offline-area");
  await pressButton(page, "Rename");
  await page
    .getByRole("textbox", { name: "Name" })
    .fill("Marmot Knoll and the long way back over the western pastures");
  await pressButton(page, "Save");

  await page.clock.setSystemTime(Date.now());
  await restartApp(page);
  await openOfflineAreas(page);
  await chooseArea(page, PLACES.highestPeak);
  await pressButton(page, "Download");
  await listAreaCards(page, "Ready").waitFor();
  await captureScreen(page, "offline-areas");

  await chooseArea(page, PLACES.eastPeak);
  await setFreeBytes(page, 31e6);
  await pressButton(page, "Download");
  await listAreaCards(page, "Failed").waitFor();
  await captureScreen(page, "offline-areas-failed");

  await setFreeBytes(page, 8e9);
  await stallDownloads(page);
  await pressButton(page, "Update");
  await pressButton(page, "Retry");
  await getText(page, "Updating…").scrollIntoViewIfNeeded();
  await captureScreen(page, "offline-areas-queue");

  await listAreaCards(page, "Ready").click();
  await pressButton(page, "Delete");
  await captureScreen(page, "offline-area-delete");
  await page.getByRole("dialog").getByRole("button", { name: "Cancel" }).click();
  await pressButton(page, "Download an area");
  await captureScreen(page, "offline-picker");
});

test("an area whose restrictions are not checked", async ({ page }) => {
  const sourceStatuses = [{ source: "community", state: "unavailable", checkedAt: null }];
  await page.route(`${API_URL}/zones?*`, (route) => route.fulfill({ json: { zones: [], sourceStatuses } }));
  await launchApp(page);
  await openOfflineAreas(page);
  await chooseArea(page, PLACES.lake);
  await pressButton(page, "Download");
  await listAreaCards(page, "Incomplete").waitFor();
  await captureScreen(page, "offline-areas-unchecked");

  await setAirplaneMode(page, true);
  await listAreaCards(page, "Incomplete").click();
  await pressButton(page, "Update");
  await captureScreen(page, "offline-area-waiting");
});
