import type { Page } from "@playwright/test";

import type { CloudCredentials } from "@/platform/cloud-store";

import { runWithWebDavServer } from "../../dev/scripts/webdav-server";
import { PREVIEW_PORT } from "./addresses";
import { getButton, getText, openTab, pressButton } from "./app";
import { test as baseTest, collectConsoleProblems, expect } from "./fixtures";

export const test = baseTest.extend<{ webDav: CloudCredentials; secondPage: Page }>({
  ignoreHTTPSErrors: true,
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
  webDav: ({}, runTest, { parallelIndex }) => runWithWebDavServer(PREVIEW_PORT + 1 + parallelIndex, runTest),
  /** A second phone: a browser context with its own storage. */
  secondPage: async ({ browser, expectedConsoleError }, runTest) => {
    const context = await browser.newContext();
    const problems = collectConsoleProblems(context, expectedConsoleError);
    await runTest(await context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});

export async function toggleSync(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Sync with your cloud" }).click();
}

export async function fillCredentials(page: Page, { serverUrl, username, password }: CloudCredentials): Promise<void> {
  await page.getByLabel("Server address").fill(serverUrl);
  await page.getByLabel("User name").fill(username);
  await page.getByLabel("App password").fill(password);
}

/** Ends in Settings, after the first sync. */
export async function setUpSync(page: Page, credentials: CloudCredentials): Promise<void> {
  await toggleSync(page);
  await fillCredentials(page, credentials);
  await pressButton(page, "Connect");
  await waitForSync(page);
}

export async function runSync(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, "Sync now");
  await waitForSync(page);
}

async function waitForSync(page: Page): Promise<void> {
  await expect(getButton(page, "Sync now")).toBeEnabled();
  await expect(getText(page, "Up to date")).toBeVisible();
}
