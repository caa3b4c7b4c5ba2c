import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { listCollectionSummaries } from "@/db/collection-repository";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import type { CollectionSummary } from "@/types/archive";

export function useCollections(): UseQueryResult<CollectionSummary[]> {
  return useRecordQuery(queryKeys.collections, listCollectionSummaries);
}
