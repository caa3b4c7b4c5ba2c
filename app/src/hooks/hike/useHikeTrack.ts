import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { findTrack } from "@/db/hike-repository";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { Track } from "@/types/geo";

/** The track of a completed hike. It never changes, so an edit does not reload it. */
export function useHikeTrack(hikeId: string): UseQueryResult<Track> {
  const { db } = useServiceContext();

  function readTrack(): Track {
    const track = findTrack(db, hikeId);
    if (!track) throw new Error(`No track is stored for hikeId ${hikeId}.`);
    return track;
  }

  return useQuery({ queryKey: queryKeys.track(hikeId), queryFn: readTrack, staleTime: Infinity, gcTime: 0 });
}
