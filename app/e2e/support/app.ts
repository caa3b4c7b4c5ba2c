import type { Locator, Page } from "@playwright/test";

import type { Settings } from "@/types/settings";

import { API_URL } from "./addresses";

/** Starts a fresh installation. The safety notice counts as accepted unless `settings` says otherwise. */
export async function launchApp(page: Page, settings: Partial<Settings> = {}): Promise<void> {
  await page.addInitScript(
    (storedText) => {
      if (location.protocol === "http:" && localStorage.getItem("settings") === null)
        localStorage.setItem("settings", storedText);
    },
    JSON.stringify({ hasAcceptedSafetyNotice: true, ...settings }),
  );
  await page.goto(`/?${new URLSearchParams({ phone: "", api: API_URL })}`);
  await waitForStartup(page);
}

/** Kills the app and starts it again on its stored data. */
export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(() => window.previewPlatform.database.pendingSave);
  await page.reload();
  await waitForStartup(page);
}

export async function openTab(page: Page, name: "Map" | "Plan" | "Archive" | "Summits" | "Settings"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** A string must equal the button's whole label. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

/** Text on the current screen or dialog. Other tabs and earlier screens stay in the document, hidden. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  await page.evaluate((value) => window.previewPlatform.connectivity.setAirplaneMode(value), isOn);
}

async function waitForStartup(page: Page): Promise<void> {
  await page.locator("[role=tab], [role=button]").first().waitFor();
}
