import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/form/switch-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { Notice } from "@/components/status/notice";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useSetting } from "@/hooks/settings/useSetting";
import { useUpdateSettings } from "@/hooks/settings/useUpdateSettings";
import { areNotificationsDeniedAtom } from "@/services/recording/notifications";

import { ThresholdSlider } from "./threshold-slider";

/** The alert settings, shown in the Settings tab. */
export function AlertsPanel(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServiceContext().platform;
  const weatherOn = useSetting("weatherOn");
  const offRouteOn = useSetting("offRouteOn");
  const thresholdM = useSetting("offRouteThresholdM");
  const areNotificationsDenied = useAtomValue(areNotificationsDeniedAtom);
  const updateSettings = useUpdateSettings();
  return (
    <Panel title={t("recording.settings.title")}>
      {areNotificationsDenied && (
        <Notice
          tone="info"
          icon="bell-off-outline"
          title={t("recording.alerts.notificationsOff.title")}
          message={t("recording.alerts.notificationsOff.message")}
          action={{ label: t("recording.settings.allow"), onPress: () => void systemSettings.openAppSettings() }}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="weather-lightning-rainy"
          title={t("recording.settings.weather")}
          description={t("recording.settings.weatherDescription")}
          value={weatherOn}
          onChange={(isOn) => updateSettings({ weatherOn: isOn })}
        />
        <SwitchRow
          icon="map-marker-alert-outline"
          title={t("recording.settings.offRoute")}
          description={t("recording.settings.offRouteDescription")}
          value={offRouteOn}
          onChange={(isOn) => updateSettings({ offRouteOn: isOn })}
        />
      </RowGroup>
      {offRouteOn && (
        <ThresholdSlider valueM={thresholdM} onChange={(valueM) => updateSettings({ offRouteThresholdM: valueM })} />
      )}
    </Panel>
  );
}
