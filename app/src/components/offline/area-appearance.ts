import type { IconName } from "@/components/display/icon";
import type { Tone } from "@/constants/colors";
import type { OfflineArea } from "@/types/offline";

type DisplayedStatus = OfflineArea["status"] | "incomplete";

export const STATUS_APPEARANCES: Record<DisplayedStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: "timer-sand", tone: "neutral" },
  downloading: { icon: "download", tone: "info" },
  ready: { icon: "check-circle-outline", tone: "success" },
  incomplete: { icon: "help-circle-outline", tone: "warning" },
  failed: { icon: "alert-circle-outline", tone: "danger" },
  stale: { icon: "history", tone: "warning" },
};

/** An area reads as ready only when its zones and POIs are stored too. */
export function getDisplayedStatus({ status, hasAllZones, hasAllPois }: OfflineArea): DisplayedStatus {
  return status === "ready" && !(hasAllZones && hasAllPois) ? "incomplete" : status;
}
