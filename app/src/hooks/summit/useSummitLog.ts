import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import { readSummitLog, type SummitLog } from "@/services/summit/summit-log";

export function useSummitLog(): UseQueryResult<SummitLog> {
  return useRecordQuery(queryKeys.summitLog, readSummitLog);
}
