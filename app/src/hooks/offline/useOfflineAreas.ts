import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { MINUTE_MS } from "@/constants/time";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { listOfflineAreas } from "@/services/offline/offline-areas";
import type { OfflineArea } from "@/types/offline";

export function useOfflineAreas(): UseQueryResult<OfflineArea[]> {
  const context = useServiceContext();
  return useQuery({ queryKey: queryKeys.offlineAreas, queryFn: () => listOfflineAreas(context), staleTime: MINUTE_MS });
}
