import type { Locator, Page } from "@playwright/test";

import { getButton, getText, launchApp, openTab, pressButton, restartApp, setAirplaneMode } from "../support/app";
import { getRow } from "../support/archive";
import { expect } from "../support/fixtures";
import { createTrack, importHikes, pickFiles, receiveSharedFile } from "../support/gpx";
import { addPhotos } from "../support/photos";
import { PLACES } from "../support/places";
import { fillCredentials, runSync, setUpSync, test, toggleSync } from "../support/sync";

const HIKE = { name: "Evening walk", notes: "Sunny", track: createTrack([PLACES.village, PLACES.easyPeak]) };

function getNotes(page: Page): Locator {
  return page.getByRole("textbox", { name: "Notes" });
}

async function openHike(page: Page): Promise<void> {
  await openTab(page, "Archive");
  await getRow(page, HIKE.name).click();
}

/** Ends on the hike's screen. */
async function launchWithHike(page: Page): Promise<void> {
  await launchApp(page);
  await importHikes(page, [HIKE]);
  await getRow(page, HIKE.name).click();
  await addPhotos(page, [{ seed: 1 }]);
}

async function expectHikeWithPhoto(page: Page): Promise<void> {
  await expect(getNotes(page)).toHaveValue(HIKE.notes);
  await getButton(page, "Photo 1 of 1").scrollIntoViewIfNeeded();
  await expect(getButton(page, "Photo 1 of 1").locator("img")).toHaveJSProperty("naturalWidth", 480);
}

test("acceptance check 12: a note edited on one device shows on the other after sync", async ({
  page,
  secondPage,
  webDav,
}) => {
  test.slow(true, "It launches the app three times, and a WebDAV server.");
  await launchWithHike(page);
  await setUpSync(page, webDav);
  await launchApp(secondPage);
  await setUpSync(secondPage, webDav);
  await openHike(secondPage);
  await expectHikeWithPhoto(secondPage);

  await getNotes(secondPage).fill("Saw a marmot");
  await runSync(secondPage);
  await restartApp(page);

  await openHike(page);
  await expect(getNotes(page)).toHaveValue("Saw a marmot");
});

test("a backup restored on a fresh installation gives the same archive, photos and summit log", async ({
  page,
  secondPage,
}) => {
  await launchWithHike(page);
  await openTab(page, "Summits");
  await expect(getRow(page, "Marmot Knoll")).toContainText("1 ascent");
  await openTab(page, "Settings");
  const backup = await receiveSharedFile(page, /Create backup/);

  await launchApp(secondPage);
  // Without a connection the summit can only come from the backup.
  await setAirplaneMode(secondPage, true);
  await openTab(secondPage, "Settings");
  await pickFiles(secondPage, /Restore backup/, [backup]);
  await pressButton(secondPage, "Restore");
  await expect(getText(secondPage, "1 hike, 1 photo")).toBeVisible();
  await pressButton(secondPage, "Done");

  await openHike(secondPage);
  await expectHikeWithPhoto(secondPage);
  await openTab(secondPage, "Summits");
  await expect(getRow(secondPage, "Marmot Knoll")).toContainText("1 ascent");
});

test.describe("the connection test", () => {
  test.use({ expectedConsoleError: /Failed to load resource.*\(https:\/\/localhost/ });

  test("names the cause of each failure", async ({ page, webDav }) => {
    async function expectResult(changes: Partial<typeof webDav>, expectedText: string): Promise<void> {
      await fillCredentials(page, { ...webDav, ...changes });
      await pressButton(page, "Test connection");
      await expect(getText(page, expectedText)).toBeVisible();
    }
    await launchApp(page);
    await toggleSync(page);

    await expectResult({ serverUrl: webDav.serverUrl.replace("https", "http") }, "Use an https:// address");
    await expectResult({ password: "wrong" }, "Wrong user name or password");
    await expectResult({ serverUrl: `${webDav.serverUrl}/missing` }, "No cloud storage at this address");
    await expectResult({}, "The connection works");
    await page.route("**/connection-test.json", (route) => route.fulfill({ status: 507 }));
    await expectResult({}, "Your cloud storage is full");
    await setAirplaneMode(page, true);
    await expectResult({}, "Server not reachable");
  });
});
