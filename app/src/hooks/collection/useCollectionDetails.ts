import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import { readCollectionDetails, type CollectionDetails } from "@/services/collection/collection-details";

export function useCollectionDetails(collectionId: string): UseQueryResult<CollectionDetails | null> {
  return useRecordQuery(queryKeys.collection(collectionId), (db) => readCollectionDetails(db, collectionId));
}
