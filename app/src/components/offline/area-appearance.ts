import type { IconName } from "@/components/display/icon";
import type { Tone } from "@/constants/colors";
import type { OfflineArea } from "@/types/offline";

export const STATUS_APPEARANCES: Record<OfflineArea["status"], { icon: IconName; tone: Tone }> = {
  queued: { icon: "timer-sand", tone: "neutral" },
  downloading: { icon: "download", tone: "info" },
  ready: { icon: "check-circle-outline", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "danger" },
  stale: { icon: "history", tone: "warning" },
};
