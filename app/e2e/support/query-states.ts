import type { Page } from "@playwright/test";

import { queryKeys } from "@/constants/query-keys";

import { captureScreen } from "./screenshots";

/** Captures the current screen as NAME-loading and NAME-error. The database is too fast to show either by itself. */
export async function captureQueryStates(page: Page, name: string): Promise<void> {
  await setRecordQueryStatus(page, "pending");
  await captureScreen(page, `${name}-loading`);
  await setRecordQueryStatus(page, "error");
  await captureScreen(page, `${name}-error`);
  await setRecordQueryStatus(page, "success");
}

async function setRecordQueryStatus(page: Page, status: "pending" | "error" | "success"): Promise<void> {
  await page.evaluate(
    async ({ queryKey, state }) => {
      const { queryClient } = await window.previewPlatform.loadContext();
      for (const query of queryClient.getQueryCache().findAll({ queryKey, type: "active" })) query.setState(state);
    },
    { queryKey: queryKeys.records, state: { status } },
  );
}
