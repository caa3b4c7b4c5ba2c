import type { Page } from "@playwright/test";

import { openTab, pressButton } from "./app";

export async function openCommunitySearch(page: Page): Promise<void> {
  await openTab(page, "Plan");
  await pressButton(page, "Community reports");
}

export async function searchReports(page: Page, searchText: string): Promise<void> {
  await page.getByRole("searchbox").fill(searchText);
  await page.getByRole("searchbox").press("Enter");
}
