/** Attachments are the immutable files of a record: a hike's track, and a photo's image and thumbnail. */
import { z } from "zod";

import type { RecordKey, RecordType } from "@/types/sync";
import { getPhotoPath, getThumbnailPath } from "@/utils/record/photo-paths";

import { decodeJsonFile } from "./json-file";

const JPEG_START_MARKER = 0xffd8;
const JPEG_END_MARKER = 0xffd9;

// One check per array: a schema per element is several times slower, and a track has up to a million of them.
const deltas = z.custom<number[]>((values) => Array.isArray(values) && values.every(Number.isInteger));
const optionalDeltas = z.custom<(number | null)[]>(
  (values) => Array.isArray(values) && values.every((value) => value === null || Number.isInteger(value)),
);
const segmentSchema = z
  .object({ lat: deltas, lon: deltas, ele: optionalDeltas, t: optionalDeltas })
  .refine(({ lat, lon, ele, t }) => lat.length > 0 && [lon, ele, t].every((values) => values.length === lat.length));
const trackSchema = z.array(segmentSchema).min(1);

export function hasAttachments(type: RecordType): boolean {
  return type === "hike" || type === "photo";
}

/** The paths are the same in the cloud and in a backup. */
export function listAttachmentPaths({ type, id }: RecordKey): string[] {
  if (type === "hike") return [getTrackPath(id)];
  return type === "photo" ? [getPhotoPath(id), getThumbnailPath(id)] : [];
}

export function getTrackPath(hikeId: string): string {
  return `tracks/${hikeId}.json`;
}

/** Returns the encoded track, or null for a damaged file. Throws NewerFormatError. */
export function decodeTrackFile(bytes: Uint8Array): string | null {
  const segments = decodeJsonFile(bytes, trackSchema);
  return segments && JSON.stringify(segments);
}

/** The end marker cannot occur within compressed image data, so a truncated file fails. */
export function isCompleteJpeg(bytes: Uint8Array): boolean {
  const readMarker = (index: number): number => bytes[index] * 256 + bytes[index + 1];
  return readMarker(0) === JPEG_START_MARKER && readMarker(bytes.length - 2) === JPEG_END_MARKER;
}
