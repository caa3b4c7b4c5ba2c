import { API_URL } from "../support/addresses";
import { getButton, getText, launchApp, setAirplaneMode } from "../support/app";
import { openCommunitySearch, searchReports } from "../support/community";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test.use({ expectedConsoleError: /502/ });

test("community search", async ({ page }) => {
  await page.route(`${API_URL}/reports?q=slow`, () => undefined);
  await page.route(`${API_URL}/reports/*/gpx`, () => undefined);
  await page.route(`${API_URL}/reports?q=ridge`, (route) =>
    route.fulfill({ status: 502, json: { code: "upstream_unavailable", message: "No answer." } }),
  );
  await launchApp(page);
  await openCommunitySearch(page);
  await captureScreen(page, "community-intro");
  await searchReports(page, "slow");
  await captureScreen(page, "community-loading");
  await searchReports(page, "Larchdale");
  await getText(page, "6 reports").waitFor();
  await captureScreen(page, "community-results");
  await getButton(page, "Use as route").first().click();
  await captureScreen(page, "community-download");
  await searchReports(page, "Atlantis");
  await getText(page, "No reports").waitFor();
  await captureScreen(page, "community-empty");
  await searchReports(page, "ridge");
  await captureScreen(page, "community-error");
  await setAirplaneMode(page, true);
  await searchReports(page, "lake");
  await captureScreen(page, "community-offline");
});
