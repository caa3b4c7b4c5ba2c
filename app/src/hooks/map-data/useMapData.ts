import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { loadMapData } from "@/services/map-data/cell-cache";
import type { Dataset } from "@/services/map-data/datasets";
import type { Freshness, GridCell } from "@/types/map-data";

import { useRefreshInterval } from "./useRefreshInterval";

const NO_ITEMS: never[] = [];

export interface MapDataState<Item> {
  /** While other cells load, the items of the previous ones. */
  items: Item[];
  /** Null while the cells load. */
  freshness: Freshness | null;
  reloadCells(): void;
}

/** The zones or POIs of `cells`. */
export function useMapData<Item>(dataset: Dataset<Item>, cells: GridCell[]): MapDataState<Item> {
  const context = useServiceContext();
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys[dataset.name](cells),
    queryFn: () => loadMapData(context, dataset, cells),
    placeholderData: keepPreviousData,
    refetchInterval: useRefreshInterval(dataset),
  });
  const loadedFreshness = data && !isPlaceholderData ? data.freshness : null;

  return {
    items: data?.items ?? NO_ITEMS,
    freshness: isError ? { state: "unchecked" } : loadedFreshness,
    reloadCells: () => void refetch(),
  };
}
