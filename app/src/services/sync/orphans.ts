/** A device that deletes a hike cannot erase the photos and ascents that have not reached it yet. */
import { eraseAscentsOfHike } from "@/db/ascent-repository";
import { listHikeIdsOfOrphanedAscents, listOrphanedPhotos } from "@/db/sync/orphan-repository";
import type { Database } from "@/types/database";

import { createPhotoTombstone, mergeRecord } from "./merge";

/** Erases them after a pull, so that their content and files leave the cloud. */
export function eraseOrphanedRecords(db: Database): void {
  db.transaction((tx) => {
    for (const { photo, hike } of listOrphanedPhotos(tx)) {
      // A later photo counts as an edit of its hike, which the photo's device publishes.
      if (photo.updatedAt <= hike.updatedAt) mergeRecord(tx, createPhotoTombstone(photo, hike));
    }
    for (const hikeId of listHikeIdsOfOrphanedAscents(tx)) eraseAscentsOfHike(tx, hikeId);
  });
}
