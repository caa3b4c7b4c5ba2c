import { useMemo } from "react";

import { useIsOnline } from "@/hooks/connection/useIsOnline";
import type { BoundingBox } from "@/types/geo";
import { isDownloaded } from "@/utils/offline/area-bounds";

import { useOfflineAreas } from "./useOfflineAreas";

/** The bounds of the downloaded areas while the map is limited to them; null while the server is reachable. */
export function useOfflineCoverage(): BoundingBox[] | null {
  const areas = useOfflineAreas().data;
  const isOnline = useIsOnline();
  return useMemo(
    () => (isOnline || !areas ? null : areas.filter(isDownloaded).map(({ bbox }) => bbox)),
    [areas, isOnline],
  );
}
