import type { HikeTotals } from "@/types/archive";
import type { TrackStatistics } from "@/types/records";
import { toLocalDate } from "@/utils/date/local-date";
import type { Formatter } from "@/utils/format/formatter";

import type { HikeTiming } from "./timing";

/** The date of a hike and, if it has a duration, when it started and ended in its own time zone. */
export function formatHikePeriod(
  { localDate, startedAt, endedAt, timeZone, totalTimeS }: HikeTiming & Pick<TrackStatistics, "totalTimeS">,
  formatter: Formatter,
): string {
  const date = formatter.formatDate(localDate, "full");
  if (endedAt === null || totalTimeS === null) return date;
  if (toLocalDate(endedAt, timeZone) !== localDate) {
    return `${formatter.formatDateTime(startedAt, timeZone)} – ${formatter.formatDateTime(endedAt, timeZone)}`;
  }
  return `${date} · ${formatter.formatTime(startedAt, timeZone)}–${formatter.formatTime(endedAt, timeZone)}`;
}

/** The dates that several hikes span, or null if there are no hikes. */
export function formatDateSpan({ firstDate, lastDate }: HikeTotals, formatter: Formatter): string | null {
  if (firstDate === null || lastDate === null) return null;
  if (firstDate === lastDate) return formatter.formatDate(firstDate);
  return `${formatter.formatDate(firstDate)} – ${formatter.formatDate(lastDate)}`;
}
