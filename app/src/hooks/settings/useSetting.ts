import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { settingsAtom } from "@/services/settings/settings";
import type { Settings } from "@/types/settings";

/** Reads one setting, and re-renders only when that one changes. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAtomValue(useMemo(() => atom((get) => get(settingsAtom)[key]), [key]));
}
