import lookUpTimeZone from "@photostructure/tz-lookup";

import { MINUTE_MS } from "@/constants/time";
import type { LatLon } from "@/types/geo";
import type { IsoDate } from "@/types/records";

import { getDateTimeFormat } from "./date-time-format";

/** IANA name of the time zone at `position`. */
export function findTimeZone({ lat, lon }: LatLon): string {
  return lookUpTimeZone(lat, lon);
}

/** The calendar date of `time` in `timeZone`, which defaults to the phone's. */
export function toLocalDate(time: number, timeZone?: string): IsoDate {
  // A cached format would not follow a change of the phone's time zone.
  if (!timeZone) return new Date(time - new Date(time).getTimezoneOffset() * MINUTE_MS).toISOString().split("T")[0];
  const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" } as const;
  const [month, day, year] = getDateTimeFormat("en-US", options).format(time).split("/");
  return `${year}-${month}-${day}`;
}

export function getToday(): IsoDate {
  return toLocalDate(Date.now());
}

/** Noon of `date` in the phone's time zone. */
export function toLocalNoon(date: IsoDate): Date {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}
