import { listHikeSummaries, sumHikes } from "@/db/archive-repository";
import { listMemberHikeIds } from "@/db/collection-member-repository";
import { findCollection } from "@/db/collection-repository";
import type { HikeSummary, HikeTotals } from "@/types/archive";
import type { Database } from "@/types/database";
import type { Collection } from "@/types/records";

export interface CollectionDetails {
  collection: Collection;
  /** Earliest first. */
  hikes: HikeSummary[];
  totals: HikeTotals;
}

export function readCollectionDetails(db: Database, collectionId: string): CollectionDetails | null {
  const collection = findCollection(db, collectionId);
  if (!collection) return null;
  const hikeIds = listMemberHikeIds(db, collectionId);
  return {
    collection,
    hikes: listHikeSummaries(db, { hikeIds }, { limit: hikeIds.length, offset: 0 }).reverse(),
    totals: sumHikes(db, { hikeIds }),
  };
}
