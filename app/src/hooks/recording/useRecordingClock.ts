import { useEffect, useState } from "react";

import { SECOND_MS } from "@/constants/time";
import { useIsInBackground } from "@/hooks/app/useIsInBackground";
import { useServiceContext } from "@/hooks/app/useServiceContext";

/** Shorter than a second, so that timer jitter never makes the stopwatch skip a digit. */
const TICK_INTERVAL_MS = SECOND_MS / 2;

/** The current time on the clock of the fixes. It updates while the app is in the foreground. */
export function useRecordingClock(): number {
  const { location } = useServiceContext().platform;
  const isInBackground = useIsInBackground();
  const [time, setTime] = useState(() => location.getTime());

  useEffect(() => {
    if (isInBackground) return;
    const timer = setInterval(() => setTime(location.getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [location, isInBackground]);

  return time;
}
