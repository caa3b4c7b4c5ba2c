import type { Page } from "@playwright/test";

import type { LatLon } from "@/types/geo";
import type { LocationAccess, LocationPermission } from "@/types/location";

import { getButton, pressButton } from "./app";

/** Stops the simulator's clock, so that fixes arrive only when the test sends them. */
export async function prepareGps(page: Page, permission: LocationPermission = "always"): Promise<void> {
  await page.evaluate(() => void Object.assign(window.previewPlatform.gps, { timeScale: 0 }));
  await setLocationAccess(page, { permission });
}

export async function setLocationAccess(page: Page, changes: Partial<LocationAccess>): Promise<void> {
  await page.evaluate((access) => {
    const provider = window.previewPlatform.location;
    provider.setPermission(Object.assign(provider.access, access).permission);
  }, changes);
}

/** `buttonName` is "Record" on the map and "Start recording" on a route's screen. */
export async function startRecording(page: Page, buttonName: string | RegExp = "Record"): Promise<void> {
  await pressButton(page, buttonName);
  await getButton(page, "Pause").waitFor();
  await page.waitForFunction(() => window.previewPlatform.location.isTracking);
}

/** Walks along the bound route, by default to its end. */
export async function walkRoute(page: Page, distanceM?: number): Promise<void> {
  await page.evaluate((value) => window.previewPlatform.gps.simulator.walkDistance(value), distanceM);
}

/** Walks straight lines through `places`, without elevations. */
export async function walkThroughPlaces(page: Page, places: LatLon[]): Promise<void> {
  const line = places.map(({ lat, lon }) => ({ lat, lon, ele: null }));
  await page.evaluate((value) => window.previewPlatform.gps.simulator.setLine(value), line);
  await walkRoute(page);
}

export async function advanceTime(page: Page, durationS: number): Promise<void> {
  await page.evaluate((value) => window.previewPlatform.gps.simulator.advanceTime(value), durationS);
}

export async function leaveRoute(page: Page, distanceM: number): Promise<void> {
  await page.evaluate((value) => window.previewPlatform.gps.simulator.leaveRoute(value), distanceM);
}

export async function returnToRoute(page: Page): Promise<void> {
  await page.evaluate(() => window.previewPlatform.gps.simulator.returnToRoute());
}

export async function setSignal(page: Page, hasSignal: boolean): Promise<void> {
  await page.evaluate((changes) => void Object.assign(window.previewPlatform.gps.simulator.walk, changes), {
    hasSignal,
  });
}

export async function denyNotifications(page: Page): Promise<void> {
  await page.evaluate(() => void Object.assign(window.previewPlatform.notifier, { isDenied: true }));
}

/** Adds a storm to the server's forecast for this page only; the server's own scenario is shared by all tests. */
export async function addStormToForecast(page: Page): Promise<void> {
  await page.route("**/weather?*", async (route) => {
    const response = await route.fetch();
    const forecast = await response.json();
    Object.assign(forecast.hours[2], { windGustsKmh: 85 });
    Object.assign(forecast.hours[3], { hasThunderstorm: true, precipitationMm: 12 });
    await route.fulfill({ response, json: forecast });
  });
}

/** Ends on Hike Review. */
export async function finishRecording(page: Page): Promise<void> {
  await pressButton(page, "Pause");
  await pressButton(page, "Finish");
  await page.getByRole("heading", { name: "Hike review" }).waitFor();
}

export function listNotificationTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.previewPlatform.notifier.history.map(({ title }) => title));
}
