import type { TFunction } from "i18next";

import type { RestrictionZone } from "@/types/api";
import type { Formatter } from "@/utils/format/formatter";

/** A leap year, in which every MM-DD of a season exists. */
const SEASON_YEAR = 2000;

/** When a zone is valid, one line per statement. Published text with words in it may say more than the dates. */
export function describePeriod(zone: RestrictionZone, formatter: Formatter, t: TFunction): string {
  const lines = zone.seasons.map(({ start, end }) =>
    start === "01-01" && end === "12-31"
      ? t("zones.allYear")
      : [start, end].map((monthDay) => formatter.formatDate(`${SEASON_YEAR}-${monthDay}`, "dayMonth")).join(" – "),
  );
  if (zone.validFrom !== null) lines.push(t("zones.validFrom", { date: formatter.formatDate(zone.validFrom) }));
  if (zone.validTo !== null) lines.push(t("zones.validTo", { date: formatter.formatDate(zone.validTo) }));
  if (zone.dates !== null) {
    const dates = zone.dates.map((date) => formatter.formatDate(date, "dayMonth")).join(", ");
    lines.push(dates === "" ? t("zones.noAnnouncedDays") : t("zones.announcedDays", { dates }));
  }
  if (lines.length === 0) return zone.periodText ?? t("zones.allYear");
  if (zone.periodText !== null && /[a-z]/i.test(zone.periodText))
    lines.push(t("zones.originalPeriod", { text: zone.periodText }));
  return lines.join("\n");
}
