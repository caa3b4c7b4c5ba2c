import { zipSync } from "fflate";

import { getButton, getText, launchApp, openTab, pressButton, setAirplaneMode } from "../support/app";
import { test } from "../support/fixtures";
import { createFile, createGpxFile, createTrack, importHikes, openImportPreview, removeTimes } from "../support/gpx";
import { PLACES } from "../support/places";
import { captureScreen } from "../support/screenshots";

const { village, easyPeak, westPeak, westSaddle, viewpoint, lakeShore, hut, hamlet, restZonePeak } = PLACES;

const RIDGE_HIKE = {
  name: "Raven Head by the west ridge",
  track: createTrack([village, easyPeak, westPeak, westSaddle, viewpoint, village]),
};
const UNTIMED_FILE = createGpxFile({
  name: "Gentian Top from Larchdale over Clover Alp, with a long break at the alpine dairy",
  track: removeTimes(createTrack([village, hamlet, restZonePeak])),
});
const TRUNCATED_FILE = createFile("Track_2019-08-04 091502.gpx", "<gpx><trk>");

function createTwoDayFile() {
  const days = [
    { name: "Day 1: up to the hut", track: createTrack([village, lakeShore, hut], "2024-08-17T12:00:00Z") },
    { name: "Day 2: down by Clover Alp", track: createTrack([hut, hamlet, village], "2024-08-18T10:00:00Z") },
  ];
  const trackElements = days.map((day) => /<trk>.*<\/trk>/s.exec(createGpxFile(day).buffer.toString()));
  return createFile("Hut weekend.gpx", `<gpx>${trackElements.join("")}</gpx>`);
}

/** Makes a method of the cache slow, and blocks it after `callCount` calls, so that a task stays in progress. */
async function blockCache(page, methodName, callCount) {
  await page.evaluate(
    ([name, count]) => {
      const { cache } = window.previewPlatform;
      const callOriginal = Object.getPrototypeOf(cache)[name].bind(cache);
      let remainingCount = count;
      cache[name] = async (...parameters) => {
        await new Promise((resolve) => remainingCount-- > 0 && setTimeout(resolve, 120));
        return callOriginal(...parameters);
      };
    },
    [methodName, callCount],
  );
}

test.beforeEach(({ page }) => launchApp(page));

test("import of one track", async ({ page }) => {
  await openImportPreview(page, [createGpxFile(RIDGE_HIKE)]);
  await getText(page, easyPeak.name).waitFor();
  await captureScreen(page, "import-preview");
  await page.getByLabel(/^Elevation profile/).scrollIntoViewIfNeeded();
  await captureScreen(page, "import-preview-summits");
  await page.getByRole("textbox", { name: "Name" }).fill("");
  await pressButton(page, "Save as completed hike");
  await captureScreen(page, "import-name-missing");
  await pressButton(page, "Back");
  await captureScreen(page, "import-discard");
  await pressButton(page, "Discard");

  await openImportPreview(page, [UNTIMED_FILE]);
  await page.getByRole("radio", { name: "Completed hike" }).click();
  await pressButton(page, "Save as completed hike");
  await captureScreen(page, "import-date-missing");
  await pressButton(page, "Back");
  await pressButton(page, "Discard");

  await openImportPreview(page, [TRUNCATED_FILE]);
  await getButton(page, "Choose another file").waitFor();
  await captureScreen(page, "import-error");
});

test("import of a repaired track while offline", async ({ page }) => {
  const points = RIDGE_HIKE.track[0].map((point, index) => ({
    ...point,
    lat: index === 80 ? 100 : point.lat + 1,
    ele: null,
  }));
  await setAirplaneMode(page, true);
  await openImportPreview(page, [createGpxFile({ name: "ACTIVE LOG 003", track: [points] })]);
  await getText(page, /^Summits not checked/).waitFor();
  await captureScreen(page, "import-repaired");
  await getText(page, "No elevation data").scrollIntoViewIfNeeded();
  await captureScreen(page, "import-offline");
});

test("import of a batch", async ({ page }) => {
  const lakeFile = createGpxFile({
    name: "Mirror Lake",
    track: createTrack([village, lakeShore, hamlet], "2025-09-20T11:00:00Z"),
  });
  const files = [
    createGpxFile(RIDGE_HIKE),
    lakeFile,
    { ...lakeFile, name: "copy.gpx" },
    createTwoDayFile(),
    UNTIMED_FILE,
    TRUNCATED_FILE,
  ];
  const zipBytes = zipSync(Object.fromEntries(files.map((file) => [file.name, file.buffer])));
  await openImportPreview(page, [createFile("hikes.zip", zipBytes)]);
  await getText(page, "6 tracks found").waitFor();
  await captureScreen(page, "import-batch");
  await getText(page, TRUNCATED_FILE.name).scrollIntoViewIfNeeded();
  await captureScreen(page, "import-batch-end");
  await page.getByRole("switch", { name: /^Merge/ }).click();
  await captureScreen(page, "import-batch-merged");
  await page.getByRole("radio", { name: "1 undated" }).click();
  await captureScreen(page, "import-batch-undated");
  await page.getByRole("radio", { name: "1 duplicate" }).click();
  await pressButton(page, /^Mirror Lake/);
  await getText(page, "Twice in this import").waitFor();
  await captureScreen(page, "import-duplicate");
  await pressButton(page, "Done");

  await blockCache(page, "readText", 2);
  await pressButton(page, /^Save /);
  await getText(page, /^[1-9]\d%$/).waitFor();
  await captureScreen(page, "import-saving");
});

test("failed and running imports, and Export all", async ({ page }) => {
  await openImportPreview(page, [TRUNCATED_FILE, createFile("Huts.gpx", '<gpx><wpt lat="47" lon="9"/></gpx>')]);
  await getButton(page, "Choose another file").waitFor();
  await captureScreen(page, "import-batch-failed");
  await pressButton(page, "Back");

  await importHikes(page, [RIDGE_HIKE, { name: "Mirror Lake", track: createTrack([village, lakeShore]) }]);
  await page.getByTestId("toast").waitFor({ state: "hidden" });
  await blockCache(page, "writeFile", 2);
  await openImportPreview(page, [UNTIMED_FILE, TRUNCATED_FILE]);
  await getText(page, "50%").waitFor();
  await captureScreen(page, "import-reading");
  await pressButton(page, "Cancel");

  await openTab(page, "Settings");
  await blockCache(page, "writeFile", 1);
  await pressButton(page, /^Export all/);
  await getText(page, "35%").waitFor();
  await captureScreen(page, "export-all");
});
