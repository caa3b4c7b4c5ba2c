import type { LatLon } from "@/types/geo";
import type { IsoDate } from "@/types/records";
import type { UnitSystem } from "@/types/settings";
import { getDateTimeFormat } from "@/utils/date/date-time-format";

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const NO_BREAK_SPACE = "\u00A0";

export const UNITS = {
  metric: { short: "m", shortInM: 1, long: "km", longInM: 1000, speed: "km/h" },
  imperial: { short: "ft", shortInM: METERS_PER_FOOT, long: "mi", longInM: METERS_PER_MILE, speed: "mph" },
};

const DATE_STYLES = {
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "short", day: "numeric", month: "short" },
  dayMonth: { day: "numeric", month: "long" },
  monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** A formatted quantity. `text` joins `value` and `unit`, which figures set in different sizes. */
export interface Measure {
  value: string;
  unit: string;
  text: string;
}

export const MISSING_MEASURE = createMeasure("–", "");

/** Formats every quantity and date for one unit system and locale. A null quantity gives "–". */
export class Formatter {
  private readonly units: (typeof UNITS)[UnitSystem];
  private readonly locale: string;
  // Creating an Intl format is slow on Hermes, and lists format hundreds of values.
  private readonly numberFormats: Record<number, Intl.NumberFormat> = {};

  constructor(unitSystem: UnitSystem, locale: string) {
    this.units = UNITS[unitSystem];
    this.locale = locale;
  }

  formatNumber(value: number, decimals = 0): string {
    const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    this.numberFormats[decimals] ??= new Intl.NumberFormat(this.locale, options);
    // Adding 0 turns a value that rounds to -0 into 0.
    return this.numberFormats[decimals].format(Number(value.toFixed(decimals)) + 0);
  }

  formatCount(count: number): Measure {
    return createMeasure(this.formatNumber(count), "");
  }

  /** Formats `fraction` 0.42 as "42%". */
  formatPercent(fraction: number): string {
    return `${this.formatNumber(fraction * 100)}%`;
  }

  formatDistance(distanceM: number | null): Measure {
    if (distanceM === null) return MISSING_MEASURE;
    if (Math.round(this.convertElevation(distanceM).value) < 1000) return this.formatElevation(distanceM);
    const { value, unit } = this.convertDistance(distanceM);
    return createMeasure(this.formatNumber(value, value < 100 ? 1 : 0), unit);
  }

  /** Formats an elevation, an ascent or a descent. */
  formatElevation(elevationM: number | null): Measure {
    if (elevationM === null) return MISSING_MEASURE;
    const { value, unit } = this.convertElevation(elevationM);
    return createMeasure(this.formatNumber(value), unit);
  }

  formatSpeed(speedKmh: number | null): Measure {
    if (speedKmh === null) return MISSING_MEASURE;
    const { value } = this.convertDistance(speedKmh * 1000);
    return createMeasure(this.formatNumber(value, value < 10 ? 1 : 0), this.units.speed);
  }

  /** "45 min", "4:05 h", or "312 h" from 100 hours. */
  formatDuration(durationS: number | null): Measure {
    if (durationS === null) return MISSING_MEASURE;
    const minutes = Math.round(durationS / 60);
    if (minutes < 60) return createMeasure(String(minutes), "min");
    if (minutes >= 100 * 60) return createMeasure(this.formatNumber(minutes / 60), "h");
    return createMeasure(`${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`, "h");
  }

  /** A running time with seconds: "1:02:03". */
  formatStopwatch(durationS: number): Measure {
    const seconds = Math.max(0, Math.floor(durationS));
    const minutes = Math.floor(seconds / 60);
    return createMeasure(`${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`, "");
  }

  formatFileSize(sizeBytes: number | null): Measure {
    if (sizeBytes === null) return MISSING_MEASURE;
    if (sizeBytes < 1e6) return createMeasure(this.formatNumber(Math.ceil(sizeBytes / 1e3)), "kB");
    if (sizeBytes < 1e9) return createMeasure(this.formatNumber(sizeBytes / 1e6, sizeBytes < 1e7 ? 1 : 0), "MB");
    return createMeasure(this.formatNumber(sizeBytes / 1e9, 1), "GB");
  }

  /** Decimal degrees with a point in every locale, as other apps and rescue services read them. */
  formatPosition({ lat, lon }: LatLon): string {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  }

  formatDate(date: IsoDate, style: keyof typeof DATE_STYLES = "medium"): string {
    return this.formatInstant(Date.parse(date), { ...DATE_STYLES[style], timeZone: "UTC" });
  }

  /** The time of day in `timeZone`, which defaults to the phone's. */
  formatTime(time: number, timeZone?: string): string {
    return this.formatInstant(time, { hour: "numeric", minute: "2-digit", timeZone });
  }

  formatDateTime(time: number, timeZone?: string): string {
    return this.formatInstant(time, { ...DATE_STYLES.medium, hour: "numeric", minute: "2-digit", timeZone });
  }

  /** Converts to kilometres or miles. */
  convertDistance(distanceM: number): { value: number; unit: string } {
    return { value: distanceM / this.units.longInM, unit: this.units.long };
  }

  /** Converts to metres or feet. */
  convertElevation(elevationM: number): { value: number; unit: string } {
    return { value: elevationM / this.units.shortInM, unit: this.units.short };
  }

  private formatInstant(time: number, options: Intl.DateTimeFormatOptions): string {
    return getDateTimeFormat(this.locale, options).format(time);
  }
}

const formatters: Record<string, Formatter> = {};

/** Returns the shared formatter, whose Intl formats are cached. */
export function getFormatter(unitSystem: UnitSystem, locale: string): Formatter {
  return (formatters[`${unitSystem} ${locale}`] ??= new Formatter(unitSystem, locale));
}

export function createMeasure(value: string, unit: string): Measure {
  return { value, unit, text: unit ? `${value}${NO_BREAK_SPACE}${unit}` : value };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
