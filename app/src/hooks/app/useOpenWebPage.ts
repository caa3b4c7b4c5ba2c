import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";

import { useToast } from "./useToast";

/** Returns a function that opens `url` in the in-app browser. */
export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => void openBrowserAsync(url).catch(() => showToast(t("common.status.browserFailed")));
}
