import { MINUTE_MS, SECOND_MS } from "@/constants/time";

/** Devices write earlier times before their first fix, and planners write them as placeholders. */
export const EARLIEST_DATE = "1990-01-01";

const EARLIEST_TIME = Date.parse(EARLIEST_DATE);

/** Beyond these an elevation is a device's marker for "unknown", such as -32768 or 1e25. */
const MIN_ELEVATION_M = -1000;
const MAX_ELEVATION_M = 9000;

/** ISO 8601 in its extended or basic form. Also allows a space for the "T", and a zone named UTC or GMT. */
const TIME_PATTERN =
  /^([12]\d{3})[-/]?(0[1-9]|1[0-2])[-/]?(0[1-9]|[12]\d|3[01])[T ]([01]\d|2[0-4]):?([0-5]\d)(?::?([0-6]\d)(?:[.,](\d+))?)? ?(?:Z|UTC|GMT)?(?:([+-])([01]\d):?([0-5]\d)?)?$/i;

/** NaN unless `text` is a number. `Number` alone reads blank text as 0. */
export function parseNumber(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

export function parseElevation(text: string): number | null {
  const eleM = parseNumber(text);
  return eleM >= MIN_ELEVATION_M && eleM <= MAX_ELEVATION_M ? eleM : null;
}

/**
 * Epoch milliseconds, or null if `text` is no time or is before EARLIEST_DATE. GPX defines a time without a zone as
 * UTC, where `Date.parse` would take the phone's zone, and Hermes and V8 disagree on its other forms.
 */
export function parseTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hour, minute, second = 0, decimals = 0, sign, offsetHour = 0, offsetMinute = 0] = match;
  const offsetMs = (sign === "-" ? -1 : 1) * (+offsetHour * 60 + +offsetMinute) * MINUTE_MS;
  const millisecond = Math.round(Number(`0.${decimals}`) * SECOND_MS);
  const time = Date.UTC(+year, +month - 1, +day, +hour, +minute, +second, millisecond) - offsetMs;
  return time >= EARLIEST_TIME ? time : null;
}
