import { eraseAscentsOfHike } from "@/db/ascent-repository";
import { removeHikeFromCollections } from "@/db/collection-member-repository";
import { deleteHikeRows, eraseHike } from "@/db/hike-repository";
import { erasePhotosOfHike } from "@/db/photo-repository";
import type { ServiceContext } from "@/services/context";
import { deleteObsoletePhotoFiles } from "@/services/photo/delete-photos";

/** Deletes a hike with its track, ascents, photos and memberships. Its summits keep their notes for a later ascent. */
export async function deleteHike(context: ServiceContext, hikeId: string): Promise<void> {
  context.db.transaction((tx) => {
    eraseHike(tx, hikeId);
    eraseAscentsOfHike(tx, hikeId);
    erasePhotosOfHike(tx, hikeId);
    removeHikeFromCollections(tx, hikeId);
  });
  await deleteObsoletePhotoFiles(context);
}

/**
 * Deletes the hike of a recording with its photos. A device backup can bring back a recording that has been finished
 * since, and a tombstone would then delete the finished hike through sync.
 */
export async function deleteUnfinishedHike(context: ServiceContext, hikeId: string): Promise<void> {
  erasePhotosOfHike(context.db, hikeId);
  await deleteObsoletePhotoFiles(context);
  deleteHikeRows(context.db, hikeId);
}
