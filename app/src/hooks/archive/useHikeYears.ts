import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { listHikeYears } from "@/db/archive-repository";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";

/** The years that have hikes, latest first; none if the archive is empty. */
export function useHikeYears(): UseQueryResult<number[]> {
  return useRecordQuery(queryKeys.hikeYears, listHikeYears);
}
