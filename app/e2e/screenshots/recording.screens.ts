import type { Page } from "@playwright/test";

import { getButton, getText, launchApp, openTab, pressButton, restartApp, setAirplaneMode } from "../support/app";
import { test } from "../support/fixtures";
import { preparePhotos } from "../support/photos";
import { PLACES } from "../support/places";
import { planRoute } from "../support/plan";
import {
  addStormToForecast,
  advanceTime,
  denyNotifications,
  finishRecording,
  leaveRoute,
  prepareGps,
  returnToRoute,
  setLocationAccess,
  setSignal,
  startRecording,
  walkRoute,
} from "../support/recording";
import { captureScreen } from "../support/screenshots";

async function captureState(page: Page, name: string, expectedText: string | RegExp): Promise<void> {
  await getText(page, expectedText).first().waitFor();
  await captureScreen(page, `recording-${name}`);
}

async function runSql(page: Page, statement: string): Promise<void> {
  await page.evaluate(async (text) => void (await window.previewPlatform.loadContext()).db.run(text), statement);
}

test("permissions and a recording without a signal", async ({ page }) => {
  await launchApp(page);
  await prepareGps(page, "denied");
  await pressButton(page, "Record");
  await captureState(page, "denied", "Location access is off");
  await pressButton(page, "Cancel");

  await setLocationAccess(page, { permission: "whileUsing", areServicesEnabled: false });
  await pressButton(page, "Record");
  await captureState(page, "services-off", "Location services are off");
  await pressButton(page, "Cancel");

  await setLocationAccess(page, { areServicesEnabled: true, isPrecise: false });
  await pressButton(page, "Record");
  await captureState(page, "approximate", "Precise location is off");
  await pressButton(page, "Cancel");

  await setLocationAccess(page, { isPrecise: true });
  await denyNotifications(page);
  await pressButton(page, "Record");
  await captureState(page, "disclosure", "Record with the screen off");
  await pressButton(page, "Continue");
  await captureState(page, "gap-warning", "Your track may have gaps");
  await startRecording(page, "Record anyway");
  await captureState(page, "notifications-off", "Notifications are off");
  await pressButton(page, "OK");
  await captureState(page, "searching", "Looking for GPS");

  await pressButton(page, "Pause");
  await openTab(page, "Settings");
  await captureState(page, "bar-paused", "Alerts appear only in the app");
  await openTab(page, "Map");
  await pressButton(page, "Finish");
  await captureState(page, "empty", "No position recorded yet");
});

test("a recording on a route", async ({ page }) => {
  await launchApp(page);
  await prepareGps(page);
  await planRoute(page, [PLACES.village, PLACES.hut], "From Larchdale past Mirror Lake to the Glacier Hut");
  await openTab(page, "Map");
  await pressButton(page, "Record");
  await captureState(page, "start", "Record a hike");
  await startRecording(page, /^From Larchdale/);
  await walkRoute(page, 300);
  await captureState(page, "zones", "This route crosses a restricted area");
  await pressButton(page, "Details");
  await pressButton(page, "Close");

  await walkRoute(page, 2200);
  await preparePhotos(page, [{ seed: 1 }]);
  await pressButton(page, "Take a photo");
  await getButton(page, "Take a photo, 1 so far").waitFor();
  await captureScreen(page, "recording-route");
  await pressButton(page, "Show the elevation profile");
  await captureScreen(page, "recording-profile");
  await pressButton(page, "Hide the elevation profile");
  await openTab(page, "Settings");
  await captureState(page, "bar", "Alerts while recording");

  await leaveRoute(page, 150);
  await advanceTime(page, 20);
  await captureState(page, "bar-alert", "You are off route");
  await openTab(page, "Map");
  await captureState(page, "off-route", "You are off route");
  await returnToRoute(page);

  await addStormToForecast(page);
  await walkRoute(page, 1500);
  await captureState(page, "weather", "Weather warning");
  await pressButton(page, "Details");
  await captureState(page, "weather-details", "Leave summits and ridges");
  await pressButton(page, "Close");

  await setSignal(page, false);
  await advanceTime(page, 90);
  await captureState(page, "no-signal", "No GPS signal since");
  await setSignal(page, true);
  await setLocationAccess(page, { permission: "denied" });
  await captureState(page, "revoked", "Location access is off");
  await setLocationAccess(page, { permission: "always" });

  await runSql(page, "CREATE TRIGGER fail BEFORE UPDATE ON recording BEGIN SELECT RAISE(FAIL, 'disk full'); END");
  await walkRoute(page, 50);
  await captureState(page, "write-failed", "Your track is not being saved");
  await runSql(page, "DROP TRIGGER fail");
  await walkRoute(page, 50);

  await restartApp(page);
  await captureState(page, "recovery", "Recording was interrupted");
  await startRecording(page, "Resume");
  await pressButton(page, "Pause");
  await captureState(page, "paused", "Paused");
  await pressButton(page, "Discard recording");
  await captureState(page, "discard", "Discard this recording?");
  await pressButton(page, "Discard");

  await pressButton(page, "Record");
  await startRecording(page, "Record without a route");
  await walkRoute(page, 900);
  await pressButton(page, "Details");
  await pressButton(page, "Close");
  await pressButton(page, "Show the elevation profile");
  await captureScreen(page, "recording-free");
  await setAirplaneMode(page, true);
  await captureState(page, "offline", "Weather not updated since");
  await setAirplaneMode(page, false);
  await finishRecording(page);
  await captureScreen(page, "recording-review");
});
