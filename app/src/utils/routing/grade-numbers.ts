import { GRADES } from "@/constants/grades";
import type { Grade } from "@/types/api";

/** The graph stores T1 to T6 as the numbers 1 to 6. */
export const HARDEST_GRADE = 6;

export function toGradeNumber(grade: Grade): number {
  return GRADES.indexOf(grade) + 1;
}

export function toGrade(gradeNumber: number): Grade {
  return GRADES[gradeNumber - 1];
}
