import type { RouteLine } from "@/types/plan";

/** A few missing elevations barely change the ascent, since their neighbours are compared across them. */
const MAX_MISSING_SHARE = 0.1;

/** Unless it is "complete", the ascent and the duration are lower bounds. */
export function getElevationCoverage({ geometry, ascentM }: RouteLine): "complete" | "partial" | "none" {
  if (ascentM === null) return "none";
  const missingCount = geometry.filter(({ ele }) => ele === null).length;
  return missingCount > geometry.length * MAX_MISSING_SHARE ? "partial" : "complete";
}
