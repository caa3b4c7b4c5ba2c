import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/dialog/sheet";
import type { IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { RowGroup } from "@/components/layout/row-group";
import { useOpenWebPage } from "@/hooks/app/useOpenWebPage";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { describeWarning } from "@/utils/recording/alert-text";
import type { WeatherCondition, WeatherState } from "@/utils/recording/weather";

interface Props {
  weather: WeatherState;
  onClose(): void;
}

const CONDITION_ICONS: Record<WeatherCondition, IconName> = {
  thunderstorm: "weather-lightning",
  wind: "weather-windy",
  precipitation: "weather-pouring",
};

export function WeatherSheet({ weather: { warnings, updatedAt, credit }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openWebPage = useOpenWebPage();
  return (
    <Sheet title={t("recording.weather.title")} onClose={onClose}>
      <Text color="onSurfaceVariant">{t("recording.weather.explanation")}</Text>
      <RowGroup>
        {warnings.map((warning) => (
          <ListRow
            key={warning.condition}
            icon={CONDITION_ICONS[warning.condition]}
            tone="danger"
            title={describeWarning(warning, t, formatter)}
            description={t(`recording.weather.advice.${warning.condition}`)}
          />
        ))}
        {credit && (
          <ListRow
            icon="web"
            tone="neutral"
            title={credit.text}
            description={
              updatedAt === null ? undefined : t("recording.weather.updated", { time: formatter.formatTime(updatedAt) })
            }
            onPress={() => openWebPage(credit.url)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
