import { z } from "zod";

import type { LatLon } from "@/types/geo";
import { fromWallClock } from "@/utils/date/wall-clock";

const EXIF_DATE_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

const timeTagsSchema = z.object({
  DateTimeOriginal: z.string().regex(EXIF_DATE_TIME),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .nullable()
    .catch(null),
});

const positionTagsSchema = z.object({
  GPSLatitude: z.number().min(-90).max(90),
  GPSLongitude: z.number().min(-180).max(180),
});

/** When the photo was taken. A time without a UTC offset is read in `timeZone`. */
export function readExifTime(exif: Record<string, unknown>, timeZone: string): number | null {
  const tags = timeTagsSchema.safeParse(exif).data;
  if (!tags) return null;
  const isoDateTime = tags.DateTimeOriginal.replace(EXIF_DATE_TIME, "$1-$2-$3T$4");
  const time = Date.parse(isoDateTime + (tags.OffsetTimeOriginal ?? "Z"));
  if (Number.isNaN(time)) return null;
  return tags.OffsetTimeOriginal ? time : fromWallClock(time, timeZone);
}

export function readExifPosition(exif: Record<string, unknown>): LatLon | null {
  const tags = positionTagsSchema.safeParse(exif).data;
  // Android's photo picker hides a position by setting it to 0, 0.
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) return null;
  // Android reports signed degrees, and iOS reports their magnitude.
  return {
    lat: exif.GPSLatitudeRef === "S" ? -Math.abs(tags.GPSLatitude) : tags.GPSLatitude,
    lon: exif.GPSLongitudeRef === "W" ? -Math.abs(tags.GPSLongitude) : tags.GPSLongitude,
  };
}
