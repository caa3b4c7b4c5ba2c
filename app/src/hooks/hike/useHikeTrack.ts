import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { findTrack } from "@/db/hike-repository";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { HikeDetails } from "@/services/hike/hike-details";
import type { PreviewLine, Track } from "@/types/geo";

/** The hike's track, or its preview line until sync has delivered the track. An edit does not reload it. */
export function useHikeTrack(details: HikeDetails | null): UseQueryResult<Track> {
  const { db } = useServiceContext();
  return useQuery({
    queryKey: queryKeys.track(details?.hike.id, details?.hasTrack),
    queryFn: details ? () => findTrack(db, details.hike.id) ?? toTrack(details.hike.previewLine) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}

function toTrack(previewLine: PreviewLine): Track {
  return previewLine.map((line) => line.map(([lon, lat]) => ({ lat, lon, ele: null, t: null })));
}
