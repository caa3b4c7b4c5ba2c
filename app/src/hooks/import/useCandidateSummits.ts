import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { findTrackSummits } from "@/services/summit/track-summits";
import type { Track } from "@/types/geo";
import type { MapData } from "@/types/map-data";
import type { DetectedSummit } from "@/utils/summit/detection";

const UNCHECKED_SUMMITS: MapData<DetectedSummit> = { items: [], freshness: { state: "unchecked" } };

/** The summits of a track that is not saved yet; undefined while they load. */
export function useCandidateSummits(candidateId: string, track: Track): MapData<DetectedSummit> | undefined {
  const context = useServiceContext();
  const { data, isError } = useQuery({
    queryKey: queryKeys.candidateSummits(candidateId),
    queryFn: () => findTrackSummits(context, track),
    gcTime: 0,
  });
  return isError ? UNCHECKED_SUMMITS : data;
}
