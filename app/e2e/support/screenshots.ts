import { join } from "node:path";

import type { Page } from "@playwright/test";

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

const VARIANTS = {
  "light-390": { ...LARGE_PHONE, colorScheme: "light" },
  "dark-390": { ...LARGE_PHONE, colorScheme: "dark" },
  "dark-360": { ...SMALL_PHONE, colorScheme: "dark" },
  "light-360": { ...SMALL_PHONE, colorScheme: "light" },
} as const;

type VariantName = keyof typeof VARIANTS;

/** Time for a new size or theme to be laid out, and for images to decode. */
const LAYOUT_DELAY_MS = 300;

/** Saves the current screen as NAME.VARIANT.png in each variant, or in those that SCREENSHOT_VARIANTS lists. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variantNames = (process.env.SCREENSHOT_VARIANTS?.split(",") ?? Object.keys(VARIANTS)) as VariantName[];
  for (const variantName of variantNames) {
    await applyVariant(page, variantName);
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY ?? ".", `${name}.${variantName}.png`) });
  }
  await applyVariant(page, "light-390");
}

async function applyVariant(page: Page, variantName: VariantName): Promise<void> {
  const { viewport, insets, colorScheme } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  // Chromium drops the media query's change event if a resize makes the page read the query in the same frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    [...window.previewPlatform.mountedMaps].every(
      (map) => !map.getContainer().checkVisibility() || (map.loaded() && !map.isMoving()),
    ),
  );
}
