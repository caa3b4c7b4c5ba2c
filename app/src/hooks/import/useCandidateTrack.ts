import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { loadCandidateTrack } from "@/services/import/candidates";
import type { ImportCandidate } from "@/services/import/import-types";
import type { Track } from "@/types/geo";

/** The points of `candidate`, which leave memory again with the calling screen. */
export function useCandidateTrack(candidate: ImportCandidate): UseQueryResult<Track> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.candidateTrack(candidate.id),
    queryFn: () => loadCandidateTrack(context, candidate.trackPaths),
    staleTime: Infinity,
    gcTime: 0,
  });
}
