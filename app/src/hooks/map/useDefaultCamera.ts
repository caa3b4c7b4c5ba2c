import { MAP_ZOOM, NO_PADDING } from "@/constants/map";
import { useSetting } from "@/hooks/settings/useSetting";
import type { CameraTarget } from "@/types/map";

import { useCoverage } from "./useCoverage";

const WORLD_CAMERA: CameraTarget = { center: { lat: 30, lon: 0 }, zoom: MAP_ZOOM.min };

/** Where a map without content of its own opens. Null while that is not known yet. */
export function useDefaultCamera(): CameraTarget | null {
  const lastCamera = useSetting("lastMapCamera");
  const coverage = useCoverage();
  if (lastCamera) return lastCamera;
  if (!coverage.isFetched) return null;
  const regionBounds = coverage.data?.at(0);
  return regionBounds ? { bounds: regionBounds, padding: NO_PADDING } : WORLD_CAMERA;
}
