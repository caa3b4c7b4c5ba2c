import { getButton, launchApp, pressButton } from "../support/app";
import { openCommunitySearch, searchReports } from "../support/community";
import { expect, test } from "../support/fixtures";

test("a report's track becomes a planned route with an assumed grade", async ({ page }) => {
  await launchApp(page);
  await openCommunitySearch(page);
  await searchReports(page, "lake");

  await pressButton(page, "Use as route");
  await pressButton(page, "Save as planned route");

  await expect(getButton(page, "Grade T2 assumed")).toBeVisible();
  await expect(getButton(page, "Start recording")).toBeVisible();
});
