import { ALPINE_GRADES } from "@/constants/grades";
import type { ChallengingSegment } from "@/types/api";
import type { Challenge, RouteLine } from "@/types/plan";
import { interpolatePosition } from "@/utils/geo/distance";

import { findHardestGrade } from "./grades";

type IndexRange = Pick<ChallengingSegment, "startIdx" | "endIdx">;

/** The challenging segments and the shorter alpine steps, in route order. `distancesM` is cumulative. */
export function listChallenges(
  { geometry, pathGrades, challengingSegments }: RouteLine,
  distancesM: number[],
): Challenge[] {
  const alpineSegments = challengingSegments.filter(({ reason }) => reason === "alpine");
  const alpineSteps = pathGrades
    .filter((path) => ALPINE_GRADES.includes(path.grade))
    .filter((path) => !alpineSegments.some((segment) => overlapsRange(segment, path)))
    .map((path) => ({ ...path, reason: "alpineStep" as const }));

  return [...challengingSegments, ...alpineSteps]
    .sort((first, second) => first.startIdx - second.startIdx)
    .map((range) => {
      const middleIdx = (range.startIdx + range.endIdx) / 2;
      return {
        ...interpolatePosition(geometry[Math.floor(middleIdx)], geometry[Math.ceil(middleIdx)], 0.5),
        reason: range.reason,
        grade: findHardestGrade(pathGrades.filter((path) => overlapsRange(path, range))),
        startDistanceM: distancesM[range.startIdx],
        endDistanceM: distancesM[range.endIdx],
      };
    });
}

function overlapsRange(first: IndexRange, second: IndexRange): boolean {
  return first.startIdx < second.endIdx && second.startIdx < first.endIdx;
}
