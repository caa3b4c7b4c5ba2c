import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import { readSummitDetails, type SummitDetails } from "@/services/summit/summit-log";

export function useSummitDetails(summitId: string): UseQueryResult<SummitDetails | null> {
  return useRecordQuery(queryKeys.summit(summitId), (db) => readSummitDetails(db, summitId));
}
