import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type NoticeProps } from "@/components/status/notice";
import { ZoneSheet } from "@/components/zones/zone-sheet";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useRecordingAlert, type VisibleAlert } from "@/hooks/recording/useRecordingAlert";
import { openAccessSettings } from "@/services/location/location-access";
import { syncTracking } from "@/services/recording/tracking";
import { getToday } from "@/utils/date/local-date";
import type { RecordingAlert } from "@/utils/recording/alerts";
import type { Recording } from "@/utils/recording/recording";

import { ALERT_APPEARANCE } from "./alert-appearance";
import { WeatherSheet } from "./weather-sheet";

interface Props {
  recording: Recording;
}

export function AlertNotice({ recording }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const visibleAlert = useRecordingAlert(recording);
  const [openedAlert, setOpenedAlert] = useState<RecordingAlert | null>(null);
  const closeSheet = (): void => setOpenedAlert(null);

  function selectAction({ alert, dismiss }: VisibleAlert): NoticeProps["action"] {
    switch (alert.kind) {
      case "searching":
        return undefined;
      case "noAccess":
        return { label: t("common.tabs.settings"), onPress: () => void openAccessSettings(context, alert.problem) };
      case "trackingFailed":
        return { label: t("common.actions.retry"), onPress: () => void syncTracking(context) };
      case "weather":
      case "zones":
        return {
          label: t("common.actions.details"),
          onPress() {
            setOpenedAlert(alert);
            dismiss();
          },
        };
      default:
        return { label: t("recording.alerts.dismiss"), onPress: dismiss };
    }
  }

  return (
    <>
      {visibleAlert && (
        <Notice
          {...ALERT_APPEARANCE[visibleAlert.alert.kind]}
          isFloating
          title={visibleAlert.title}
          message={visibleAlert.message}
          action={selectAction(visibleAlert)}
        />
      )}
      {openedAlert?.kind === "weather" && <WeatherSheet weather={recording.weather} onClose={closeSheet} />}
      {openedAlert?.kind === "zones" && <ZoneSheet zones={openedAlert.zones} date={getToday()} onClose={closeSheet} />}
    </>
  );
}
