import type { Page } from "@playwright/test";
import type { QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";

import { captureScreen } from "./screenshots";

/** Captures the current screen as NAME-loading and NAME-error. The database is too fast to show either by itself. */
export async function captureQueryStates(
  page: Page,
  name: string,
  queryKey: QueryKey = queryKeys.records,
): Promise<void> {
  await setQueryStatus(page, queryKey, "pending");
  await captureScreen(page, `${name}-loading`);
  await setQueryStatus(page, queryKey, "error");
  await captureScreen(page, `${name}-error`);
  await setQueryStatus(page, queryKey, "success");
}

async function setQueryStatus(page: Page, keyPrefix: QueryKey, status: "pending" | "error" | "success"): Promise<void> {
  await page.evaluate(
    async ({ queryKey, state }) => {
      const { queryClient } = await window.previewPlatform.loadContext();
      for (const query of queryClient.getQueryCache().findAll({ queryKey, type: "active" })) query.setState(state);
    },
    { queryKey: keyPrefix, state: { status } },
  );
}
