import type { IconName } from "@/components/display/icon";
import type { Tone } from "@/constants/colors";
import type { RecordingAlert } from "@/utils/recording/alerts";

export const ALERT_APPEARANCE: Record<RecordingAlert["kind"], { tone: Tone; icon: IconName }> = {
  writeFailed: { tone: "danger", icon: "content-save-alert-outline" },
  noAccess: { tone: "danger", icon: "crosshairs-off" },
  trackingFailed: { tone: "danger", icon: "crosshairs-off" },
  offRoute: { tone: "danger", icon: "map-marker-alert-outline" },
  weather: { tone: "danger", icon: "weather-lightning-rainy" },
  zones: { tone: "danger", icon: "alert-outline" },
  noSignal: { tone: "warning", icon: "crosshairs-question" },
  weatherOutdated: { tone: "warning", icon: "cloud-question-outline" },
  zonesCached: { tone: "warning", icon: "history" },
  zonesUnchecked: { tone: "warning", icon: "help-circle-outline" },
  whileUsing: { tone: "warning", icon: "cellphone-lock" },
  notificationsOff: { tone: "info", icon: "bell-off-outline" },
  searching: { tone: "neutral", icon: "crosshairs" },
};
