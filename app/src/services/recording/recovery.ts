import { atom } from "jotai/vanilla";

import { MINUTE_MS } from "@/constants/time";
import { findRecording, listRecordedPoints } from "@/db/recording-repository";
import { i18next } from "@/i18n";
import type { ServiceContext } from "@/services/context";
import { isInBackground } from "@/services/foreground";
import { applyPause, endSegment, getLastActiveTime } from "@/utils/recording/recording";

import { showNotification } from "./notifications";
import { commitUpdate, publishRecording } from "./recording-store";

/** After a longer interruption, the hike may be over. */
const SHORT_INTERRUPTION_MS = 10 * MINUTE_MS;

const isRecoveredAtom = atom(false);

/**
 * Loads an unfinished recording, once per process. One that was running continues in a new segment. The exception is
 * a launch by the user after a long interruption: then it waits, paused, for Resume or Finish.
 */
export function recoverRecording(context: ServiceContext): void {
  const { db, store, platform } = context;
  if (store.get(isRecoveredAtom)) return;
  const stored = findRecording(db);
  publishRecording(context, stored, listRecordedPoints(db));
  store.set(isRecoveredAtom, true);
  if (stored?.status !== "recording") return;

  const interruptedAt = getLastActiveTime(stored);
  const recording = { ...stored, interruptedAt };
  const isLongInterruption = platform.location.getTime() - interruptedAt > SHORT_INTERRUPTION_MS;
  if (isLongInterruption && !isInBackground()) {
    commitUpdate(context, applyPause(recording, interruptedAt));
    return;
  }
  commitUpdate(context, endSegment(recording));
  if (isLongInterruption) {
    void showNotification(platform, "restarted", i18next.t("recording.alerts.restarted", { returnObjects: true }));
  }
}
