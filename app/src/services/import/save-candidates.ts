import { saveCompletedHike } from "@/db/hike-repository";
import type { ServiceContext } from "@/services/context";
import { saveImportedRoute } from "@/services/plan/imported-route";
import type { Track } from "@/types/geo";

import type { ImportCandidate, ImportSource, ImportTarget } from "./import-types";
import { readCachedTracks } from "./track-processing";

export interface SavedRecord {
  target: ImportTarget;
  id: string;
}

/** Saves all of `candidates` in one transaction, or none. */
export async function saveCandidates(
  context: ServiceContext,
  candidates: ImportCandidate[],
  source: ImportSource,
): Promise<SavedRecord[]> {
  const tracks = await Promise.all(candidates.map((candidate) => readCachedTracks(context, candidate.trackPaths)));
  return context.db.transaction((db) =>
    candidates.map((candidate, index) => saveCandidate({ ...context, db }, candidate, tracks[index], source)),
  );
}

function saveCandidate(
  context: ServiceContext,
  { id, target, name, notes, localDate, plannedDate }: ImportCandidate,
  track: Track,
  source: ImportSource,
): SavedRecord {
  if (target === "route") return { target, id: saveImportedRoute(context, { name, segments: track, plannedDate }) };
  const hike = { id, name, notes, source, track, plannedRouteId: null, localDate: localDate ?? undefined };
  return { target, id: saveCompletedHike(context.db, hike).id };
}
