import { getText, launchApp, openTab, pressButton } from "../support/app";
import { getRow, scrollToPanel } from "../support/archive";
import { expect, test } from "../support/fixtures";
import { waitForMap } from "../support/map";
import { preparePhotos } from "../support/photos";
import { PLACES } from "../support/places";
import { planRoute } from "../support/plan";
import { captureQueryStates } from "../support/query-states";
import { finishRecording, prepareGps, startRecording, walkRoute } from "../support/recording";
import { captureScreen } from "../support/screenshots";

test("the review of a first summit, until the hike is deleted in another tab", async ({ page }) => {
  await launchApp(page);
  await prepareGps(page);
  await planRoute(page, [PLACES.village, PLACES.easyPeak], "Up the knoll");
  await startRecording(page, "Start recording");
  await walkRoute(page);
  await finishRecording(page);
  await expect(getText(page, "New summit!")).toBeVisible();
  await waitForMap(page);
  await captureScreen(page, "hike-review-new-summit");

  await preparePhotos(
    page,
    Array.from({ length: 14 }, (_, seed) => ({ seed })),
  );
  // Storage stalls after the two files of each of 11 photos.
  await page.evaluate(() => {
    const { documents } = window.previewPlatform;
    const writeFile = documents.writeFile.bind(documents);
    let remainingCount = 22;
    documents.writeFile = (path, content) => (remainingCount-- > 0 ? writeFile(path, content) : new Promise(() => {}));
  });
  await pressButton(page, "Add photos");
  await pressButton(page, "Choose from library");
  await expect(getText(page, "Adding photo 12 of 14…")).toBeVisible();
  await scrollToPanel(page, "Photos");
  await captureScreen(page, "photo-adding");
  await pressButton(page, "Remove Marmot Knoll");
  await captureScreen(page, "hike-remove-summit");
  await pressButton(page, "Remove");
  await pressButton(page, "1 removed");
  await captureScreen(page, "hike-removed-summits");
  await pressButton(page, "Count Marmot Knoll again");
  await captureQueryStates(page, "hike");

  await openTab(page, "Summits");
  await captureScreen(page, "summits-first");
  await captureQueryStates(page, "summits");
  await openTab(page, "Archive");
  await getRow(page, "Up the knoll").waitFor();
  await captureQueryStates(page, "archive");
  await getRow(page, "Up the knoll").click();
  await pressButton(page, "Delete hike");
  await pressButton(page, "Delete");
  await expect(getText(page, "No hikes yet")).toBeVisible();
  await openTab(page, "Map");
  await captureScreen(page, "hike-missing");
});
