import type { Page } from "@playwright/test";

import { getText, launchApp, openTab, pressButton, setAirplaneMode } from "../support/app";
import { getRow, scrollToPanel } from "../support/archive";
import { createFile, createTrack, importHikes, pickFiles, receiveSharedFile } from "../support/gpx";
import { PLACES } from "../support/places";
import { captureScreen } from "../support/screenshots";
import { fillCredentials, test, toggleSync } from "../support/sync";

const HIKES = [PLACES.easyPeak, PLACES.westPeak, PLACES.hut].map((place, index) => ({
  name: `Hike ${index + 1}`,
  track: createTrack([PLACES.village, place]),
}));

test.use({ expectedConsoleError: /Failed to load resource.*\(https:\/\/localhost/ });

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await getText(page, text).waitFor();
  await captureScreen(page, name);
}

async function captureSyncPanel(page: Page, text: string, name: string): Promise<void> {
  await getText(page, text).waitFor();
  await scrollToPanel(page, "Cloud sync");
  await captureScreen(page, name);
}

test("sync set-up and status", async ({ page, secondPage, webDav }) => {
  await launchApp(page);
  await importHikes(page, HIKES);
  await toggleSync(page);
  await captureScreen(page, "sync-setup");
  await fillCredentials(page, { serverUrl: "http://localhost", username: "", password: "" });
  await pressButton(page, "Connect");
  await captureWithText(page, "Enter your user name", "sync-setup-invalid");
  await fillCredentials(page, { ...webDav, password: "wrong" });
  await pressButton(page, "Connect");
  await captureWithText(page, "Wrong user name", "sync-setup-wrong-password");
  await fillCredentials(page, webDav);
  await pressButton(page, "Test connection");
  await captureWithText(page, "The connection works", "sync-setup-passed");
  await pressButton(page, "Back");
  await captureWithText(page, "Discard these details?", "sync-setup-discard");
  await pressButton(page, "Cancel");

  const heldUploads: (() => Promise<void>)[] = [];
  await page.route("**/tracks/*.json", (route) => void heldUploads.push(() => route.continue()));
  await pressButton(page, "Connect");
  await captureSyncPanel(page, "Syncing…", "sync-running");
  for (const continueUpload of heldUploads) await continueUpload();
  await captureSyncPanel(page, "Up to date", "sync-idle");

  await page.route("**/records/", (route) => route.fulfill({ status: 401 }), { times: 1 });
  await pressButton(page, "Sync now");
  await captureSyncPanel(page, "Wrong user name", "sync-wrong-password");
  await setAirplaneMode(page, true);
  await pressButton(page, "Sync now");
  await captureSyncPanel(page, "Server not reachable", "sync-unreachable");
  await toggleSync(page);
  await setAirplaneMode(page, false);
  await captureSyncPanel(page, "Off. Your hikes", "sync-off");
  await pressButton(page, /Signed in as/);
  await pressButton(page, "Sign out");
  await captureWithText(page, "Sign out of your cloud?", "sync-sign-out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await captureSyncPanel(page, "Off. Your hikes", "sync-signed-out");

  await launchApp(secondPage);
  await secondPage.route("**/tracks/*.json", (route) => route.fulfill({ status: 404 }));
  await toggleSync(secondPage);
  await fillCredentials(secondPage, webDav);
  await pressButton(secondPage, "Connect");
  await captureSyncPanel(secondPage, "Almost up to date", "sync-incomplete");
});

test("backup and restore", async ({ page }) => {
  await launchApp(page);
  await importHikes(page, HIKES);
  await openTab(page, "Settings");
  const backup = await receiveSharedFile(page, /Create backup/);
  await openTab(page, "Archive");
  await getRow(page, HIKES[1].name).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Edited after the backup");
  await pressButton(page, "Back");
  await getRow(page, HIKES[0].name).click();
  await pressButton(page, "Delete hike");
  await pressButton(page, "Delete");

  await openTab(page, "Settings");
  await pickFiles(page, /Restore backup/, [createFile("hike.gpx", "<gpx/>")]);
  await captureWithText(page, "Not a readable backup", "backup-unreadable");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await pickFiles(page, /Restore backup/, [backup]);
  await captureWithText(page, "Restore this backup?", "backup-confirmation");
  await pressButton(page, "Restore");
  await captureWithText(page, "Skipped: deleted since", "backup-summary");
  await pressButton(page, "Restore deleted items too");
  await captureWithText(page, "Restored", "backup-summary-undeleted");
  await pressButton(page, "Done");

  await page.evaluate(() => void (window.previewPlatform.zip.createZip = () => new Promise(() => {})));
  await pressButton(page, /Create backup/);
  await captureWithText(page, "Creating your backup", "backup-progress");
});
