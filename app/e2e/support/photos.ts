import { expect, type Page } from "@playwright/test";
import { Resvg } from "@resvg/resvg-js";

import { getButton, pressButton } from "./app";

const WIDTH = 800;
const HEIGHT = 600;

/** Sky from top to horizon, then the ridges from far to near. */
const PALETTES = [
  ["#3F7FC4", "#DCEBF5", "#A9C1DA", "#7395B3", "#4B7A6B", "#23452F"],
  ["#4A5A96", "#FAC48E", "#C79AA0", "#8D7094", "#544A73", "#252540"],
  ["#5FA3D0", "#F3EEDA", "#B9C4C9", "#8C9A8E", "#B0843E", "#5E4220"],
  ["#7D93A6", "#EEF2F4", "#C5D0D8", "#93A7B3", "#5A7780", "#243C40"],
  ["#2469B8", "#BFE0F7", "#E9F1F8", "#8FA5BA", "#6E9A4E", "#2F5A2A"],
];

interface TestPhoto {
  /** Selects the landscape. */
  seed: number;
  exif?: Record<string, unknown>;
}

/** The EXIF tags of a photo taken at `time`. */
export function createTimeTags(time: number): Record<string, unknown> {
  const dateTime = new Date(time).toISOString().replace(/^(\d+)-(\d+)-(\d+)T([\d:]+).*/, "$1:$2:$3 $4");
  return { DateTimeOriginal: dateTime, OffsetTimeOriginal: "+00:00" };
}

/** Makes `photos` the result of the next pick or shot. */
export async function preparePhotos(page: Page, photos: TestPhoto[]): Promise<void> {
  const images = photos.map(({ seed, exif }) => ({ bytes: new Uint8Array(drawLandscape(seed)), exif }));
  await page.evaluate((nextImages) => void (window.previewPlatform.photoPicker.nextImages = nextImages), images);
}

/** Adds `photos` from the library to the open hike, which must have none yet. */
export async function addPhotos(page: Page, photos: TestPhoto[]): Promise<void> {
  await preparePhotos(page, photos);
  await pressButton(page, "Add photos");
  await pressButton(page, "Choose from library");
  await expect(getButton(page, `Photo 1 of ${photos.length}`)).toBeVisible();
}

/** A mountain landscape as PNG. */
function drawLandscape(seed: number): Buffer {
  const [zenith, horizon, ...ridgeColors] = PALETTES[seed % PALETTES.length];
  const gradients = [[zenith, horizon], ...ridgeColors.map((color) => [color, horizon])].map(
    ([top, bottom], index) =>
      `<linearGradient id="fill${index}" x2="0" y2="${index === 0 ? 0.6 : index}"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`,
  );
  const ridges = ridgeColors.map((_, index) => `<path d="${drawRidge(seed, index)}" fill="url(#fill${index + 1})"/>`);
  const sun = `<circle cx="${150 + ((seed * 137) % 500)}" cy="${90 + ((seed * 53) % 70)}" r="30" fill="#FFF6DC"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${gradients.join("")}<rect width="100%" height="100%" fill="url(#fill0)"/>${sun}${ridges.join("")}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

/** A sum of folded sine waves, which has sharp peaks and round valleys. Nearer ridges are lower and flatter. */
function drawRidge(seed: number, ridgeIndex: number): string {
  const points: string[] = [];
  for (let x = 0; x <= WIDTH; x += 4) {
    let y = 90 + ridgeIndex * 115;
    for (let octave = 0; octave < 6; octave++) {
      const phase = (seed + 1) * (1.7 + octave) + ridgeIndex * 2.3;
      y += (Math.abs(Math.sin((x / 190) * 2.1 ** octave + phase)) * (140 - ridgeIndex * 25)) / 2.2 ** octave;
    }
    points.push(`${x} ${y.toFixed(1)}`);
  }
  return `M0 ${HEIGHT}L${points.join("L")}V${HEIGHT}z`;
}
