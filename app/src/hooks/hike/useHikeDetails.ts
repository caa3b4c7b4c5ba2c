import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import { readHikeDetails, type HikeDetails } from "@/services/hike/hike-details";

export function useHikeDetails(hikeId: string): UseQueryResult<HikeDetails | null> {
  return useRecordQuery(queryKeys.hike(hikeId), (db) => readHikeDetails(db, hikeId));
}
