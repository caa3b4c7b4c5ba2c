import { ALPINE_GRADES } from "@/constants/grades";
import type { ChallengingSegment, PathGrade } from "@/types/api";
import type { LatLonEle } from "@/types/geo";
import { findRuns } from "@/utils/array/arrays";
import { calculateCumulativeDistances, RADIANS_PER_DEGREE } from "@/utils/geo/distance";

const MIN_CHALLENGE_LENGTH_M = 50;
const STEEP_GRADIENT = Math.tan(30 * RADIANS_PER_DEGREE);

/** The stretches of at least 50 m that are steeper than 30° or graded T4 or higher, in route order. */
export function findChallengingSegments(geometry: LatLonEle[], pathGrades: PathGrade[]): ChallengingSegment[] {
  const distancesM = calculateCumulativeDistances(geometry);
  function listSegments(reason: ChallengingSegment["reason"], mask: boolean[]): ChallengingSegment[] {
    return findRuns(mask)
      .filter(({ startIdx }) => mask[startIdx])
      .filter(({ startIdx, endIdx }) => distancesM[endIdx] >= distancesM[startIdx] + MIN_CHALLENGE_LENGTH_M)
      .map((run) => ({ ...run, reason }));
  }
  return [
    ...listSegments("alpine", markAlpineSegments(geometry, pathGrades)),
    ...listSegments("steep", markSteepSegments(geometry, distancesM)),
  ].sort((first, second) => first.startIdx - second.startIdx);
}

/** For each point, whether the line segment that starts there is alpine. */
function markAlpineSegments(geometry: LatLonEle[], pathGrades: PathGrade[]): boolean[] {
  const mask = geometry.map(() => false);
  for (const { grade, startIdx, endIdx } of pathGrades) {
    mask.fill(ALPINE_GRADES.includes(grade), startIdx, endIdx);
  }
  return mask;
}

/** Marks the line segments of each window of MIN_CHALLENGE_LENGTH_M whose mean gradient is steep. */
function markSteepSegments(geometry: LatLonEle[], distancesM: number[]): boolean[] {
  const mask = geometry.map(() => false);
  let end = 0;
  for (let start = 0; start < geometry.length; start++) {
    while (end < geometry.length && distancesM[end] < distancesM[start] + MIN_CHALLENGE_LENGTH_M) end++;
    if (end === geometry.length) break;
    const startEleM = geometry[start].ele;
    const endEleM = geometry[end].ele;
    if (startEleM === null || endEleM === null) continue;
    const lengthM = distancesM[end] - distancesM[start];
    if (Math.abs(endEleM - startEleM) > STEEP_GRADIENT * lengthM) mask.fill(true, start, end);
  }
  return mask;
}
