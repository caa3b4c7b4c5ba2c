import { and, eq, or, sql } from "drizzle-orm";

import type { Database } from "@/types/database";
import type { Photo, Unstamped } from "@/types/records";

import { hikes, photos } from "./schema/hikes";
import { eraseRecords, isNotDeleted, saveRecord, updateRecords } from "./synced-records";

/** In the order of their time; photos without one follow in the order in which they were added. */
export const PHOTO_ORDER = [sql`${photos.takenAt} nulls last`, photos.createdAt];

export const ERASED_PHOTO = { takenAt: null, lat: null, lon: null, caption: "", createdAt: 0 };

export function savePhoto(db: Database, photo: Unstamped<Photo>): void {
  saveRecord(db, photos, photo);
}

export function listPhotosOfHike(db: Database, hikeId: string): Photo[] {
  return db
    .select()
    .from(photos)
    .where(and(eq(photos.hikeId, hikeId), isNotDeleted(photos)))
    .orderBy(...PHOTO_ORDER)
    .all();
}

export function updateCaption(db: Database, photoId: string, caption: string): void {
  updateRecords(db, photos, eq(photos.id, photoId), { caption });
}

export function erasePhoto(db: Database, photoId: string): void {
  eraseRecords(db, photos, eq(photos.id, photoId), ERASED_PHOTO);
}

export function erasePhotosOfHike(db: Database, hikeId: string): void {
  eraseRecords(db, photos, eq(photos.hikeId, hikeId), ERASED_PHOTO);
}

/** The photos that are deleted, or whose hike is. */
export function listDeletedPhotoIds(db: Database): string[] {
  return db
    .select({ id: photos.id })
    .from(photos)
    .leftJoin(hikes, eq(hikes.id, photos.hikeId))
    .where(or(eq(photos.deleted, true), eq(hikes.deleted, true)))
    .all()
    .map((photo) => photo.id);
}
