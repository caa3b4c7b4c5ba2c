import type { TFunction } from "i18next";

import type { Formatter } from "@/utils/format/formatter";
import { joinZoneNames } from "@/utils/zones/names";

import type { RecordingAlert } from "./alerts";
import type { WeatherWarning } from "./weather";

export interface AlertText {
  title: string;
  message: string;
}

/** The text of an alert, in the app and in a notification. */
export function describeAlert(alert: RecordingAlert, t: TFunction, formatter: Formatter): AlertText {
  switch (alert.kind) {
    case "noAccess":
      return { title: t(`location.${alert.problem}.title`), message: t("recording.alerts.noAccess") };
    case "offRoute":
      return {
        title: t("recording.alerts.offRoute.title"),
        message: t("recording.alerts.offRoute.message", {
          distance: formatter.formatDistance(alert.distanceM).text,
          direction: t(`recording.directions.${alert.direction}`),
        }),
      };
    case "weather":
      return {
        title: t("recording.weather.title"),
        message: alert.warnings.map((warning) => describeWarning(warning, t, formatter)).join("\n"),
      };
    case "weatherOutdated":
      return {
        title:
          alert.updatedAt === null
            ? t("recording.weather.neverUpdated")
            : t("recording.weather.outdated", { time: formatter.formatTime(alert.updatedAt) }),
        message: t("recording.weather.outdatedMessage"),
      };
    case "noSignal":
      return {
        title: t("recording.alerts.noSignal.title", { time: formatter.formatTime(alert.raisedAt) }),
        message: t("recording.alerts.noSignal.message"),
      };
    case "zones":
      return {
        title: t("zones.check.route", { count: alert.zones.length }),
        message: joinZoneNames(alert.zones, t),
      };
    case "zonesCached":
      return {
        title: t("zones.check.cached", { date: formatter.formatDateTime(alert.checkedAt) }),
        message: t("zones.check.cachedMessage"),
      };
    case "zonesUnchecked":
      return { title: t("zones.check.unchecked"), message: t("zones.check.uncheckedMessage") };
    default:
      return { title: t(`recording.alerts.${alert.kind}.title`), message: t(`recording.alerts.${alert.kind}.message`) };
  }
}

export function describeWarning(warning: WeatherWarning, t: TFunction, formatter: Formatter): string {
  return t(`recording.weather.${warning.condition}`, {
    time: formatter.formatTime(warning.startsAt),
    speed: formatter.formatSpeed(warning.gustsKmh).text,
  });
}
