import { isHikeChecked, listAscentsOfHike } from "@/db/ascent-repository";
import { listCollectionsOfHike } from "@/db/collection-repository";
import { findHike } from "@/db/hike-repository";
import { listPhotosOfHike } from "@/db/photo-repository";
import type { HikeAscent } from "@/types/archive";
import type { Database } from "@/types/database";
import type { Collection, Hike, Photo } from "@/types/records";

/** Everything about one hike but its track, which is large and never changes. */
export interface HikeDetails {
  hike: Hike;
  ascents: HikeAscent[];
  isDetectionPending: boolean;
  photos: Photo[];
  collections: Collection[];
}

export function readHikeDetails(db: Database, hikeId: string): HikeDetails | null {
  const hike = findHike(db, hikeId);
  if (!hike) return null;
  return {
    hike,
    ascents: listAscentsOfHike(db, hikeId),
    isDetectionPending: !isHikeChecked(db, hikeId),
    photos: listPhotosOfHike(db, hikeId),
    collections: listCollectionsOfHike(db, hikeId),
  };
}
