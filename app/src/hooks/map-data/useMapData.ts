import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { MINUTE_MS } from "@/constants/time";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { loadMapData } from "@/services/map-data/cell-cache";
import type { Dataset } from "@/services/map-data/datasets";
import type { GridCell, MapData } from "@/types/map-data";

/** The zones or POIs of `cells`. While other cells load, `data` is the previous result and `isPlaceholderData` is set. */
export function useMapData<Item>(dataset: Dataset<Item>, cells: GridCell[]): UseQueryResult<MapData<Item>> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys[dataset.name](cells),
    queryFn: () => loadMapData(context, dataset, cells),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (state.data?.freshness.state === "checked" ? dataset.maxAgeMs : MINUTE_MS),
  });
}
