import { SECOND_MS } from "@/constants/time";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { Measure } from "@/utils/format/formatter";
import { getElapsedTime, type Recording } from "@/utils/recording/recording";
import { readStatistics } from "@/utils/track/statistics";

import { useRecordingClock } from "./useRecordingClock";

export function useRecordingFigures(recording: Recording): Record<"distance" | "time" | "ascent", Measure> {
  const formatter = useFormatter();
  const time = useRecordingClock();
  const { distanceM, ascentM } = readStatistics(recording.statistics);
  return {
    distance: formatter.formatDistance(distanceM),
    time: formatter.formatStopwatch(getElapsedTime(recording, time) / SECOND_MS),
    ascent: formatter.formatElevation(ascentM),
  };
}
