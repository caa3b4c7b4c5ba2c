import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { CloudAccount } from "@/platform/cloud-store";
import { loadAccount } from "@/services/sync/account-storage";

export function useCloudAccount(): UseQueryResult<CloudAccount | null> {
  const context = useServiceContext();
  return useQuery({ queryKey: queryKeys.cloudAccount, queryFn: () => loadAccount(context), staleTime: Infinity });
}
