import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchReports } from "@/api/reports";
import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { ReportsResponse } from "@/types/api";

export function useReports(searchText: string): UseQueryResult<ReportsResponse> {
  const { api } = useServiceContext();
  return useQuery({
    queryKey: queryKeys.reports(searchText),
    queryFn: ({ signal }) => fetchReports(api, searchText, signal),
    staleTime: Infinity,
  });
}
