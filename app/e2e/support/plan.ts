import { expect, type Locator, type Page } from "@playwright/test";
import type { FeatureCollection } from "geojson";
import type { GeoJSONSource } from "maplibre-gl";

import type { LatLon } from "@/types/geo";

import { getButton, openTab, pressButton } from "./app";
import { projectPosition, showPosition, tapMap, waitForMap } from "./map";

/** Plans a route through `places` from the Plan tab's list, saves it, and ends on its detail screen. */
export async function planRoute(page: Page, places: LatLon[], name: string): Promise<void> {
  await openEditor(page);
  await addWaypoints(page, places);
  await saveRoute(page, name);
}

export async function openEditor(page: Page): Promise<void> {
  await openTab(page, "Plan");
  await pressButton(page, /^(Create|New) route$/);
}

/** Taps each place, and waits for the router's answer. A place on the route so far is inserted, not appended. */
export async function addWaypoints(page: Page, places: LatLon[]): Promise<void> {
  for (const place of places) {
    const previousCount = await countWaypoints(page);
    await tapMap(page, place);
    await expect.poll(() => countWaypoints(page)).toBe(previousCount + 1);
    await expect(getButton(page, "Save")).not.toHaveAttribute("aria-busy", "true");
  }
}

export async function saveRoute(page: Page, name: string): Promise<void> {
  await pressButton(page, "Save");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).click();
  await getButton(page, "Start recording").waitFor();
}

/** Expands or collapses the editor's sheet. */
export async function toggleEditorSheet(page: Page): Promise<void> {
  await pressButton(page, /route options and details$/);
}

/** The touch target over a waypoint's marker; `number` starts at 1. */
export function getWaypointHandle(page: Page, number: number): Locator {
  return getButton(page, new RegExp(`^Point ${number}:`));
}

/** Presses on the waypoint at `from` and moves to `to`, without releasing. */
export async function startWaypointDrag(page: Page, number: number, from: LatLon, to: LatLon): Promise<void> {
  await showPosition(page, { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 }, 12);
  const target = await projectPosition(page, to);
  await getWaypointHandle(page, number).hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 4 });
}

async function countWaypoints(page: Page): Promise<number> {
  return (await waitForMap(page)).evaluate(async (map) => {
    const data = (await map.getSource<GeoJSONSource>("waypoints")?.getData()) as FeatureCollection;
    return data.features.filter(({ geometry }) => geometry.type === "Point").length;
  });
}
