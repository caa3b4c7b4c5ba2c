import { join } from "node:path";

import type { Page } from "@playwright/test";

import { TEXT_VARIANTS } from "@/constants/typography";

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const ENGLISH = { locale: "en-GB", fontScale: 1 };

/** The last variant is the one in which the tests find and press elements. */
const VARIANTS = {
  "german-large-360": { ...SMALL_PHONE, colorScheme: "light", locale: "de-DE", fontScale: 1.3 },
  "light-360": { ...SMALL_PHONE, ...ENGLISH, colorScheme: "light" },
  "dark-360": { ...SMALL_PHONE, ...ENGLISH, colorScheme: "dark" },
  "dark-390": { ...LARGE_PHONE, ...ENGLISH, colorScheme: "dark" },
  "light-390": { ...LARGE_PHONE, ...ENGLISH, colorScheme: "light" },
} as const;

type VariantName = keyof typeof VARIANTS;

/** Text that a phone does not scale. */
const FIXED_SIZE_TEXT = "[role=tab] *, svg *, [data-testid=map-caption] *";

/** Time for a new size or theme to be laid out, and for images to decode. */
const LAYOUT_DELAY_MS = 250;

/** Saves the current screen as NAME.VARIANT.png in each variant, or in those that SCREENSHOT_VARIANTS lists. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variantNames = (process.env.SCREENSHOT_VARIANTS?.split(",") ?? Object.keys(VARIANTS)) as VariantName[];
  for (const variantName of variantNames) {
    await applyVariant(page, variantName);
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY ?? ".", `${name}.${variantName}.png`) });
  }
  if (variantNames.at(-1) !== "light-390") await applyVariant(page, "light-390");
}

async function applyVariant(page: Page, variantName: VariantName): Promise<void> {
  const { viewport, insets, colorScheme, locale, fontScale } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  // Chromium drops the media query's change event if a resize makes the page read the query in the same frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await setLocale(page, locale);
  await setFontScale(page, fontScale);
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

async function setLocale(page: Page, locale: string): Promise<void> {
  await page.evaluate((languageTag) => {
    if (navigator.languages[0] === languageTag) return;
    Object.defineProperty(navigator, "languages", { value: [languageTag], configurable: true });
    dispatchEvent(new Event("languagechange"));
  }, locale);
}

/** A browser has no system text size, so a style sheet scales the inline sizes of the text variants. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  const createRule = (property: string, size: number): string =>
    `[style*="Inter"][style*="${property}: ${size}px"]:not(${FIXED_SIZE_TEXT}) { ${property}: ${size * fontScale}px !important; }`;
  const rules = Object.values(TEXT_VARIANTS).flatMap((variant) => [
    createRule("font-size", variant.fontSize),
    "lineHeight" in variant ? createRule("line-height", variant.lineHeight) : "",
  ]);
  await page.evaluate(async (cssText) => {
    document.adoptedStyleSheets = [await new CSSStyleSheet().replace(cssText)];
  }, rules.join("\n"));
}
