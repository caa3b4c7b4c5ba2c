import type { Grade } from "@/types/api";

/** The SAC hiking scale, from easiest to hardest. */
export const GRADES: Grade[] = ["T1", "T2", "T3", "T4", "T5", "T6"];
