import { GRADES } from "@/constants/grades";
import type { Grade, PathGrade } from "@/types/api";
import { sumValues } from "@/utils/array/arrays";
import { toGrade, toGradeNumber } from "@/utils/routing/grade-numbers";

export interface GradeShare {
  /** Null for the paths without a recorded grade. */
  grade: Grade | null;
  distanceM: number;
  /** Of the whole route, from 0 to 1. */
  fraction: number;
}

/** `pathGrades` must not be empty. */
export function findHardestGrade(pathGrades: PathGrade[]): Grade {
  return toGrade(Math.max(...pathGrades.map(({ grade }) => toGradeNumber(grade))));
}

/** A route's grade is assumed unless at least one of its paths is known to have it. */
export function rateRoute(pathGrades: PathGrade[]): { grade: Grade; isAssumed: boolean } {
  const grade = findHardestGrade(pathGrades);
  return { grade, isAssumed: pathGrades.every((path) => path.grade !== grade || path.isAssumed) };
}

/** The grades that occur, from easiest to hardest, followed by the ungraded share. */
export function calculateGradeShares(pathGrades: PathGrade[]): GradeShare[] {
  const totalDistanceM = sumValues(pathGrades, (path) => path.distanceM);
  return [...GRADES, null].flatMap((grade) => {
    const paths = pathGrades.filter((path) => (path.isAssumed ? null : path.grade) === grade);
    const distanceM = sumValues(paths, (path) => path.distanceM);
    return distanceM > 0 ? { grade, distanceM, fraction: distanceM / totalDistanceM } : [];
  });
}
