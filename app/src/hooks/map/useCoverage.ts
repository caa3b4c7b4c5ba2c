import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchCoverage } from "@/api/map-data";
import { queryKeys } from "@/constants/query-keys";
import { HOUR_MS } from "@/constants/time";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { BoundingBox } from "@/types/geo";

export function useCoverage(): UseQueryResult<BoundingBox[]> {
  const { api } = useServiceContext();
  return useQuery({ queryKey: queryKeys.regions, queryFn: () => fetchCoverage(api), staleTime: HOUR_MS });
}
