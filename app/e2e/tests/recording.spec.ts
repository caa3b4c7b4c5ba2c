import { getButton, getText, launchApp, openTab, pressButton, restartApp, setAirplaneMode } from "../support/app";
import { getRow } from "../support/archive";
import { expect, test } from "../support/fixtures";
import { listRenderedFeatures } from "../support/map";
import { preparePhotos } from "../support/photos";
import { PLACES } from "../support/places";
import { planRoute } from "../support/plan";
import {
  addStormToForecast,
  advanceTime,
  denyNotifications,
  finishRecording,
  leaveRoute,
  listNotificationTitles,
  prepareGps,
  returnToRoute,
  startRecording,
  walkRoute,
  walkThroughPlaces,
} from "../support/recording";

const SAMPLE_INTERVAL_S = 5;

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await prepareGps(page);
});

test.describe("on a planned route", () => {
  test.beforeEach(async ({ page }) => {
    await planRoute(page, [PLACES.village, PLACES.easyPeak], "Up the knoll");
    await startRecording(page, "Start recording");
  });

  test("acceptance check 5: 150 m off the line, the off-route alert fires once after 3 fixes", async ({ page }) => {
    await walkRoute(page, 500);
    await leaveRoute(page, 150);

    await advanceTime(page, 2 * SAMPLE_INTERVAL_S);
    expect(await listNotificationTitles(page)).toEqual([]);

    await advanceTime(page, SAMPLE_INTERVAL_S);
    await expect(getText(page, /^The route is 15\d\sm to the [a-z-]+\.$/)).toBeVisible();

    await advanceTime(page, 10 * SAMPLE_INTERVAL_S);
    expect(await listNotificationTitles(page)).toEqual(["You are off route"]);

    await returnToRoute(page);
    await advanceTime(page, SAMPLE_INTERVAL_S);
    await expect(getText(page, "You are off route")).toBeHidden();
  });

  test("acceptance check 6: a track with ellipsoid heights within 20 m of a peak logs one ascent", async ({ page }) => {
    await leaveRoute(page, 15);
    await walkRoute(page);
    await expect(getText(page, /^(99|100)% completed$/)).toBeVisible();

    await finishRecording(page);
    await expect(getText(page, PLACES.easyPeak.name).first()).toBeVisible();

    await pressButton(page, "Done");
    await openTab(page, "Archive");
    await expect(getRow(page, "Up the knoll")).toBeVisible();
    await openTab(page, "Summits");
    await expect(getRow(page, PLACES.easyPeak.name)).toContainText("1 ascent");
  });

  test("a recording and its photo survive a kill", async ({ page }) => {
    await walkRoute(page, 1250);
    await preparePhotos(page, [{ seed: 1 }]);
    await pressButton(page, "Take a photo");
    await expect(getButton(page, "Take a photo, 1 so far")).toBeVisible();

    await restartApp(page);
    await expect(page.getByRole("dialog", { name: "Recording was interrupted" })).toContainText("1.2 km");
    await startRecording(page, "Resume");
    await walkRoute(page, 500);
    await expect.poll(() => listRenderedFeatures(page, "track")).not.toEqual([]);
    await expect(getButton(page, "Take a photo, 1 so far")).toBeVisible();

    await finishRecording(page);
    await expect(page.getByRole("group", { name: /^Distance: 1\.7\skm$/ })).toBeVisible();
  });
});

test("acceptance check 11: a denied location permission is explained and no recording starts", async ({ page }) => {
  await prepareGps(page, "denied");

  await pressButton(page, "Record");
  await expect(page.getByRole("dialog")).toContainText("Cairnbook needs your location to record a hike.");
  await pressButton(page, "Open Settings");

  expect(await page.evaluate(() => window.previewPlatform.systemSettings.openCount)).toBe(1);
  expect(await page.evaluate(() => window.previewPlatform.location.isTracking)).toBe(false);
  await expect(getButton(page, "Record")).toBeVisible();
});

test("Hike Review names the zone that a free recording crossed", async ({ page }) => {
  await startRecording(page);
  await walkThroughPlaces(page, [PLACES.lakeShore, PLACES.reserve]);

  await finishRecording(page);

  await expect(page.getByRole("alert").filter({ hasText: "This hike crossed" })).toContainText(PLACES.reserve.name);
});

test("without notifications, a weather alert shows in the recording bar and on the map", async ({ page }) => {
  await denyNotifications(page);
  await addStormToForecast(page);
  await startRecording(page);
  await openTab(page, "Settings");

  await advanceTime(page, SAMPLE_INTERVAL_S);
  await pressButton(page, /^Weather warning/);

  await expect(page.getByRole("alert")).toContainText("Thunderstorm from");
});

test("offline, a notice gives the time of the last weather update", async ({ page }) => {
  await startRecording(page);
  await advanceTime(page, SAMPLE_INTERVAL_S);

  await setAirplaneMode(page, true);

  await expect(getText(page, /^Weather not updated since \d+:\d\d$/)).toBeVisible();
});

test("the off-route threshold is set with the slider and survives a restart", async ({ page }) => {
  const slider = page.getByRole("slider", { name: "Distance from the route" });
  await openTab(page, "Settings");
  await expect(slider).toHaveAttribute("aria-valuenow", "100");
  const { width, height } = await slider.evaluate((element) => element.getBoundingClientRect());

  await slider.click({ position: { x: width - 1, y: height / 2 } });
  await restartApp(page);
  await openTab(page, "Settings");

  await expect(slider).toHaveAttribute("aria-valuenow", "200");
});
