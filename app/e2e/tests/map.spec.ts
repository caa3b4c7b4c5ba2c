import { getText, launchApp, pressButton, restartApp } from "../support/app";
import { expect, test } from "../support/fixtures";
import { listRenderedFeatures, tapMap } from "../support/map";
import { PLACES } from "../support/places";

const REST_ZONE_CAMERA = { center: PLACES.restZone, zoom: 14, bearing: 0 };

test("tapping a zone shows its name, type, period and source", async ({ page }) => {
  await launchApp(page, { lastMapCamera: REST_ZONE_CAMERA });
  await expect.poll(() => listRenderedFeatures(page, "zones")).not.toEqual([]);

  await tapMap(page, PLACES.restZone);

  for (const text of [
    PLACES.restZone.name,
    "Wildlife rest zone",
    "15 December – 15 April",
    "OpenStreetMap community",
  ]) {
    await expect(getText(page, text)).toBeVisible();
  }
});

test("a layer stays switched off after a restart", async ({ page }) => {
  await launchApp(page, { lastMapCamera: REST_ZONE_CAMERA });
  await pressButton(page, "Map layers");
  await page.getByRole("switch", { name: "Restriction zones" }).click();

  await restartApp(page);

  expect(await listRenderedFeatures(page, "zones")).toEqual([]);
  await pressButton(page, "Map layers");
  await expect(page.getByRole("switch", { name: "Restriction zones" })).not.toBeChecked();
});
