import { MAP_ZOOM } from "@/constants/map";
import { useSetting } from "@/hooks/settings/useSetting";
import type { Dataset } from "@/services/map-data/datasets";
import type { MapViewport } from "@/types/map";
import { listCellsInBounds } from "@/utils/geo/grid";

import { useMapData, type MapDataState } from "./useMapData";

/** The zones or POIs that a map shows: none while their layer is off or the map is zoomed out too far. */
export function useViewportData<Item>(dataset: Dataset<Item>, viewport: MapViewport | null): MapDataState<Item> {
  const isLayerOn = useSetting("mapLayers")[dataset.name];
  const isVisible = isLayerOn && viewport !== null && viewport.zoom >= MAP_ZOOM.mapData;
  return useMapData(dataset, isVisible ? listCellsInBounds(viewport.bounds) : []);
}
