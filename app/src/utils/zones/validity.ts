import type { RestrictionZone } from "@/types/api";
import type { IsoDate } from "@/types/records";

export function isZoneValidOn(zone: RestrictionZone, date: IsoDate): boolean {
  if (zone.validFrom !== null && date < zone.validFrom) return false;
  if (zone.validTo !== null && date > zone.validTo) return false;
  if (zone.dates !== null && !zone.dates.includes(date) && isWithinAnnouncedPeriod(zone.dates, date)) return false;
  return zone.seasons.length === 0 || zone.seasons.some((season) => isInSeason(season, date));
}

/** Shooting days are announced a few weeks ahead. A date after the last one is unknown, and counts as valid. */
function isWithinAnnouncedPeriod(announcedDates: IsoDate[], date: IsoDate): boolean {
  return announcedDates.some((announcedDate) => announcedDate > date);
}

function isInSeason({ start, end }: RestrictionZone["seasons"][number], date: IsoDate): boolean {
  const monthDay = date.slice("YYYY-".length);
  const crossesNewYear = start > end;
  return crossesNewYear ? monthDay >= start || monthDay <= end : monthDay >= start && monthDay <= end;
}
