import { and, eq, max, sql } from "drizzle-orm";

import type { Database } from "@/types/database";
import type { Track } from "@/types/geo";
import type { Hike, IsoDate, Unstamped } from "@/types/records";
import { createPreviewLine } from "@/utils/geo/preview-line";
import { createTrackFingerprint } from "@/utils/hike/fingerprint";
import { createNoonTiming, readTiming, shiftTrackToDate } from "@/utils/hike/timing";
import { decodeTrack, encodeTrack } from "@/utils/track/encoding";
import { calculateStatistics } from "@/utils/track/statistics";

import { hikes, photos, tracks } from "./schema/hikes";
import { summitChecks } from "./schema/summits";
import { advanceStamp, eraseRecords, isNotDeleted, saveRecord, updateRecords } from "./synced-records";

export interface CompletedHikeInput extends Pick<Hike, "id" | "name" | "source" | "plannedRouteId"> {
  track: Track;
  /** Required if `track` has no times. A track with times is shifted to this date. */
  localDate?: IsoDate;
  /** Defaults to the notes of the row that is replaced. */
  notes?: string;
}

/** The condition for the hikes that lists and statistics include. */
export const IS_ARCHIVED_HIKE = and(isNotDeleted(hikes), eq(hikes.status, "completed"));

export const HIKE_YEAR = sql<number>`cast(substr(${hikes.localDate}, 1, 4) as integer)`;

const ERASED_HIKE: Omit<Unstamped<Hike>, "id" | "source"> = {
  name: "",
  status: "completed",
  plannedRouteId: null,
  startedAt: 0,
  endedAt: null,
  timeZone: "UTC",
  localDate: "1970-01-01",
  distanceM: 0,
  ascentM: null,
  descentM: null,
  maxEleM: null,
  movingTimeS: null,
  totalTimeS: null,
  trackFingerprint: null,
  notes: "",
  previewLine: [],
};

/**
 * Saves a hike with its track, replacing a recording's row of the same id, and leaves summit detection pending.
 * `db` may be a transaction.
 */
export function saveCompletedHike(db: Database, input: CompletedHikeInput): Unstamped<Hike> {
  const { id, name, source, plannedRouteId, localDate } = input;
  const segments = input.track.filter((segment) => segment.length > 0);
  const track = localDate ? shiftTrackToDate(segments, localDate) : segments;
  const timing = readTiming(track) ?? (localDate ? createNoonTiming(track, localDate) : null);
  if (!timing) throw new RangeError("localDate is required when track has no point with a time.");

  const hike: Unstamped<Hike> = {
    id,
    name,
    source,
    plannedRouteId,
    status: "completed",
    ...timing,
    ...calculateStatistics(track),
    previewLine: createPreviewLine(track),
    // Taken before the shift, so that a second import of the same file is recognised.
    trackFingerprint: createTrackFingerprint(segments),
    notes: input.notes ?? findHike(db, id)?.notes ?? "",
  };
  const encodedTrack = encodeTrack(track);
  db.transaction((tx) => {
    saveRecord(tx, hikes, hike);
    saveEncodedTrack(tx, id, encodedTrack);
    tx.delete(summitChecks).where(eq(summitChecks.hikeId, id)).run();
  });
  return hike;
}

/** Finds a hike of any status. */
export function findHike(db: Database, hikeId: string): Hike | null {
  const condition = and(eq(hikes.id, hikeId), isNotDeleted(hikes));
  return db.select().from(hikes).where(condition).get() ?? null;
}

export function findDuplicateHike(db: Database, trackFingerprint: string): Hike | null {
  const condition = and(eq(hikes.trackFingerprint, trackFingerprint), IS_ARCHIVED_HIKE);
  return db.select().from(hikes).where(condition).get() ?? null;
}

/** Returns null while the hike is recorded, and once it is deleted. */
export function findTrack(db: Database, hikeId: string): Track | null {
  const encodedTrack = findEncodedTrack(db, hikeId);
  return encodedTrack === null ? null : decodeTrack(encodedTrack);
}

export function findEncodedTrack(db: Database, hikeId: string): string | null {
  return db.select().from(tracks).where(eq(tracks.hikeId, hikeId)).get()?.encodedTrack ?? null;
}

export function saveEncodedTrack(db: Database, hikeId: string, encodedTrack: string): void {
  db.insert(tracks)
    .values({ hikeId, encodedTrack })
    .onConflictDoUpdate({ target: tracks.hikeId, set: { encodedTrack } })
    .run();
}

export function updateHike(db: Database, hikeId: string, changes: Partial<Pick<Hike, "name" | "notes">>): void {
  updateRecords(db, hikes, eq(hikes.id, hikeId), changes);
}

/** Removes the track and leaves a blank tombstone. `deleteHike` of the service layer also removes the children. */
export function eraseHike(db: Database, hikeId: string): void {
  eraseRecords(db, hikes, eq(hikes.id, hikeId), ERASED_HIKE);
  // Sync keeps a hike that has a photo with a later stamp than its tombstone, as a wrong clock can cause.
  const [latestPhoto] = db
    .select({ updatedAt: max(photos.updatedAt) })
    .from(photos)
    .where(eq(photos.hikeId, hikeId))
    .all();
  advanceStamp(db, hikes, hikeId, latestPhoto.updatedAt ?? 0);
  deleteTrack(db, hikeId);
}

/** Leaves no tombstone, so it is only for a hike that sync and backups have never held. */
export function deleteHikeRows(db: Database, hikeId: string): void {
  db.transaction((tx) => {
    tx.delete(photos).where(eq(photos.hikeId, hikeId)).run();
    tx.delete(hikes).where(eq(hikes.id, hikeId)).run();
  });
}

/** Also makes summit detection pending, in case the hike comes back through sync or a backup. */
export function deleteTrack(db: Database, hikeId: string): void {
  db.delete(tracks).where(eq(tracks.hikeId, hikeId)).run();
  db.delete(summitChecks).where(eq(summitChecks.hikeId, hikeId)).run();
}
