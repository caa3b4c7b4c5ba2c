import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import * as de from "./de";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<string, { translation: typeof en }> = { en: { translation: en }, de: { translation: de } };

/** The first of the phone's preferred languages that the app has, else English. */
export function selectLanguage(locales: { languageCode: string | null }[]): string {
  return locales.map((locale) => locale.languageCode).find((code) => code !== null && code in resources) ?? "en";
}

void i18next.use(initReactI18next).init({
  resources,
  lng: selectLanguage(getLocales()),
  fallbackLng: "en",
  // Text components do not interpret markup, so escaping would show entities.
  interpolation: { escapeValue: false },
});

export { i18next };
