import { MINUTE_MS } from "@/constants/time";
import type { ServiceContext } from "@/services/context";
import { settingsAtom } from "@/services/settings/settings";
import type { LocationFix } from "@/types/location";
import {
  applyFixes,
  applyPause,
  applyResume,
  getLastActiveTime,
  type Recording,
  type RouteCheck,
} from "@/utils/recording/recording";

import { boundRouteAtom, commitUpdate } from "./recording-store";

/** Commits one batch to the running `recording`, and returns its new state. */
export function recordFixes(context: ServiceContext, recording: Recording, fixes: LocationFix[]): Recording {
  const previous = adjustToClock(context, recording, fixes);
  const update = applyFixes(previous, fixes, getRouteCheck(context));
  if (update) commitUpdate(context, update);
  return update?.recording ?? previous;
}

/** Starts a new segment if the clock was set back, since every new fix would otherwise count as stale. */
function adjustToClock(context: ServiceContext, recording: Recording, fixes: LocationFix[]): Recording {
  const lastActiveAt = getLastActiveTime(recording);
  const time = context.platform.location.getTime();
  const isBeforeLastActivity = (instant: number): boolean => instant < lastActiveAt - MINUTE_MS;
  if (!isBeforeLastActivity(time) || !fixes.some((fix) => isBeforeLastActivity(fix.t))) return recording;
  const paused = applyPause(recording, lastActiveAt);
  const resumed = applyResume(paused.recording, time);
  commitUpdate(context, { recording: resumed, points: paused.points });
  return resumed;
}

function getRouteCheck({ store }: ServiceContext): RouteCheck | null {
  const route = store.get(boundRouteAtom);
  const { offRouteOn, offRouteThresholdM } = store.get(settingsAtom);
  return route && { route, offRouteThresholdM: offRouteOn ? offRouteThresholdM : null };
}
