import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { measureStorageUsage, type StorageUsage } from "@/services/offline/tile-store";

export function useStorageUsage(): StorageUsage | undefined {
  const context = useServiceContext();
  return useQuery({ queryKey: queryKeys.storageUsage, queryFn: () => measureStorageUsage(context) }).data;
}
