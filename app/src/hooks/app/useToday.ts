import { useMemo } from "react";

import type { IsoDate } from "@/types/records";
import { toLocalDate } from "@/utils/date/local-date";

import { useCurrentMinute } from "./useCurrentMinute";

/** The phone's date. The caller renders again when it changes. */
export function useToday(): IsoDate {
  const time = useCurrentMinute();
  return useMemo(() => toLocalDate(time), [time]);
}
