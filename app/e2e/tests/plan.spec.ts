import { getButton, getText, launchApp, openTab, pressButton, restartApp } from "../support/app";
import { expect, test } from "../support/fixtures";
import { tapMap } from "../support/map";
import { PLACES } from "../support/places";
import { addWaypoints, getWaypointHandle, openEditor, saveRoute, startWaypointDrag } from "../support/plan";

test.beforeEach(({ page }) => launchApp(page));

test("acceptance check 1: a fresh install shows the empty Archive and has no sample data", async ({ page }) => {
  await openTab(page, "Archive");
  await expect(getText(page, "No hikes yet — record or import one")).toBeVisible();
  await openTab(page, "Summits");
  await expect(getText(page, "Summits appear after your first hike")).toBeVisible();
  await openTab(page, "Plan");
  await expect(getButton(page, "Create route")).toBeVisible();
});

test("acceptance check 2: a saved route between two points shows its figures and is listed", async ({ page }) => {
  await openEditor(page);
  await addWaypoints(page, [PLACES.village, PLACES.easyPeak]);
  await saveRoute(page, "Evening walk");

  await expect(getText(page, "One way")).toBeVisible();
  await expect(page.getByRole("group", { name: /^Distance: 2\.\d\skm$/ })).toBeVisible();
  await expect(page.getByRole("group", { name: /^Ascent: [45]\d\d\sm$/ })).toBeVisible();
  await expect(page.getByRole("group", { name: /^Duration: [12]:\d\d\sh$/ })).toBeVisible();
  await expect(getButton(page, "Grade T2, Mountain hiking")).toBeVisible();
  await restartApp(page);
  await openTab(page, "Plan");
  await expect(getButton(page, /^Evening walk/)).toBeVisible();
});

test("acceptance check 3: a route through a nature reserve names it in a warning and still saves", async ({ page }) => {
  const warning = page.getByRole("alert").filter({ hasText: PLACES.reserve.name });
  await openEditor(page);
  await addWaypoints(page, [PLACES.village, PLACES.lakeShore]);
  await expect(warning).toBeInViewport();

  await saveRoute(page, "To the lake");

  await expect(warning).toBeInViewport();
  await pressButton(page, "Back");
  await expect(getButton(page, /^To the lake.*Restriction/)).toBeVisible();
});

test("touches move, insert and delete waypoints", async ({ page }) => {
  await openEditor(page);
  await addWaypoints(page, [PLACES.village, PLACES.easyPeak]);

  await test.step("a drag moves the destination", async () => {
    await startWaypointDrag(page, 2, PLACES.easyPeak, PLACES.westPeak);
    await page.mouse.up();
    await expect(getWaypointHandle(page, 2)).toHaveAccessibleName("Point 2: Raven Head");
    await expect(getButton(page, /^Grade T3/)).toBeVisible();
  });

  await test.step("a tap on the line inserts a waypoint", async () => {
    await tapMap(page, PLACES.easyPeak);
    await expect(getWaypointHandle(page, 3)).toHaveAccessibleName("Point 3: Raven Head");
    await expect(getButton(page, "Save")).toBeEnabled();
  });

  await test.step("a long press deletes it", async () => {
    await getWaypointHandle(page, 2).click({ delay: 900 });
    await expect(getWaypointHandle(page, 2)).toHaveAccessibleName("Point 2: Raven Head");
  });
});
