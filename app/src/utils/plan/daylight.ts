import { getTimes } from "suncalc";

import { DAY_MS, MINUTE_MS } from "@/constants/time";
import type { LatLon } from "@/types/geo";
import type { IsoDate } from "@/types/records";

export type Daylight =
  | { state: "polarDay" | "polarNight" }
  /** `tooLong`: the route takes longer than the day. `tooLate`: `latestStart` has passed. */
  | { state: "sufficient" | "tooLong" | "tooLate"; sunrise: number; sunset: number; latestStart: number };

/** When a hike of `durationMin` on `date` has to start in order to reach `end` by sunset. */
export function calculateDaylight(end: LatLon, date: IsoDate, durationMin: number, now: number): Daylight {
  // Solar noon selects the day at `end`, whatever the phone's time zone.
  const solarNoon = new Date(Date.parse(date) + DAY_MS * (0.5 - end.lon / 360));
  const times = getTimes(solarNoon, end.lat, end.lon);
  if (!times.sunset) return { state: times.alwaysDown ? "polarNight" : "polarDay" };

  const sunset = times.sunset.getTime();
  // The last day of the midnight sun has a sunset but no sunrise.
  const sunrise = times.sunrise?.getTime() ?? sunset - DAY_MS;
  const latestStart = sunset - durationMin * MINUTE_MS;
  if (latestStart < sunrise) return { state: "tooLong", sunrise, sunset, latestStart };
  return { state: latestStart < now ? "tooLate" : "sufficient", sunrise, sunset, latestStart };
}
