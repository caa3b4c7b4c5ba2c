import type { TrackStatistics } from "@/types/records";

const DISTANCE_M_PER_HOUR = 4000;
const ASCENT_M_PER_HOUR = 300;
const DESCENT_M_PER_HOUR = 500;

type Effort = Pick<TrackStatistics, "distanceM" | "ascentM" | "descentM">;

/** Walking time in minutes, without breaks. An unknown ascent or descent adds nothing. */
export function estimateDuration({ distanceM, ascentM, descentM }: Effort): number {
  const horizontalHours = distanceM / DISTANCE_M_PER_HOUR;
  const verticalHours = (ascentM ?? 0) / ASCENT_M_PER_HOUR + (descentM ?? 0) / DESCENT_M_PER_HOUR;
  return 60 * (Math.max(horizontalHours, verticalHours) + Math.min(horizontalHours, verticalHours) / 2);
}
