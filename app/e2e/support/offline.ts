import type { Locator, Page } from "@playwright/test";

import type { LatLon } from "@/types/geo";

import { API_URL } from "./addresses";
import { getText, openTab, pressButton } from "./app";
import { showPosition, waitForMap } from "./map";

/** Chromium logs each request that a test blocks or fails. */
export const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/** Unlike the preview's airplane mode, this also fails the requests of the map's renderer. */
export async function blockApi(page: Page): Promise<void> {
  await page.context().route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
}

/** Holds back the graph tiles, so that a download stalls near its end. Returns a function that releases them. */
export async function stallDownloads(page: Page): Promise<() => void> {
  let releaseRequests = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(`${API_URL}/graph/**`, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

/** Downloads the area of the route whose screen is open. */
export async function downloadRoute(page: Page): Promise<void> {
  await pressButton(page, "Download for offline");
  await pressButton(page, "Download");
  await getText(page, "Available offline").waitFor();
}

export async function openOfflineAreas(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Offline areas/);
}

/** From the Offline areas screen, frames the surroundings of `position` and waits for the size estimate. */
export async function chooseArea(page: Page, position: LatLon, zoom = 13): Promise<void> {
  await pressButton(page, "Download an area");
  await getText(page, "Choose an area").waitFor();
  await showPosition(page, position, zoom);
  await waitForMap(page);
  await pressButton(page, "Download this area");
  await page.getByRole("group", { name: /^Approx. size: \d/ }).waitFor();
}

export function listAreaCards(
  page: Page,
  status: "Queued" | "Downloading" | "Ready" | "Incomplete" | "Failed" | "Stale",
): Locator {
  return page.getByRole("button").filter({ has: page.getByText(status, { exact: true }) });
}

export async function deleteArea(page: Page, card: Locator): Promise<void> {
  await card.click();
  await pressButton(page, "Delete");
  await getText(page, "Delete this area?").waitFor();
  await pressButton(page, "Delete");
}

export async function countTileFiles(page: Page): Promise<number> {
  return page.evaluate(async () => (await window.previewPlatform.documents.listFiles("tiles")).length);
}
