import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { routeLinesAtom } from "@/atoms/recording-atoms";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToday } from "@/hooks/app/useToday";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import { useLocationAccess } from "@/hooks/location/useLocationAccess";
import { useZoneCheck } from "@/hooks/map-data/useZoneCheck";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { useSetting } from "@/hooks/settings/useSetting";
import { areNotificationsDeniedAtom } from "@/services/recording/notifications";
import { dismissAlert } from "@/services/recording/recorder";
import { writeFailureAtom } from "@/services/recording/recording-store";
import { hasTrackingFailedAtom } from "@/services/recording/tracking";
import { describeAlert, type AlertText } from "@/utils/recording/alert-text";
import { getAlertId, listAlerts, type RecordingAlert } from "@/utils/recording/alerts";
import type { Recording } from "@/utils/recording/recording";

import { useRecordingClock } from "./useRecordingClock";

export interface VisibleAlert extends AlertText {
  alert: RecordingAlert;
  dismiss(): void;
}

/** The most urgent alert that the hiker has not dismissed. It checks the bound route's zones for today. */
export function useRecordingAlert(recording: Recording): VisibleAlert | null {
  const { t } = useTranslation();
  const context = useServiceContext();
  const formatter = useFormatter();
  const today = useToday();
  const alerts = listAlerts({
    recording,
    time: useRecordingClock(),
    access: useLocationAccess(),
    hasTrackingFailed: useAtomValue(hasTrackingFailedAtom),
    writeFailedAt: useAtomValue(writeFailureAtom)?.failedAt ?? null,
    areNotificationsDenied: useAtomValue(areNotificationsDeniedAtom),
    isOnline: useIsOnline(),
    weatherOn: useSetting("weatherOn"),
    zoneCheck: useZoneCheck(useAtomValue(routeLinesAtom), today),
  });

  const alert = alerts.find((candidate) => !recording.dismissedAlertIds.includes(getAlertId(candidate)));
  if (!alert) return null;
  return {
    ...describeAlert(alert, t, formatter),
    alert,
    dismiss: () => dismissAlert(context, alert),
  };
}
