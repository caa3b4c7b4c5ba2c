import { API_URL } from "../support/addresses";
import { getButton, getText, launchApp, openTab, pressButton, setAirplaneMode } from "../support/app";
import { scrollToPanel } from "../support/archive";
import { test } from "../support/fixtures";
import { showPosition, tapMap, waitForMap } from "../support/map";
import { PLACES } from "../support/places";
import {
  addWaypoints,
  getWaypointHandle,
  openEditor,
  planRoute,
  saveRoute,
  startWaypointDrag,
  toggleEditorSheet,
} from "../support/plan";
import { captureQueryStates } from "../support/query-states";
import { captureScreen } from "../support/screenshots";

test.use({ expectedConsoleError: /status of 422/ });

test("planning a route", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "Plan");
  await captureScreen(page, "plan-empty");
  await openEditor(page);
  await waitForMap(page);
  await captureScreen(page, "editor-empty");
  await addWaypoints(page, [PLACES.village]);
  await captureScreen(page, "editor-start");
  await addWaypoints(page, [PLACES.highestPeak]);
  await captureScreen(page, "editor-grade-limit");
  await pressButton(page, "Allow T4");
  await getText(page, "This route crosses").waitFor();
  await captureScreen(page, "editor-route");
  await toggleEditorSheet(page);
  await captureScreen(page, "editor-options");
  await scrollToPanel(page, "Waypoints");
  await captureScreen(page, "editor-details");
  await toggleEditorSheet(page);
  await getWaypointHandle(page, 1).click();
  await captureScreen(page, "editor-waypoint-actions");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await captureScreen(page, "editor-discard");
  await pressButton(page, "Keep editing");
  await pressButton(page, "Save");
  await captureScreen(page, "editor-save");
  await pressButton(page, "Cancel");

  await saveRoute(page, "Great Cairn by Mirror Lake and the Glacier Hut, with an early start from Larchdale");
  await captureScreen(page, "route-detail");
  await pressButton(page, /^Grade T4/);
  await captureScreen(page, "route-grade-scale");
  await pressButton(page, "Close");
  await page.getByLabel("Planned date").scrollIntoViewIfNeeded();
  await captureScreen(page, "route-detail-daylight");
  await scrollToPanel(page, "Difficulty");
  await captureScreen(page, "route-detail-sections");
  await pressButton(page, "More actions");
  await captureScreen(page, "route-actions");
  await pressButton(page, "Delete");
  await captureScreen(page, "route-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await planRoute(page, [PLACES.village, PLACES.easyPeak], "Marmot Knoll");
  await page.getByLabel("Planned date").fill("2020-07-10");
  await getButton(page, "Plan for today").scrollIntoViewIfNeeded();
  await captureScreen(page, "route-detail-date-passed");
  await pressButton(page, "Back");
  await captureScreen(page, "plan-list");
  await captureQueryStates(page, "plan");
});

test("the editor while it has no route", async ({ page }) => {
  await launchApp(page);
  await openEditor(page);
  await addWaypoints(page, [PLACES.village]);
  await page.route(`${API_URL}/route`, () => undefined, { times: 1 });
  await tapMap(page, PLACES.easyPeak);
  await captureScreen(page, "editor-loading");
  await pressButton(page, "Undo");
  await addWaypoints(page, [PLACES.isolatedPeak]);
  await captureScreen(page, "editor-no-path");
  await pressButton(page, "Undo");
  await addWaypoints(page, [{ lat: 46.668, lon: -30.428 }]);
  await captureScreen(page, "editor-far-from-path");
  await pressButton(page, "Undo");
  await addWaypoints(page, [{ lat: 46.62, lon: -30.46 }]);
  await captureScreen(page, "editor-outside-coverage");
  await pressButton(page, "Undo");
  await addWaypoints(page, [PLACES.lake]);
  await showPosition(page, PLACES.lake, 13.5);
  await captureScreen(page, "editor-snap");
  await setAirplaneMode(page, true);
  await startWaypointDrag(page, 2, PLACES.lake, PLACES.viewpoint);
  await page.mouse.up();
  await getText(page, "Routing needs a connection").waitFor();
  await captureScreen(page, "editor-offline");
});
