import { getText, launchApp, openTab, pressButton } from "../support/app";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("first launch, Settings and About", async ({ page }) => {
  await launchApp(page, { hasAcceptedSafetyNotice: false });
  await captureScreen(page, "welcome");
  await pressButton(page, "I understand");
  await openTab(page, "Settings");
  await captureScreen(page, "settings");
  await getText(page, "About Cairnbook").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");
  await pressButton(page, /About Cairnbook/);
  await captureScreen(page, "settings-about");
  await getText(page, "Hike reports").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-about-credits");
});

test.describe("a database that cannot be opened", () => {
  test.use({ expectedConsoleError: /Storage is unavailable/ });

  test("the start-up error", async ({ page }) => {
    await page.addInitScript(() => {
      indexedDB.open = () => {
        throw new Error("Storage is unavailable.");
      };
    });
    await launchApp(page);
    await captureScreen(page, "startup-error");
  });
});
