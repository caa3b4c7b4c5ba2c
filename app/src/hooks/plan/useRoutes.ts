import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { listRoutes } from "@/db/route-repository";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import type { RouteSummary } from "@/types/records";

export function useRoutes(): UseQueryResult<RouteSummary[]> {
  return useRecordQuery(queryKeys.routes, listRoutes);
}
