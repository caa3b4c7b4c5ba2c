import { useQuery } from "@tanstack/react-query";

import { STORAGE_RESERVE_BYTES } from "@/constants/limits";
import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { checkConnection } from "@/services/connection/connection-state";
import { toDownloadFailure } from "@/services/offline/download-failure";
import { estimateAreaSize } from "@/services/offline/size-estimate";
import type { BoundingBox } from "@/types/geo";
import type { DownloadFailure } from "@/types/offline";
import { exceedsAreaLimit } from "@/utils/offline/area-bounds";

import { useStorageUsage } from "./useStorageUsage";

export type DownloadRefusal = DownloadFailure | "tooLarge";

interface DownloadEstimate {
  sizeBytes: number | null;
  freeBytes: number | null;
  refusal: DownloadRefusal | null;
  isLoading: boolean;
  retry(): void;
}

export function useDownloadEstimate(bbox: BoundingBox): DownloadEstimate {
  const context = useServiceContext();
  const freeBytes = useStorageUsage()?.freeBytes ?? null;
  const isTooLarge = exceedsAreaLimit(bbox);
  const query = useQuery({
    queryKey: queryKeys.areaSize(bbox),
    queryFn: ({ signal }) => estimateAreaSize(context, bbox, signal),
    enabled: !isTooLarge,
    staleTime: Infinity,
  });
  const sizeBytes = query.data ?? null;

  function findRefusal(): DownloadRefusal | null {
    if (isTooLarge) return "tooLarge";
    if (query.error) return toDownloadFailure(query.error);
    if (sizeBytes === null || freeBytes === null) return null;
    return freeBytes - sizeBytes < STORAGE_RESERVE_BYTES ? "storage" : null;
  }

  return {
    sizeBytes,
    freeBytes,
    refusal: findRefusal(),
    isLoading: query.isFetching,
    retry: () => void checkConnection(context).then(() => query.refetch()),
  };
}
