import { findRoute, saveRoute } from "@/db/route-repository";
import type { ServiceContext } from "@/services/context";
import type { RouteDraft, RouteLine } from "@/types/plan";
import { createPreviewLine } from "@/utils/geo/preview-line";
import { estimateDuration } from "@/utils/plan/duration";
import { findHardestGrade } from "@/utils/plan/grades";
import { createRandomId } from "@/utils/record/ids";

export interface PlannedRouteInput {
  /** The route to replace, or null for a new one. */
  routeId: string | null;
  name: string;
  draft: RouteDraft;
  line: RouteLine;
  restrictionHits: string[];
}

/** Saves the editor's result and returns the route's id. */
export function savePlannedRoute(
  { db }: ServiceContext,
  { routeId, name, draft, line, restrictionHits }: PlannedRouteInput,
): string {
  const id = routeId ?? createRandomId();
  const { geometry, distanceM, ascentM, descentM, pathGrades, challengingSegments } = line;
  saveRoute(db, {
    ...draft,
    id,
    name,
    source: "planned",
    geometry,
    previewLine: createPreviewLine([geometry]),
    distanceM,
    ascentM,
    descentM,
    estDurationMin: estimateDuration(line),
    difficulty: findHardestGrade(pathGrades),
    pathGrades,
    challengingSegments,
    restrictionHits,
    createdAt: findRoute(db, id)?.createdAt ?? Date.now(),
  });
  return id;
}
