import { eraseAscentsOfHike } from "@/db/ascent-repository";
import { removeHikeFromCollections } from "@/db/collection-member-repository";
import { eraseHike } from "@/db/hike-repository";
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
