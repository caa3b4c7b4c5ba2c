import { MINUTE_MS } from "@/constants/time";
import type { WeatherForecast, WeatherHour } from "@/types/api";

const UPDATE_INTERVAL_MS = 60 * MINUTE_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_GUSTS_KMH = 60;
const HEAVY_PRECIPITATION_MM = 7.6;

export type WeatherCondition = "thunderstorm" | "wind" | "precipitation";

/** Each test returns null for an hour that lacks the value. */
const CONDITION_TESTS: [WeatherCondition, (hour: WeatherHour) => boolean | null][] = [
  ["thunderstorm", (hour) => hour.hasThunderstorm],
  ["wind", (hour) => (hour.windGustsKmh === null ? null : hour.windGustsKmh > MAX_GUSTS_KMH)],
  ["precipitation", (hour) => (hour.precipitationMm === null ? null : hour.precipitationMm >= HEAVY_PRECIPITATION_MM)],
];

export interface WeatherWarning {
  condition: WeatherCondition;
  /** Start of the first hour with the condition. */
  startsAt: number;
  /** The strongest gust in the hours with the condition. */
  gustsKmh: number;
}

export interface WeatherState {
  requestedAt: number | null;
  /** Time of the last complete forecast. */
  updatedAt: number | null;
  hasFailed: boolean;
  warnings: WeatherWarning[];
  /** When the latest of `warnings` first appeared. */
  raisedAt: number | null;
  credit: WeatherForecast["credit"] | null;
}

export const NO_WEATHER: WeatherState = {
  requestedAt: null,
  updatedAt: null,
  hasFailed: false,
  warnings: [],
  raisedAt: null,
  credit: null,
};

export function isWeatherDue({ requestedAt, updatedAt }: WeatherState, time: number): boolean {
  const isOlder = (eventTime: number | null, ageMs: number): boolean =>
    eventTime === null || Math.abs(time - eventTime) >= ageMs;
  return isOlder(updatedAt, UPDATE_INTERVAL_MS) && isOlder(requestedAt, RETRY_INTERVAL_MS);
}

/** A condition that missing values cannot rule out keeps its warning, and the update counts as failed. */
export function applyForecast(state: WeatherState, forecast: WeatherForecast, time: number): WeatherState {
  const next: WeatherState = { ...state, hasFailed: false, warnings: [], credit: forecast.credit };
  for (const [condition, testHour] of CONDITION_TESTS) {
    const previousWarning = state.warnings.find((warning) => warning.condition === condition);
    const hours = forecast.hours.filter(testHour);
    if (hours.length > 0) {
      const gustsKmh = Math.max(...hours.map((hour) => hour.windGustsKmh ?? 0));
      next.warnings.push({ condition, startsAt: Date.parse(hours[0].startsAt), gustsKmh });
      if (!previousWarning) next.raisedAt = time;
    } else if (forecast.hours.length === 0 || forecast.hours.some((hour) => testHour(hour) === null)) {
      next.hasFailed = true;
      if (previousWarning) next.warnings.push(previousWarning);
    }
  }
  return next.hasFailed ? next : { ...next, updatedAt: time };
}
