import { useLocales } from "expo-localization";

import { getFormatter, type Formatter } from "@/utils/format/formatter";

import { useSetting } from "./useSetting";

/** The formatter for the units setting and the phone's locale. */
export function useFormatter(): Formatter {
  const [{ languageTag }] = useLocales();
  return getFormatter(useSetting("units"), languageTag);
}
