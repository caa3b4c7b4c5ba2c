import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { ImportCandidate } from "@/services/import/import-types";
import { readCachedTracks } from "@/services/import/track-processing";
import type { Track } from "@/types/geo";

/** The points of `candidate`, which leave memory again with the calling screen. */
export function useCandidateTrack(candidate: ImportCandidate): UseQueryResult<Track> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.candidateTrack(candidate.id),
    queryFn: () => readCachedTracks(context, candidate.trackPaths),
    staleTime: Infinity,
    gcTime: 0,
  });
}
