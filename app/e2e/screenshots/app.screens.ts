import { launchApp, openTab, pressButton } from "../support/app";
import { test } from "../support/fixtures";
import { waitForMap } from "../support/map";
import { captureScreen } from "../support/screenshots";

test("first launch, Settings and About", async ({ page }) => {
  await launchApp(page, { hasAcceptedSafetyNotice: false });
  await captureScreen(page, "welcome");
  await pressButton(page, "I understand");
  await waitForMap(page);
  await captureScreen(page, "map");
  await pressButton(page, "Map layers");
  await captureScreen(page, "map-layers");
  await pressButton(page, "Close");
  await openTab(page, "Settings");
  await captureScreen(page, "settings");
  await pressButton(page, /About Cairnbook/);
  await captureScreen(page, "settings-about");
});
