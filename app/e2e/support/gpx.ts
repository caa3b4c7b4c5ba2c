import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import type { LatLon, Track, TrackPoint } from "@/types/geo";
import { calculateDistance, interpolatePosition } from "@/utils/geo/distance";
import { writeGpx } from "@/utils/gpx/write-gpx";

import { getButton, getText, openTab, pressButton } from "./app";

const STEP_M = 25;
const STEP_DURATION_MS = 30_000;
/** Sideways swing of the walked line, which makes it look like a trail. */
const SWING_DEGREES = 0.0005;

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export interface TestHike {
  name: string;
  track: Track;
  notes?: string;
}

/** A track with times that passes exactly through each of `places`. */
export function createTrack(places: (LatLon & { eleM: number })[], startIso = "2026-07-11T09:00:00Z"): Track {
  const points: Omit<TrackPoint, "t">[] = [{ lat: places[0].lat, lon: places[0].lon, ele: places[0].eleM }];
  for (let index = 1; index < places.length; index++) {
    const [from, to] = [places[index - 1], places[index]];
    const stepCount = Math.ceil(calculateDistance(from, to) / STEP_M);
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      const { lat, lon } = interpolatePosition(from, to, fraction);
      const swing = SWING_DEGREES * Math.sin(Math.PI * fraction);
      const ele = from.eleM + (to.eleM - from.eleM) * fraction;
      points.push({ lat: lat + swing * Math.sin(step / 4), lon: lon + swing * Math.cos(step / 3), ele });
    }
  }
  return [points.map((point, index) => ({ ...point, t: Date.parse(startIso) + index * STEP_DURATION_MS }))];
}

export function removeTimes(track: Track): Track {
  return track.map((segment) => segment.map((point) => ({ ...point, t: null })));
}

export function createFile(name: string, content: string | Uint8Array): TestFile {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

export function createGpxFile({ name, track, notes }: TestHike): TestFile {
  return createFile(`${name}.gpx`, writeGpx({ name, notes, segments: track }));
}

/** Presses the button that opens the file picker, and picks `files`. */
export async function pickFiles(page: Page, buttonName: string | RegExp, files: TestFile[]): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).first().click();
  await (await chooser).setFiles(files);
}

/** Presses the button that opens the share sheet, and returns the shared file. */
export async function receiveSharedFile(page: Page, buttonName: string | RegExp): Promise<TestFile> {
  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return createFile(download.suggestedFilename(), await readFile(await download.path()));
}

export async function openImportPreview(page: Page, files: TestFile[]): Promise<void> {
  await openTab(page, "Archive");
  await pickFiles(page, "Import GPX", files);
}

/** Imports `hikes`, whose tracks must differ and have times, and ends on the Archive's list. */
export async function importHikes(page: Page, hikes: TestHike[]): Promise<void> {
  await openImportPreview(page, hikes.map(createGpxFile));
  await pressButton(page, /^Save (as completed hike|[\d,]+ hikes)$/);
  await expect(getText(page, /^Saved /)).toBeVisible();
  if (hikes.length === 1) {
    await expect(getButton(page, "Export GPX")).toBeVisible();
    await pressButton(page, "Back");
  }
  await expect(getButton(page, "Import GPX").first()).toBeVisible();
}
