import { expect, type Locator, type Page } from "@playwright/test";

import { HOUR_MS } from "@/constants/time";
import type { RouteResponse } from "@/types/api";
import type { LatLon, Track } from "@/types/geo";
import { calculateDistance } from "@/utils/geo/distance";

import { API_URL } from "./addresses";
import { getButton, pressButton } from "./app";

const WALKING_SPEED_M_PER_H = 3800;
const CLIMBING_SPEED_M_PER_H = 650;

/** A track with times that follows the server's route through `places`. */
export async function createTrailTrack(places: LatLon[], startIso: string, roundTrip = true): Promise<Track> {
  const response = await fetch(`${API_URL}/route`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ waypoints: places.map(({ lat, lon }) => ({ lat, lon })), roundTrip, maxGrade: "T5" }),
  });
  expect(response.status).toBe(200);
  const { geometry }: RouteResponse = await response.json();
  let time = Date.parse(startIso);
  const points = geometry.map((point, index) => {
    const previous = geometry[Math.max(0, index - 1)];
    const climbM = Math.max(0, (point.ele ?? 0) - (previous.ele ?? 0));
    time += HOUR_MS * (calculateDistance(previous, point) / WALKING_SPEED_M_PER_H + climbM / CLIMBING_SPEED_M_PER_H);
    return { ...point, t: Math.round(time) };
  });
  return [points];
}

/** The row of a hike, collection or summit. `name` must have no special characters of regular expressions. */
export function getRow(page: Page, name: string): Locator {
  return getButton(page, new RegExp(`^${name}`));
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function searchArchive(page: Page, searchText: string): Promise<void> {
  await page.getByRole("searchbox").fill(searchText);
}

/** Starts on the Archive, and ends on the screen of the new collection. */
export async function createCollection(page: Page, name: string, kind: string, hikeNames: string[]): Promise<void> {
  await selectOption(page, "Collections");
  await pressButton(page, "New collection");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("combobox", { name: "Kind" }).selectOption({ label: kind });
  await pressButton(page, "Save");
  await pressButton(page, "Choose hikes");
  for (const hikeName of hikeNames) {
    await searchArchive(page, hikeName);
    const checkbox = page.getByRole("checkbox", { name: new RegExp(`^${hikeName}`) });
    await expect(page.getByRole("checkbox")).toHaveCount(1);
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }
  await pressButton(page, "Done");
}

/** Scrolls the panel with the heading `name` to the top of the screen. */
export async function scrollToPanel(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = "24px";
    heading.scrollIntoView();
  });
}
