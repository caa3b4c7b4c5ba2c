import type { Grade } from "@/types/api";

/** The SAC hiking scale, from easiest to hardest. */
export const GRADES: Grade[] = ["T1", "T2", "T3", "T4", "T5", "T6"];

/** The grade of an untagged path and of an imported route. */
export const ASSUMED_GRADE: Grade = "T2";

export const DEFAULT_MAX_GRADE: Grade = "T3";

export const ALPINE_GRADES: Grade[] = ["T4", "T5", "T6"];
