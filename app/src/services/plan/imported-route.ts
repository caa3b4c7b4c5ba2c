import { ASSUMED_GRADE, DEFAULT_MAX_GRADE } from "@/constants/grades";
import { saveRoute } from "@/db/route-repository";
import type { ServiceContext } from "@/services/context";
import type { LatLonEle } from "@/types/geo";
import type { IsoDate, PlannedRoute, Unstamped, Waypoint } from "@/types/records";
import { getToday } from "@/utils/date/local-date";
import { calculateDistance } from "@/utils/geo/distance";
import { createPreviewLine } from "@/utils/geo/preview-line";
import { estimateDuration } from "@/utils/plan/duration";
import { joinTrackSegments, simplifyDenseLine } from "@/utils/plan/imported-lines";
import { createRandomId } from "@/utils/record/ids";
import { truncateName } from "@/utils/record/truncate-name";
import { findChallengingSegments } from "@/utils/routing/challenging-segments";
import { calculateStatistics } from "@/utils/track/statistics";

/** A line that ends within this distance of its start is a round trip. */
const MAX_ROUND_TRIP_GAP_M = 100;

interface ImportedRouteInput {
  name: string;
  /** The segments of a track, with at least one point in all. */
  segments: LatLonEle[][];
  /** Defaults to today. */
  plannedDate?: IsoDate;
}

/**
 * Saves a track as a planned route and returns its id. A route is one continuous line, so a track with long gaps
 * becomes several routes, named "NAME (1/2)" and so on; the id is that of the first.
 */
export function saveImportedRoute(
  { db }: ServiceContext,
  { name, segments, plannedDate = getToday() }: ImportedRouteInput,
): string {
  const lines = joinTrackSegments(segments);
  const createdAt = Date.now();
  const routes = lines.map((line, index) => {
    const suffix = lines.length > 1 ? ` (${index + 1}/${lines.length})` : "";
    return createImportedRoute(truncateName(name, suffix), line, plannedDate, createdAt);
  });
  db.transaction((transaction) => routes.forEach((route) => saveRoute(transaction, route)));
  return routes[0].id;
}

function createImportedRoute(
  name: string,
  line: LatLonEle[],
  plannedDate: IsoDate,
  createdAt: number,
): Unstamped<PlannedRoute> {
  const { distanceM, ascentM, descentM } = calculateStatistics([line]);
  const geometry = simplifyDenseLine(line);
  const endIdx = geometry.length - 1;
  const start: Waypoint = { order: 0, kind: "start", lat: geometry[0].lat, lon: geometry[0].lon };
  const end: Waypoint = { order: 1, kind: "destination", lat: geometry[endIdx].lat, lon: geometry[endIdx].lon };
  const isRoundTrip = calculateDistance(start, end) <= MAX_ROUND_TRIP_GAP_M;
  const pathGrades = [{ startIdx: 0, endIdx, grade: ASSUMED_GRADE, isAssumed: true, distanceM }];
  return {
    id: createRandomId(),
    name,
    source: "imported",
    isRoundTrip,
    plannedDate,
    maxGrade: DEFAULT_MAX_GRADE,
    waypoints: isRoundTrip ? [start] : [start, end],
    geometry,
    previewLine: createPreviewLine([geometry]),
    distanceM,
    ascentM,
    descentM,
    estDurationMin: estimateDuration({ distanceM, ascentM, descentM }),
    difficulty: ASSUMED_GRADE,
    pathGrades,
    challengingSegments: findChallengingSegments(geometry, pathGrades),
    restrictionHits: [],
    createdAt,
  };
}
