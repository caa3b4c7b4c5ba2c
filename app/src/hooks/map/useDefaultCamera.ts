import { useQuery } from "@tanstack/react-query";

import { MAP_ZOOM } from "@/constants/map";
import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useSetting } from "@/hooks/settings/useSetting";
import { findLastKnownPosition } from "@/services/location/position";
import type { CameraTarget } from "@/types/map";
import { fitHeight } from "@/utils/geo/camera";

import { useCoverage } from "./useCoverage";

const WORLD_CAMERA: CameraTarget = { center: { lat: 30, lon: 0 }, zoom: MAP_ZOOM.min };

/** Where a map opens: the last view, else the user's position, else the server's coverage. Null until that is known. */
export function useDefaultCamera(): CameraTarget | null {
  const context = useServiceContext();
  const lastCamera = useSetting("lastMapCamera");
  const position = useQuery({
    queryKey: queryKeys.lastKnownPosition,
    queryFn: () => findLastKnownPosition(context),
    enabled: lastCamera === null,
  });
  const coverage = useCoverage();

  if (lastCamera) return lastCamera;
  if (position.data) return { center: position.data, zoom: MAP_ZOOM.position };
  if (!position.isFetched || !coverage.isFetched) return null;
  const regionBounds = coverage.data?.at(0);
  return regionBounds ? fitHeight(regionBounds) : WORLD_CAMERA;
}
