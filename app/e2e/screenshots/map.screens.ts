import { getText, launchApp, pressButton, setAirplaneMode } from "../support/app";
import { test } from "../support/fixtures";
import { showPosition, tapMap, waitForMap } from "../support/map";
import { PLACES } from "../support/places";
import { captureScreen } from "../support/screenshots";

test("the Map tab", async ({ page }) => {
  await launchApp(page);
  await waitForMap(page);
  await captureScreen(page, "map");

  await tapMap(page, PLACES.restZone);
  await captureScreen(page, "map-zone");
  await pressButton(page, "Close");

  await tapMap(page, PLACES.highestPeak);
  await captureScreen(page, "map-poi");
  await pressButton(page, "Close");

  await pressButton(page, "Map layers");
  await page.getByRole("switch", { name: "Slope angle" }).click();
  await captureScreen(page, "map-layers");
  await pressButton(page, "Close");
  await captureScreen(page, "map-slope");
});

test("the Map tab without data", async ({ page }) => {
  await launchApp(page, { lastMapCamera: { center: { lat: 46.6, lon: -31 }, zoom: 12, bearing: 0 } });
  await getText(page, "No map for this area").waitFor();
  await captureScreen(page, "map-outside-coverage");

  await showPosition(page, PLACES.village, 9);
  await captureScreen(page, "map-zoomed-out");

  await showPosition(page, PLACES.village, 12);
  await waitForMap(page);
  await setAirplaneMode(page, true);
  await getText(page, "This area is not downloaded").waitFor();
  await captureScreen(page, "map-offline-not-downloaded");
});
